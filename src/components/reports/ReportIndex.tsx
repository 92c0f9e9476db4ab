import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncNotice } from '@/components/statistics/SyncNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Skeleton } from '@/components/ui/Skeleton';
import { MONTHS_PER_PAGE } from '@/domain/reports/reportMonths';
import { toCalendarMonth } from '@/domain/statistics/calendar';
import { useReportPage } from '@/hooks/useReportPage';
import { useToday } from '@/hooks/useToday';

import { MonthList } from './MonthList';
import { YearOverview } from './YearOverview';

export function ReportIndex(): ReactElement {
  const { t } = useTranslation();
  const currentMonth = toCalendarMonth(useToday());
  const { data: page, sync } = useReportPage(currentMonth);

  if (page && page.stats.length > 0) {
    return (
      <>
        <SyncNotice sync={sync} />
        <YearOverview newestMonth={currentMonth} stats={page.stats} />
        <SectionTitle title={t('reports.monthly')} />
        <MonthList newestMonth={currentMonth} />
      </>
    );
  }
  if (page && sync.error) {
    return <ErrorState error={sync.error} onRetry={sync.retry} />;
  }
  if (page?.loadedMonthCount === MONTHS_PER_PAGE) {
    return (
      <EmptyState
        icon="file-chart-outline"
        title={t('reports.empty.title')}
        message={t('reports.empty.message')}
        action={{
          label: t('statistics.empty.checkAgain'),
          onPress: sync.retry,
        }}
      />
    );
  }
  return (
    <>
      <Skeleton height={237} />
      <Skeleton height={400} />
    </>
  );
}
