import {
  AUTOMATION_RECORD_TYPES,
  readAutomationRecords,
} from '@/operations/automation/automationRecords';
import type { AutomationRecords } from '@/types/automation';

import { useDatabaseQuery } from './useDatabaseQuery';
import { usePlant } from './usePlant';

/** The active plant's records. Undefined while loading. */
export function useAutomationRecords(): AutomationRecords | undefined {
  const plantId = usePlant().id;
  return (
    useDatabaseQuery({
      key: ['automationRecords', plantId],
      recordTypes: AUTOMATION_RECORD_TYPES,
      read: services => readAutomationRecords(services, plantId),
    }).data ?? undefined
  );
}
