import i18next from 'i18next';

import { controlsRepository } from '@/database/controlsRepository';
import type { OverrideReminders } from '@/database/overrideReminderRepository';
import { overrideReminderRepository } from '@/database/overrideReminderRepository';
import { getPlant } from '@/database/plantRepository';
import { getOverrideReminderTime } from '@/domain/alerts/getOverrideReminderTime';
import { OVERRIDE_KINDS } from '@/domain/control/overrides';
import type { OverrideKind } from '@/types/control';
import type { LocalNotification } from '@/types/notification';
import type { Plant } from '@/types/plant';
import type { Services } from '@/types/services';

function createReminder(plant: Plant, kind: OverrideKind): LocalNotification {
  return {
    id: `reminder:${kind}:${plant.id}`,
    channel: 'reminders',
    title: i18next.t(`alerts.reminders.${kind}.title`, { plant: plant.name }),
    body: i18next.t(`alerts.reminders.${kind}.message`),
    target: { plantId: plant.id, screen: 'Dashboard' },
  };
}

/** Makes the system's scheduled reminders match the stored toggles, on any tier. */
export function updateOverrideReminders(
  services: Services,
  plantId: string,
): Promise<void> {
  const { database, notifier, clock } = services;
  return services.runExclusive(`reminders:${plantId}`, async () => {
    const controls = await controlsRepository.get(database, plantId);
    if (!controls) {
      return;
    }
    const plant = await getPlant(database, plantId);
    const previous = await overrideReminderRepository.get(database, plantId);
    const reminders: OverrideReminders = {};
    for (const kind of OVERRIDE_KINDS) {
      const reminder = createReminder(plant, kind);
      const at = getOverrideReminderTime(controls, kind);
      const previousAt = previous?.[kind];
      // A reminder that is still ahead is scheduled again, because iOS may
      // have dropped it while permission was missing.
      if (at !== undefined && (at !== previousAt || at > clock.now())) {
        await notifier.schedule(reminder, at);
      } else if (at === undefined && previousAt !== undefined) {
        await notifier.cancel(reminder.id);
      }
      reminders[kind] = at;
    }
    await overrideReminderRepository.set(database, plantId, reminders);
  });
}
