import type { DailyStat, EnergyTotals } from '@/types/energy';
import type { Plant } from '@/types/plant';
import type { CalendarDate, CalendarMonth } from '@/types/time';
import { getCalendarDate } from '@/utils/plantTime';

import type { SessionContext } from '../context';
import { readSeries } from './readSeries';

const LABEL_PATTERNS: [keyof EnergyTotals, RegExp][] = [
  ['dischargeKwh', /discharg/i],
  ['chargeKwh', /charg/i],
  ['importKwh', /import|purchas|buy/i],
  ['exportKwh', /export|sold|sell/i],
  ['loadKwh', /load|consum/i],
  ['genKwh', /pv|generat/i],
];

export async function readDailyStats(
  { api, clock }: SessionContext,
  plant: Plant,
  month: CalendarMonth,
): Promise<DailyStat[]> {
  const series = await readSeries(api, {
    plantId: plant.id,
    period: 'month',
    date: month,
    labelPatterns: LABEL_PATTERNS,
    unitFactors: { kwh: 1, mwh: 1000 },
  });

  const today = getCalendarDate(clock.now(), plant.timeZone);
  const stats = new Map<CalendarDate, DailyStat>();
  for (const [field, records] of series) {
    for (const { time: date, value } of records) {
      if (date.startsWith(`${month}-`) && date <= today && value >= 0) {
        stats.set(date, { ...stats.get(date), date, [field]: value });
      }
    }
  }
  return [...stats.values()].sort((first, second) =>
    first.date < second.date ? -1 : 1,
  );
}
