import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineNotice } from '@/components/OfflineNotice';
import { SyncNotice } from '@/components/SyncNotice';
import { ChartSkeleton, ListSkeleton } from '@/components/ui/CardSkeletons';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { MONTHS_PER_PAGE } from '@/domain/reports/reportMonths';
import { toCalendarMonth } from '@/domain/statistics/calendar';
import { useReportPage } from '@/hooks/useReportPage';
import { useToday } from '@/hooks/useToday';
import { GUTTER } from '@/theme/metrics';

import { MonthList } from './MonthList';
import { YearOverview } from './YearOverview';

export function ReportIndex(): ReactElement {
  const { t } = useTranslation();
  const currentMonth = toCalendarMonth(useToday());
  const { data: page, sync } = useReportPage(currentMonth);

  if (page && page.stats.length > 0) {
    return (
      <>
        <OfflineNotice />
        <SyncNotice error={sync.error} onRetry={sync.retry} />
        <YearOverview newestMonth={currentMonth} stats={page.stats} />
        <View style={styles.columnTitles}>
          <SectionTitle title={t('reports.monthly')} />
          <Text variant="caption">{t('statistics.selfPowered.title')}</Text>
        </View>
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
      <ChartSkeleton height={237} />
      <ListSkeleton rowCount={6} />
    </>
  );
}

const styles = StyleSheet.create({
  columnTitles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingRight: GUTTER,
  },
});
