import { toPlantClock } from '@/domain/tariff/rates';
import type { BandTimes, TimeBasis } from '@/types/tariff';
import { getUtcOffsetMinutes } from '@/utils/plantTime';

import { useNow } from './useNow';
import { usePlant } from './usePlant';

/** Returns a function that shows a band's times on the plant's clock today. */
export function usePlantClockTimes(): (
  times: BandTimes,
  timeBasis: TimeBasis,
) => BandTimes {
  const offsetMinutes = getUtcOffsetMinutes(useNow(), usePlant().timeZone);
  return (times, timeBasis) => toPlantClock(times, timeBasis, offsetMinutes);
}
