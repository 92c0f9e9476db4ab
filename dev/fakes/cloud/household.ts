import {
  getClearSkyRadiation,
  getPredictedKwh,
} from '@/domain/forecast/clearSky';
import type { Timestamp } from '@/types/time';
import { MINUTES_PER_HOUR } from '@/utils/clockTime';
import { DAY_MS, HALF_HOUR_MS, MINUTE_MS } from '@/utils/duration';
import { sum } from '@/utils/math';
import { getMinuteOfDay } from '@/utils/plantTime';

import { getNoise, getRandom, interpolate } from './noise';
import type { FakePlant } from './plants';

/** `weather` makes the default scenario's day sunny. */
const SEEDS = {
  weather: 16,
  cloud: 101,
  dailyLoad: 102,
  appliance: 103,
  flicker: 104,
};
const YEAR_MS = 365.25 * DAY_MS;

/** The relative load at each hour from midnight. */
const LOAD_PROFILE = [
  5, 4, 4, 4, 4, 5, 8, 14, 13, 9, 8, 9, 12, 11, 10, 10, 13, 20, 25, 20, 15, 13,
  10, 7,
];
const LOAD_PROFILE_TOTAL = sum(LOAD_PROFILE);

/** Returns a factor within `spread` of 1. */
function toFactor(noise: number, spread: number): number {
  return 1 + spread * (2 * noise - 1);
}

/** Returns the share of clear-sky radiation that the day's weather lets through. */
export function getWeatherIndex(at: Timestamp): number {
  return 0.25 + 0.75 * getRandom(SEEDS.weather, Math.floor(at / DAY_MS)) ** 0.8;
}

export function getSolarW({ location }: FakePlant, at: Timestamp): number {
  const weatherIndex = getWeatherIndex(at);
  const cloudFactor = toFactor(
    getNoise(SEEDS.cloud, at, 40 * MINUTE_MS),
    0.04 + 0.5 * (1 - weatherIndex),
  );
  const radiationWm2 =
    getClearSkyRadiation(at, location) * weatherIndex * cloudFactor;
  return 1000 * getPredictedKwh(radiationWm2, location.arrayKwp);
}

export function getLoadW(plant: FakePlant, at: Timestamp): number {
  const hour = getMinuteOfDay(at, plant.timeZone) / MINUTES_PER_HOUR;
  const hourShare =
    interpolate(hour, index => LOAD_PROFILE[index % LOAD_PROFILE.length] ?? 0) /
    LOAD_PROFILE_TOTAL;
  // The epoch is a 1 January, so the cosine peaks in winter.
  const seasonFactor = 1 + 0.2 * Math.cos((2 * Math.PI * at) / YEAR_MS);
  return (
    1000 *
    plant.dailyLoadKwh *
    hourShare *
    seasonFactor *
    toFactor(getNoise(SEEDS.dailyLoad, at, DAY_MS), 0.25) *
    toFactor(getNoise(SEEDS.appliance, at, HALF_HOUR_MS), 0.45) *
    toFactor(getNoise(SEEDS.flicker, at, MINUTE_MS / 2), 0.1)
  );
}
