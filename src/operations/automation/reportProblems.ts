import i18next from 'i18next';

import { raiseAlert } from '@/operations/alerts/raiseAlert';
import type { WriteBlocker, WriteFailure } from '@/types/automation';
import type { Plant } from '@/types/plant';
import type { Services } from '@/types/services';

export function reportPause(
  services: Services,
  plantId: string,
): Promise<void> {
  const reason = i18next.t('automation.pause.external');
  return raiseAlert(services, { type: 'automationPaused', plantId, reason });
}

export function reportBlocker(
  services: Services,
  plantId: string,
  blocker: WriteBlocker,
): Promise<void> {
  const reason =
    blocker === 'viewOnly'
      ? i18next.t('errors.notPermitted')
      : i18next.t(`automation.preconditions.${blocker}.message`);
  return raiseAlert(services, { type: 'planFailed', plantId, reason });
}

/** A first write that no read has shown may only be late, so it is not reported. */
export async function reportWriteFailure(
  services: Services,
  plantId: string,
  { code, count }: WriteFailure,
): Promise<void> {
  if (code !== 'writeNotConfirmed' || count > 1) {
    const reason = i18next.t('automation.failure.alert');
    await raiseAlert(services, { type: 'planFailed', plantId, reason });
  }
}

/** A plain notification, because alerts and the Automation screen need Pro. */
export function reportProEnded(
  { notifier }: Services,
  plant: Plant,
): Promise<void> {
  return notifier.notify({
    id: `proEnded:${plant.id}`,
    channel: 'automation',
    title: i18next.t('automation.proEnded.title', { plant: plant.name }),
    body: i18next.t('automation.proEnded.body'),
    target: { plantId: plant.id, screen: 'Dashboard' },
  });
}
