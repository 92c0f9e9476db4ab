import {
  deleteAlertEvents,
  markAlertEventsRead,
} from '@/database/alertEventRepository';
import { requirePro } from '@/operations/pro/requirePro';
import type { Services } from '@/types/services';

export async function markAlertsRead(
  services: Services,
  eventIds: string[],
): Promise<void> {
  await requirePro(services);
  await markAlertEventsRead(services.database, eventIds);
}

export async function clearAlertHistory(services: Services): Promise<void> {
  await requirePro(services);
  await deleteAlertEvents(services.database);
}
