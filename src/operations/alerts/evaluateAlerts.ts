import { snapshotRepository } from '@/database/snapshotRepository';
import { evaluateSnapshot } from '@/domain/alerts/evaluateSnapshot';
import type { Services } from '@/types/services';

import { getAlertSettings } from './alertSettings';
import { clearAlert, raiseAlert } from './raiseAlert';

/** Raises or clears each alert of the plant's stored snapshot. */
export async function evaluateAlerts(
  services: Services,
  plantId: string,
): Promise<void> {
  const snapshot = await snapshotRepository.get(services.database, plantId);
  if (!snapshot) {
    return;
  }
  const settings = await getAlertSettings(services);
  const conditions = evaluateSnapshot(snapshot, settings, services.clock.now());
  await Promise.all(
    conditions.map(({ alert, isMet }) =>
      isMet
        ? raiseAlert(services, { ...alert, plantId })
        : clearAlert(services, alert.type, plantId),
    ),
  );
}
