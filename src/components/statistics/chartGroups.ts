import type { EnergyTotals } from '@/types/energy';
import type { Bucket, PeriodEnergy, PeriodKind } from '@/types/statistics';
import { formatTime } from '@/utils/format';
import { formatCalendarDate, formatDay } from '@/utils/formatCalendar';

/** One position on a chart's horizontal axis, with a bar for each series. */
export interface ChartGroup {
  label: string;
  /** Only some groups are labelled on the axis. */
  tickLabel?: string;
  totals: EnergyTotals;
}

const HOUR_TICKS = ['06:00', '12:00', '18:00'];
const DAYS_PER_TICK = 7;

function getLabels(
  kind: PeriodKind,
  bucket: Bucket,
  index: number,
  timeZone: string,
): Omit<ChartGroup, 'totals'> {
  switch (kind) {
    case 'day': {
      const start = formatTime(bucket.start, timeZone);
      return {
        label: `${start} – ${formatTime(bucket.end, timeZone)}`,
        tickLabel: HOUR_TICKS.find(tick => tick === start),
      };
    }
    case 'week':
      return {
        label: formatDay(bucket.date),
        tickLabel: formatCalendarDate(bucket.date, 'ddd'),
      };
    case 'month':
      return {
        label: formatDay(bucket.date),
        tickLabel: index % DAYS_PER_TICK === 0 ? String(index + 1) : undefined,
      };
  }
}

export function createChartGroups(
  { period, buckets }: PeriodEnergy,
  timeZone: string,
): ChartGroup[] {
  return buckets.map((bucket, index) => ({
    ...getLabels(period.kind, bucket, index, timeZone),
    totals: bucket.totals,
  }));
}
