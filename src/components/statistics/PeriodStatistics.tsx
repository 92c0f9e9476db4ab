import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineNotice } from '@/components/OfflineNotice';
import { SyncNotice } from '@/components/SyncNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Footnote } from '@/components/ui/Footnote';
import { comparePeriods } from '@/domain/statistics/comparePeriods';
import { hasEnergyData } from '@/domain/statistics/energyTotals';
import { getPreviousPeriod } from '@/domain/statistics/periods';
import { usePeriodEnergy } from '@/hooks/usePeriodEnergy';
import type { PeriodSelection } from '@/hooks/usePeriodSelection';
import { usePlant } from '@/hooks/usePlant';
import { describeCoverage } from '@/translations/describeCoverage';

import { ChartsSkeleton } from './ChartsSkeleton';
import { describeComparison } from './describePeriod';
import { EnergyCharts } from './EnergyCharts';
import { SelfPoweredCard } from './SelfPoweredCard';

export function PeriodStatistics({
  selection,
}: {
  selection: PeriodSelection;
}): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = usePlant();
  const { period, isCurrent, showCurrent } = selection;
  const { data: energy, sync } = usePeriodEnergy(period);
  const previousEnergy = usePeriodEnergy(getPreviousPeriod(period)).data;

  if (!energy || (energy.syncedAt === undefined && !sync.error)) {
    return <ChartsSkeleton />;
  }
  if (!hasEnergyData(energy.totals)) {
    return sync.error ? (
      <ErrorState error={sync.error} onRetry={sync.retry} />
    ) : (
      <EmptyState
        icon="chart-bar"
        title={t(`statistics.empty.title.${period.kind}`)}
        message={t(`statistics.empty.${isCurrent ? 'current' : 'past'}`)}
        action={
          isCurrent
            ? { label: t('statistics.empty.checkAgain'), onPress: sync.retry }
            : {
                label: t(`statistics.showCurrent.${period.kind}`),
                onPress: showCurrent,
              }
        }
      />
    );
  }

  const comparison = previousEnergy && comparePeriods(energy, previousEnergy);
  const footnote = [
    describeCoverage(energy, timeZone),
    comparison && describeComparison(comparison, period.kind),
  ]
    .filter(Boolean)
    .join(' ');
  return (
    <>
      <OfflineNotice />
      <SyncNotice error={sync.error} onRetry={sync.retry} />
      <SelfPoweredCard totals={energy.totals} />
      <EnergyCharts
        key={`${period.kind}:${period.firstDate}`}
        energy={energy}
        comparison={comparison}
      />
      {footnote ? <Footnote text={footnote} /> : null}
    </>
  );
}
