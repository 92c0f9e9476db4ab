import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartCard } from '@/components/statistics/ChartCard';
import type { ChartGroup } from '@/components/statistics/chartGroups';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { listPageMonths } from '@/domain/reports/reportMonths';
import { sumEnergyTotals } from '@/domain/statistics/energyTotals';
import type { MonthlyStat } from '@/types/statistics';
import type { CalendarMonth } from '@/types/time';
import { formatCalendarDate } from '@/utils/formatCalendar';

interface YearOverviewProps {
  newestMonth: CalendarMonth;
  stats: MonthlyStat[];
}

export function YearOverview({
  newestMonth,
  stats,
}: YearOverviewProps): ReactElement {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const groups = listPageMonths(newestMonth)
    .reverse()
    .map((month, index): ChartGroup => ({
      label: formatCalendarDate(month, 'MMM YYYY'),
      tickLabel: index % 2 === 1 ? formatCalendarDate(month, 'MMM') : undefined,
      totals: stats.find(stat => stat.month === month) ?? {},
    }));
  return (
    <>
      <SectionTitle title={t('reports.lastYear')} />
      <ChartCard
        name="home"
        groups={groups}
        totals={sumEnergyTotals(stats)}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
    </>
  );
}
