import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { profileRepository } from '@/database/profileRepository';
import { usePlantRecord } from '@/hooks/useRecord';
import type { InverterSnapshot } from '@/types/reading';

/** Names the controlled inverter of a plant that has several schedules. */
export function IndependentInverterNotice({
  inverters,
}: {
  inverters: InverterSnapshot[];
}): ReactElement | null {
  const { t } = useTranslation();
  const profile = usePlantRecord(profileRepository);
  if (profile?.topology !== 'independent') {
    return null;
  }
  const { controlledSerial } = profile;
  const inverter = inverters.find(({ serial }) => serial === controlledSerial);
  const name = inverter?.name ?? controlledSerial;
  return (
    <Notice
      tone="info"
      message={t('dashboard.notices.independent', { name })}
    />
  );
}
