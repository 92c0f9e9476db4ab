import {
  ALERT_EVENT_RECORD_TYPE,
  countUnreadAlertEvents,
} from '@/database/alertEventRepository';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useUnreadAlertCount(): number {
  return (
    useDatabaseQuery({
      key: [ALERT_EVENT_RECORD_TYPE, 'unreadCount'],
      recordTypes: [ALERT_EVENT_RECORD_TYPE],
      read: ({ database }) => countUnreadAlertEvents(database),
    }).data ?? 0
  );
}
