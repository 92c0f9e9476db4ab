import i18next from 'i18next';

import { getExpiryReminderTime } from '@/domain/automation/planExpiry';
import type { PlanExpiry } from '@/types/automation';
import type { Plant } from '@/types/plant';
import type { Services } from '@/types/services';
import { toPlantMoment } from '@/utils/plantTime';

import { patchOwnership } from './automationRecords';

/** Records when the table becomes wrong, and replaces or cancels the reminder. */
export async function setPlanExpiry(
  services: Services,
  plant: Plant,
  expiry: PlanExpiry | undefined,
): Promise<void> {
  const { notifier, clock } = services;
  const id = `planExpiry:${plant.id}`;
  await patchOwnership(services, plant.id, { expiry });
  if (!expiry) {
    return notifier.cancel(id);
  }
  await notifier.schedule(
    {
      id,
      channel: 'reminders',
      title: i18next.t('automation.reminder.title', { plant: plant.name }),
      body: i18next.t('automation.reminder.body', {
        time: toPlantMoment(expiry.at, plant.timeZone).format('dddd HH:mm'),
      }),
      target: { plantId: plant.id, screen: 'Automation' },
    },
    getExpiryReminderTime(expiry, clock.now(), plant.timeZone),
  );
}
