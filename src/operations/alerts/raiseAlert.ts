import { alertCooldownRepository } from '@/database/alertCooldownRepository';
import { addAlertEvents } from '@/database/alertEventRepository';
import { hasCooldownElapsed } from '@/domain/alerts/hasCooldownElapsed';
import { hasPro } from '@/operations/pro/requirePro';
import type { Alert, AlertType } from '@/types/alert';
import type {
  NotificationChannel,
  NotificationTarget,
} from '@/types/notification';
import type { Services } from '@/types/services';
import { createId } from '@/utils/createId';

import { describeAlert } from './describeAlert';

const ALERT_ROUTES: Record<
  AlertType,
  { channel: NotificationChannel; screen: NotificationTarget['screen'] }
> = {
  lowBattery: { channel: 'battery', screen: 'Dashboard' },
  highLoad: { channel: 'load', screen: 'Dashboard' },
  fault: { channel: 'system', screen: 'Dashboard' },
  offline: { channel: 'system', screen: 'Dashboard' },
  sessionExpired: { channel: 'system', screen: 'Dashboard' },
  automationPaused: { channel: 'automation', screen: 'Automation' },
  planFailed: { channel: 'automation', screen: 'Automation' },
};

function getAlertKey(type: AlertType, plantId = 'account'): string {
  return `alert:${type}:${plantId}`;
}

/**
 * Records and notifies, unless the owner lacks Pro or this type fired for this
 * plant in the last 60 minutes, or in the last 12 hours with no `clearAlert`.
 */
export function raiseAlert(services: Services, alert: Alert): Promise<void> {
  const { database, clock, notifier } = services;
  const { type, plantId } = alert;
  const key = getAlertKey(type, plantId);
  return services.runExclusive(key, async () => {
    const at = clock.now();
    const cooldown = (await alertCooldownRepository.get(database))?.[key];
    if (!hasCooldownElapsed(cooldown, at) || !(await hasPro(services))) {
      return;
    }
    const { title, message } = await describeAlert(services, alert);
    await addAlertEvents(database, [
      {
        id: createId(),
        plantId: plantId ?? null,
        type,
        at,
        title,
        message,
        read: false,
      },
    ]);
    await alertCooldownRepository.update(database, cooldowns => ({
      ...cooldowns,
      [key]: { firedAt: at, hasCleared: false },
    }));
    const { channel, screen } = ALERT_ROUTES[type];
    await notifier.notify({
      id: key,
      channel,
      title,
      body: message,
      target: { plantId, screen },
    });
  });
}

/** Records that the condition of an alert no longer holds. */
export async function clearAlert(
  { database }: Services,
  type: AlertType,
  plantId?: string,
): Promise<void> {
  const key = getAlertKey(type, plantId);
  await alertCooldownRepository.update(database, (cooldowns = {}) => {
    const cooldown = cooldowns[key];
    return cooldown
      ? { ...cooldowns, [key]: { ...cooldown, hasCleared: true } }
      : cooldowns;
  });
}
