import { getMonthSpan, listDates } from '@/domain/statistics/calendar';
import type { DailyStat, EnergyInterval, EnergyTotals } from '@/types/energy';
import type { PowerFlow } from '@/types/reading';
import type { CalendarDate, CalendarMonth, Timestamp } from '@/types/time';
import { HALF_HOUR_MS } from '@/utils/duration';
import { sum } from '@/utils/math';
import { getCalendarDate, getDayRange, toPlantMoment } from '@/utils/plantTime';

import { advanceLevel, createWarmUpLevel, simulateFlow } from './battery';
import type { FakeCloudState } from './cloudState';
import type { FakePlant } from './plants';
import { createFakePlant, createUsualSlots } from './plants';
import { getLastUploadTime } from './readings';

/** The half hours that the logger misses each year, by `MM-DD`. */
const YEARLY_GAPS: Record<string, [first: number, last: number]> = {
  '02-11': [0, 47],
  '02-12': [0, 47],
  '04-09': [20, 27],
  '09-23': [26, 33],
  '11-03': [0, 47],
};

/** The owner's night charge target in each month, from January. */
const NIGHT_CHARGE_SOCS = [100, 90, 75, 70, 75, 80, 80, 75, 70, 75, 90, 100];

type Totals = Required<EnergyTotals>;

function createTotals(getKwh: (key: keyof Totals) => number): Totals {
  const round = (key: keyof Totals): number =>
    Math.round(getKwh(key) * 1000) / 1000;
  return {
    genKwh: round('genKwh'),
    loadKwh: round('loadKwh'),
    importKwh: round('importKwh'),
    exportKwh: round('exportKwh'),
    chargeKwh: round('chargeKwh'),
    dischargeKwh: round('dischargeKwh'),
  };
}

function toHalfHourTotals({ pvW, loadW, gridW, batteryW }: PowerFlow): Totals {
  const watts: Totals = {
    genKwh: pvW,
    loadKwh: loadW,
    importKwh: gridW,
    exportKwh: -gridW,
    chargeKwh: batteryW,
    dischargeKwh: -batteryW,
  };
  return createTotals(key => Math.max(0, watts[key]) / 2000);
}

/** The past follows a seasonal table, whatever today's table, toggles and mode. */
function toPastPlant(plant: FakePlant, date: CalendarDate): FakePlant {
  const { overrides, mode } = createFakePlant();
  const { ratedPowerW, minSoc } = plant.limits;
  const nightSoc =
    NIGHT_CHARGE_SOCS[toPlantMoment(date, plant.timeZone).month()];
  const slots = createUsualSlots(ratedPowerW, false).map(slot => ({
    ...slot,
    targetSoc: Math.max(minSoc, slot.gridCharge ? (nightSoc ?? 0) : 0),
  }));
  return { ...plant, overrides, mode, slots, extraLoadW: 0 };
}

function hasHistory(
  state: FakeCloudState,
  plant: FakePlant,
  date: CalendarDate,
  now: Timestamp,
): boolean {
  const { timeZone, inverters } = plant;
  const firstTime = toPlantMoment(now, timeZone)
    .subtract(state.historyMonthCount, 'months')
    .valueOf();
  return (
    inverters.length > 0 &&
    date >= getCalendarDate(firstTime, timeZone) &&
    !state.missingDates.includes(date)
  );
}

/** Returns the finished half hours of `date`. */
export function createEnergyIntervals(
  state: FakeCloudState,
  plant: FakePlant,
  date: CalendarDate,
  now: Timestamp,
): (EnergyInterval & Totals)[] {
  const day = getDayRange(date, plant.timeZone);
  const end = Math.min(day.end, getLastUploadTime(plant, now));
  if (end <= day.start || !hasHistory(state, plant, date, now)) {
    return [];
  }
  const pastPlant = toPastPlant(plant, date);
  const intervals = [];
  let level = createWarmUpLevel(day.start);
  for (
    let start = day.start;
    start + HALF_HOUR_MS <= end;
    start += HALF_HOUR_MS
  ) {
    level = advanceLevel(pastPlant, level, start, HALF_HOUR_MS);
    const flow = simulateFlow(pastPlant, level, HALF_HOUR_MS);
    intervals.push({ start, ...toHalfHourTotals(flow) });
  }
  const gap = YEARLY_GAPS[date.slice('YYYY-'.length)];
  return intervals.filter(
    (_, index) => !gap || index < gap[0] || index > gap[1],
  );
}

export function createDailyStats(
  state: FakeCloudState,
  plant: FakePlant,
  month: CalendarMonth,
  now: Timestamp,
): DailyStat[] {
  const stats = [];
  for (const date of listDates(getMonthSpan(month))) {
    const intervals = createEnergyIntervals(state, plant, date, now);
    if (intervals.length > 0) {
      const totals = createTotals(key =>
        sum(intervals.map(interval => interval[key])),
      );
      stats.push({ date, ...totals });
    }
  }
  return stats;
}
