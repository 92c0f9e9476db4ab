import i18next from 'i18next';

import { requirePro } from '@/operations/pro/requirePro';
import type { Services } from '@/types/services';

/** Has no cooldown, and is not recorded in the history. */
export async function sendTestAlert(services: Services): Promise<void> {
  await requirePro(services);
  await services.notifier.notify({
    id: 'alert:test',
    channel: 'system',
    title: i18next.t('alerts.test.title'),
    body: i18next.t('alerts.test.message'),
    target: { screen: 'Alerts' },
  });
}
