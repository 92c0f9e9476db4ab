import { alertSettingsRepository } from '@/database/alertSettingsRepository';
import { getAlertSettings } from '@/operations/alerts/alertSettings';
import type { AlertSettings } from '@/types/alert';

import { useDatabaseQuery } from './useDatabaseQuery';

/** Undefined while loading. */
export function useAlertSettings(): AlertSettings | undefined {
  return (
    useDatabaseQuery({
      key: [alertSettingsRepository.recordType],
      recordTypes: [alertSettingsRepository.recordType],
      read: getAlertSettings,
    }).data ?? undefined
  );
}
