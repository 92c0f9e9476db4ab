import { alertSettingsRepository } from '@/database/alertSettingsRepository';
import {
  alertSettingsSchema,
  DEFAULT_ALERT_SETTINGS,
} from '@/domain/alerts/alertSettings';
import { requirePro } from '@/operations/pro/requirePro';
import type { AlertSettings } from '@/types/alert';
import type { Services } from '@/types/services';

export async function getAlertSettings({
  database,
}: Services): Promise<AlertSettings> {
  return (
    (await alertSettingsRepository.get(database)) ?? DEFAULT_ALERT_SETTINGS
  );
}

export async function updateAlertSettings(
  services: Services,
  changes: Partial<AlertSettings>,
): Promise<void> {
  await requirePro(services);
  await alertSettingsRepository.update(
    services.database,
    (settings = DEFAULT_ALERT_SETTINGS) =>
      alertSettingsSchema.validateSync({ ...settings, ...changes }),
  );
}
