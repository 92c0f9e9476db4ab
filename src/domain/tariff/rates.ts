import type { Band, BandTimes, TimeBasis } from '@/types/tariff';
import { toClockTime, toMinuteOfDay } from '@/utils/clockTime';

type RateName = 'cheap' | 'standard' | 'peak';

/** The bands of a tariff that share one import price. */
interface Rate {
  name: RateName;
  importP: number;
  bands: Band[];
}

function getRateName(rank: number, rateCount: number): RateName {
  if (rank === 0 && rateCount > 1) {
    return 'cheap';
  }
  return rank === rateCount - 1 && rateCount > 2 ? 'peak' : 'standard';
}

/** Returns the cheapest rate first. A flat tariff has one `standard` rate. */
export function listRates(bands: Band[]): Rate[] {
  return [...new Set(bands.map(band => band.importP))]
    .sort((first, second) => first - second)
    .map((importP, rank, prices) => ({
      name: getRateName(rank, prices.length),
      importP,
      bands: bands.filter(band => band.importP === importP),
    }));
}

/** Returns `times` as a clock `utcOffsetMinutes` ahead of UTC shows them. */
export function toPlantClock(
  { start, end }: BandTimes,
  timeBasis: TimeBasis,
  utcOffsetMinutes: number,
): BandTimes {
  const shiftMinutes = timeBasis === 'utc' ? utcOffsetMinutes : 0;
  return {
    start: toClockTime(toMinuteOfDay(start) + shiftMinutes),
    end: toClockTime(toMinuteOfDay(end) + shiftMinutes),
  };
}

export function hasSameTimes(first: Band[], second: Band[]): boolean {
  return (
    first.length === second.length &&
    first.every(({ start, end }) =>
      second.some(band => band.start === start && band.end === end),
    )
  );
}
