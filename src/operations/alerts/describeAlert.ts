import i18next from 'i18next';

import { getPlant } from '@/database/plantRepository';
import type { Alert, PlantAlert } from '@/types/alert';
import type { PowerUnit } from '@/types/preferences';
import type { Services } from '@/types/services';
import { formatPower } from '@/utils/format';

interface AlertText {
  title: string;
  message: string;
}

function getPlantAlertMessage(alert: PlantAlert, unit: PowerUnit): string {
  switch (alert.type) {
    case 'lowBattery':
      return i18next.t('alerts.messages.lowBattery', {
        soc: alert.soc,
        threshold: alert.lowSoc,
      });
    case 'highLoad':
      return i18next.t('alerts.messages.highLoad', {
        load: formatPower(alert.loadW, unit),
        threshold: formatPower(alert.highLoadW, unit),
      });
    case 'fault':
    case 'offline':
      return i18next.t(`alerts.messages.${alert.type}`, {
        count: alert.inverterNames.length,
        inverters: alert.inverterNames.join(', '),
      });
    case 'automationPaused':
    case 'planFailed':
      return alert.reason;
  }
}

export async function describeAlert(
  services: Services,
  alert: Alert,
): Promise<AlertText> {
  if (alert.type === 'sessionExpired') {
    return {
      title: i18next.t('alerts.titles.sessionExpired'),
      message: i18next.t('alerts.messages.sessionExpired'),
    };
  }
  const plant = await getPlant(services.database, alert.plantId);
  return {
    title: i18next.t(`alerts.titles.${alert.type}`, { plant: plant.name }),
    message: getPlantAlertMessage(alert, services.getPreferences().powerUnit),
  };
}
