import { useIsMutating } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { restoreManualSchedule } from '@/operations/automation/restoreManualSchedule';
import { showToast } from '@/utils/showToast';

import { useOperation } from './useOperation';
import { usePlant } from './usePlant';

interface ScheduleRestore {
  restore: () => void;
  /** True whichever screen started it. */
  isRestoring: boolean;
}

export function useRestoreSchedule(): ScheduleRestore {
  const { t } = useTranslation();
  const plantId = usePlant().id;
  const mutationKey = ['restoreSchedule', plantId];
  const { mutate } = useOperation(
    services => restoreManualSchedule(services, plantId),
    {
      mutationKey,
      onSuccess: () => showToast('success', t('automation.restore.done')),
    },
  );
  return {
    restore: () => mutate(),
    isRestoring: useIsMutating({ mutationKey }) > 0,
  };
}
