import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { profileRepository } from '@/database/profileRepository';
import { usePlant } from '@/hooks/usePlant';
import { usePlantRecord } from '@/hooks/useRecord';

/** Names the inverter when the plant's other inverters have their own tables. */
export function ScheduleHeader(): ReactElement {
  const { t } = useTranslation();
  const plant = usePlant();
  const profile = usePlantRecord(profileRepository);
  const name =
    profile?.topology === 'independent'
      ? t('schedule.inverterName', { serial: profile.controlledSerial })
      : plant.name;
  return (
    <ScreenHeader
      title={t('schedule.title')}
      subtitle={t('schedule.subtitle', { name })}
    />
  );
}
