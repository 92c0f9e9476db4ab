import type { AlertEvent } from '@/types/alert';
import type { Database } from '@/types/database';

export const ALERT_EVENT_RECORD_TYPE = 'alertEvent';

const MAX_ALERT_EVENT_COUNT = 1000;

const NEWEST_FIRST = 'ORDER BY at DESC, rowid DESC';

type AlertEventRow = Omit<AlertEvent, 'read'> & { read: number };

/** Also deletes the oldest events beyond `MAX_ALERT_EVENT_COUNT`. */
export async function addAlertEvents(
  database: Database,
  events: AlertEvent[],
): Promise<void> {
  await database.sql.runAsync(
    `INSERT INTO alert_events (id, plant_id, type, at, title, message, read)
     SELECT value ->> 'id', value ->> 'plantId', value ->> 'type',
       value ->> 'at', value ->> 'title', value ->> 'message', value ->> 'read'
     FROM json_each(?)`,
    [JSON.stringify(events)],
  );
  await database.sql.runAsync(
    `DELETE FROM alert_events WHERE id IN
       (SELECT id FROM alert_events ${NEWEST_FIRST} LIMIT -1 OFFSET ?)`,
    [MAX_ALERT_EVENT_COUNT],
  );
  database.notifyChange(ALERT_EVENT_RECORD_TYPE);
}

/** Returns the events of every plant, newest first. */
export async function listAlertEvents(
  database: Database,
): Promise<AlertEvent[]> {
  const rows = await database.sql.getAllAsync<AlertEventRow>(
    `SELECT id, plant_id AS plantId, type, at, title, message, read
     FROM alert_events ${NEWEST_FIRST}`,
    [],
  );
  return rows.map(row => ({ ...row, read: row.read === 1 }));
}

export async function countUnreadAlertEvents(
  database: Database,
): Promise<number> {
  const [row] = await database.sql.getAllAsync<{ unreadCount: number }>(
    'SELECT count(*) AS unreadCount FROM alert_events WHERE read = 0',
    [],
  );
  return row?.unreadCount ?? 0;
}

export async function markAlertEventsRead(
  database: Database,
  eventIds: string[],
): Promise<void> {
  await database.sql.runAsync(
    'UPDATE alert_events SET read = 1 WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(eventIds)],
  );
  database.notifyChange(ALERT_EVENT_RECORD_TYPE);
}

export async function deleteAlertEvents(database: Database): Promise<void> {
  await database.sql.execAsync('DELETE FROM alert_events');
  database.notifyChange(ALERT_EVENT_RECORD_TYPE);
}
