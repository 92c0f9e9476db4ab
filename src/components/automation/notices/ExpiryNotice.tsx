import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/hooks/useNow';
import { DAY_MS } from '@/utils/duration';
import { toPlantMoment } from '@/utils/plantTime';

import type { AutomationProps } from '../AutomationProps';

/** An expiry further away than this is left to its reminder. */
const NOTICE_PERIOD_MS = 7 * DAY_MS;

/** Says when the table on the inverter stops being right. */
export function ExpiryNotice({
  records,
}: AutomationProps): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const { expiry } = records.ownership;
  if (!expiry || expiry.at - now > NOTICE_PERIOD_MS) {
    return null;
  }
  const remedy = records.settings.isEnabled ? expiry.cause : 'off';
  const time = toPlantMoment(expiry.at, records.plant.timeZone);
  const isPast = expiry.at <= now;
  return (
    <Notice
      tone={isPast ? 'warning' : 'info'}
      icon="cellphone-sound"
      title={
        isPast
          ? t('automation.expiry.pastTitle')
          : t('automation.expiry.title', { time: time.format('ddd HH:mm') })
      }
      message={t(`automation.expiry.${remedy}`)}
    />
  );
}
