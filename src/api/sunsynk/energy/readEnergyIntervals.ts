import type { EnergyInterval, EnergyTotals } from '@/types/energy';
import type { Plant } from '@/types/plant';
import type { CalendarDate, Timestamp } from '@/types/time';
import { toMinuteOfDay } from '@/utils/clockTime';
import { HALF_HOUR_MS, HOUR_MS } from '@/utils/duration';
import { MINUTES_PER_HALF_HOUR } from '@/utils/halfHours';
import { getMean } from '@/utils/math';
import { getDayRange, getMinuteOfDay } from '@/utils/plantTime';

import type { SessionContext } from '../context';
import type { SeriesRecord } from './readSeries';
import { readSeries } from './readSeries';

type SeriesName = 'battery' | 'grid' | 'load' | 'solar';

const LABEL_PATTERNS: [SeriesName, RegExp][] = [
  ['battery', /batt/i],
  ['grid', /grid/i],
  ['load', /load|consum/i],
  ['solar', /pv|generat/i],
];

/** Each total is the positive (1) or the negative (-1) part of one series. */
const TOTAL_SOURCES: [keyof EnergyTotals, SeriesName, 1 | -1][] = [
  ['genKwh', 'solar', 1],
  ['loadKwh', 'load', 1],
  ['importKwh', 'grid', 1],
  ['exportKwh', 'grid', -1],
  ['dischargeKwh', 'battery', 1],
  ['chargeKwh', 'battery', -1],
];

/** A half hour with fewer samples is a gap. A 15-minute logger gives two. */
const MIN_SAMPLE_COUNT = 2;

interface HalfHour {
  start: Timestamp;
  minuteOfDay: number;
}

function listHalfHours(date: CalendarDate, timeZone: string): HalfHour[] {
  const range = getDayRange(date, timeZone);
  const halfHours: HalfHour[] = [];
  for (let start = range.start; start < range.end; start += HALF_HOUR_MS) {
    halfHours.push({ start, minuteOfDay: getMinuteOfDay(start, timeZone) });
  }
  return halfHours;
}

/**
 * A record has only a clock time. When the clocks go back, the second record
 * of a time belongs to the repeated hour. A time that the day lacks is dropped.
 */
function groupSamples(
  records: SeriesRecord[],
  halfHours: HalfHour[],
): Map<Timestamp, number[]> {
  const samples = new Map<Timestamp, number[]>();
  const occurrenceCounts = new Map<number, number>();
  for (const { time, value } of records) {
    const minute = toMinuteOfDay(/\d{1,2}:\d{2}/.exec(time)?.[0] ?? '');
    const occurrenceIndex = occurrenceCounts.get(minute) ?? 0;
    occurrenceCounts.set(minute, occurrenceIndex + 1);
    const halfHour = halfHours.filter(
      ({ minuteOfDay }) =>
        minuteOfDay === minute - (minute % MINUTES_PER_HALF_HOUR),
    )[occurrenceIndex];
    if (halfHour) {
      const { start } = halfHour;
      samples.set(start, [...(samples.get(start) ?? []), value]);
    }
  }
  return samples;
}

function getEnergyKwh(samplesW: number[], sign: 1 | -1): number {
  const meanW = getMean(samplesW.map(powerW => Math.max(0, powerW * sign)));
  return Math.round((meanW * HALF_HOUR_MS) / HOUR_MS) / 1000;
}

/** Integrates the day's power curve. The half hour in progress is omitted. */
export async function readEnergyIntervals(
  { api, clock }: SessionContext,
  plant: Plant,
  date: CalendarDate,
): Promise<EnergyInterval[]> {
  const series = await readSeries(api, {
    plantId: plant.id,
    period: 'day',
    date,
    labelPatterns: LABEL_PATTERNS,
    unitFactors: { w: 1, kw: 1000 },
  });

  const halfHours = listHalfHours(date, plant.timeZone);
  const intervals = new Map<Timestamp, EnergyInterval>();
  for (const [field, name, sign] of TOTAL_SOURCES) {
    const samples = groupSamples(series.get(name) ?? [], halfHours);
    for (const [start, samplesW] of samples) {
      const hasEnded = start + HALF_HOUR_MS <= clock.now();
      if (hasEnded && samplesW.length >= MIN_SAMPLE_COUNT) {
        const energyKwh = getEnergyKwh(samplesW, sign);
        intervals.set(start, {
          ...intervals.get(start),
          start,
          [field]: energyKwh,
        });
      }
    }
  }
  return [...intervals.values()].sort(
    (first, second) => first.start - second.start,
  );
}
