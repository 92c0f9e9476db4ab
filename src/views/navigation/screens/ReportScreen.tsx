import type { ReactElement } from 'react';

import { ExportButton } from '@/components/reports/ExportButton';
import { ReportSummary } from '@/components/reports/ReportSummary';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { usePlant } from '@/hooks/usePlant';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useReport } from '@/hooks/useReport';
import type { StackScreenProps } from '@/types/navigation';
import { formatMonth } from '@/utils/formatCalendar';

export function ReportScreen({
  route,
}: StackScreenProps<'Report'>): ReactElement {
  const { month } = route.params;
  const plant = usePlant();
  const report = useReport(month);
  const pullToRefresh = usePullToRefresh();
  const isLoaded = report.data?.energy.syncedAt !== undefined;
  return (
    <Screen
      header={
        <ScreenHeader
          hasBackButton
          title={formatMonth(month)}
          subtitle={plant.name}
        />
      }
      footer={isLoaded && <ExportButton month={month} />}
      pullToRefresh={pullToRefresh}
    >
      <ReportSummary {...report} />
    </Screen>
  );
}
