import {
  ALERT_EVENT_RECORD_TYPE,
  listAlertEvents,
} from '@/database/alertEventRepository';
import type { AlertEvent } from '@/types/alert';

import { useDatabaseQuery } from './useDatabaseQuery';

/** Newest first. Undefined while loading. */
export function useAlertEvents(): AlertEvent[] | undefined {
  return (
    useDatabaseQuery({
      key: [ALERT_EVENT_RECORD_TYPE],
      recordTypes: [ALERT_EVENT_RECORD_TYPE],
      read: ({ database }) => listAlertEvents(database),
    }).data ?? undefined
  );
}
