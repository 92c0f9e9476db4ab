import type { ReactElement } from 'react';
import { useMemo, useState } from 'react';

import { usePlant } from '@/hooks/usePlant';
import { CHART_NAMES } from '@/theme/energySeries';
import type { PeriodComparison, PeriodEnergy } from '@/types/statistics';

import { ChartCard } from './ChartCard';
import { createChartGroups } from './chartGroups';

interface EnergyChartsProps {
  energy: PeriodEnergy;
  comparison?: PeriodComparison;
}

/** The three charts of a period. They share one selected hour or day. */
export function EnergyCharts({
  energy,
  comparison,
}: EnergyChartsProps): ReactElement[] {
  const { timeZone } = usePlant();
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const groups = useMemo(
    () => createChartGroups(energy, timeZone),
    [energy, timeZone],
  );
  return CHART_NAMES.map(name => (
    <ChartCard
      key={name}
      name={name}
      groups={groups}
      totals={energy.totals}
      comparison={comparison}
      selectedIndex={selectedIndex}
      onSelect={setSelectedIndex}
    />
  ));
}
