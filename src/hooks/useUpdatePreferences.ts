import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { updatePreferences } from '@/slices/preferences';
import type { Preferences } from '@/types/preferences';

export function useUpdatePreferences(): (
  changes: Partial<Preferences>,
) => void {
  const dispatch = useDispatch();
  return useCallback(
    changes => {
      dispatch(updatePreferences(changes));
    },
    [dispatch],
  );
}
