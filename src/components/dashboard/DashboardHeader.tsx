import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertBell } from '@/components/alerts/AlertBell';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOffline } from '@/hooks/useIsOffline';
import { usePlant } from '@/hooks/usePlant';
import type { ReadingView } from '@/hooks/useReading';
import { toPlantMoment } from '@/utils/plantTime';

export function DashboardHeader({ view }: { view: ReadingView }): ReactElement {
  const { reading, isStale, isLoading, error } = view;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plant = usePlant();
  const { formatRecentTime } = useFormatters();
  const isOffline = useIsOffline();
  const isLive = !isStale && !error && !isOffline;

  function getSubtitle(): string {
    if (!reading) {
      return t(isLoading ? 'dashboard.connecting' : 'dashboard.noReading');
    }
    if (!isLive) {
      return t('dashboard.lastUpdated', { time: formatRecentTime(reading.at) });
    }
    const time = toPlantMoment(reading.at, plant.timeZone).format('HH:mm:ss');
    return t('dashboard.updated', { time });
  }

  return (
    <ScreenHeader
      title={plant.name}
      subtitle={getSubtitle()}
      statusColor={reading && isLive ? 'primary' : 'outline'}
      titleAction={{
        hint: t('dashboard.changePlant'),
        onPress: () => navigation.navigate('PlantPicker'),
      }}
      trailing={<AlertBell />}
    />
  );
}
