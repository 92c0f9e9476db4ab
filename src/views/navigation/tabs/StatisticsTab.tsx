import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodControls } from '@/components/statistics/PeriodControls';
import { PeriodStatistics } from '@/components/statistics/PeriodStatistics';
import { PeriodSwipeArea } from '@/components/statistics/PeriodSwipeArea';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { usePeriodSelection } from '@/hooks/usePeriodSelection';
import { usePlant } from '@/hooks/usePlant';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

export function StatisticsTab(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plant = usePlant();
  const selection = usePeriodSelection();
  const pullToRefresh = usePullToRefresh();
  const header = (
    <>
      <ScreenHeader
        title={t('statistics.title')}
        subtitle={plant.name}
        trailing={
          <IconButton
            icon="file-chart-outline"
            label={t('statistics.openReports')}
            onPress={() => navigation.navigate('Reports')}
          />
        }
      />
      <PeriodControls selection={selection} />
    </>
  );
  return (
    <Screen header={header} pullToRefresh={pullToRefresh}>
      <PeriodSwipeArea selection={selection}>
        <PeriodStatistics selection={selection} />
      </PeriodSwipeArea>
    </Screen>
  );
}
