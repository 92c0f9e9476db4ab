import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineNotice } from '@/components/OfflineNotice';
import { ChartsSkeleton } from '@/components/statistics/ChartsSkeleton';
import { EnergyCharts } from '@/components/statistics/EnergyCharts';
import { SelfPoweredCard } from '@/components/statistics/SelfPoweredCard';
import { SyncNotice } from '@/components/SyncNotice';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { findBestBucket } from '@/domain/statistics/buckets';
import type { HistoryView } from '@/hooks/useHistorySync';
import { describeCoverage } from '@/translations/describeCoverage';
import type { MonthlyReport } from '@/types/report';
import { formatEnergy } from '@/utils/format';
import { formatDay } from '@/utils/formatCalendar';

import { CostSection } from './CostSection';

export function ReportSummary({
  data: report,
  sync,
}: HistoryView<MonthlyReport>): ReactElement {
  const { t } = useTranslation();
  if (report?.energy.syncedAt === undefined) {
    return report && sync.error ? (
      <ErrorState error={sync.error} onRetry={sync.retry} />
    ) : (
      <ChartsSkeleton />
    );
  }
  const { plant, energy, costs } = report;
  const coverage = describeCoverage(energy, plant.timeZone);
  const bestDay = findBestBucket(energy.buckets);
  return (
    <>
      <OfflineNotice />
      <SyncNotice error={sync.error} onRetry={sync.retry} />
      {coverage && (
        <Notice
          icon="calendar-clock-outline"
          title={t('reports.incomplete')}
          message={coverage}
        />
      )}
      <CostSection costs={costs} hasSyncFailed={sync.error !== null} />
      <SelfPoweredCard totals={energy.totals} />
      {bestDay && (
        <ListGroup>
          <ListRow
            icon="white-balance-sunny"
            iconColor="solar"
            title={`${t('reports.bestDay')}: ${formatDay(bestDay.date)}`}
            description={t('reports.bestDayAmount', {
              amount: formatEnergy(bestDay.totals.genKwh),
            })}
          />
        </ListGroup>
      )}
      <EnergyCharts energy={energy} />
    </>
  );
}
