import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportIndex } from '@/components/reports/ReportIndex';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { usePlant } from '@/hooks/usePlant';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const plant = usePlant();
  const pullToRefresh = usePullToRefresh();
  return (
    <Screen
      header={
        <ScreenHeader
          hasBackButton
          title={t('reports.title')}
          subtitle={plant.name}
        />
      }
      pullToRefresh={pullToRefresh}
    >
      <ReportIndex />
    </Screen>
  );
}
