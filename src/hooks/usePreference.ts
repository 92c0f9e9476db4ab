import { useSelector } from 'react-redux';

import type { AppState } from '@/store';
import type { Preferences } from '@/types/preferences';

export function usePreference<Name extends keyof Preferences>(
  name: Name,
): Preferences[Name] {
  return useSelector((state: AppState) => state.preferences[name]);
}
