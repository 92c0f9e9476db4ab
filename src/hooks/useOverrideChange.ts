import type { UseMutationResult } from '@tanstack/react-query';

import { setOverride } from '@/operations/control/setOverride';
import { recordSuccessfulSave } from '@/operations/pro/recordSuccessfulSave';
import type { OverrideChange } from '@/types/control';
import { ignoreRejection } from '@/utils/ignoreRejection';

import { useNotificationPermission } from './useNotificationPermission';
import { useOperation } from './useOperation';
import { usePlant } from './usePlant';
import { usePullToRefresh } from './usePullToRefresh';
import { useServices } from './useServices';

/** Sends a toggle's change to the active plant. */
export function useOverrideChange(): UseMutationResult<
  void,
  Error,
  OverrideChange
> {
  const services = useServices();
  const plantId = usePlant().id;
  const { requestPermission } = useNotificationPermission();
  const { refresh } = usePullToRefresh();
  return useOperation(
    (_, change: OverrideChange) => setOverride(services, plantId, change),
    {
      onSuccess: (_, change) => {
        refresh();
        // Only one system prompt may show. Off asks for the permission that its reminder needs.
        if (change.isOn) {
          void ignoreRejection(recordSuccessfulSave(services));
        } else {
          requestPermission();
        }
      },
    },
  );
}
