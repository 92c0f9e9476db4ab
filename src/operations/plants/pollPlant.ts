import { evaluateAlerts } from '@/operations/alerts/evaluateAlerts';
import { updateWidget } from '@/operations/widget/updateWidget';
import type { Services } from '@/types/services';

import { refreshSnapshot } from './refreshSnapshot';

/** The dashboard's poll: stores a reading, and updates the alerts and the widget. */
export async function pollPlant(
  services: Services,
  plantId: string,
): Promise<void> {
  await refreshSnapshot(services, plantId);
  // A failure here must not mark the reading as failed.
  await Promise.allSettled([
    evaluateAlerts(services, plantId),
    updateWidget(services),
  ]);
}
