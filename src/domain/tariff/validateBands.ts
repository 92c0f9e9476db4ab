import isEqual from 'fast-deep-equal';
import { number, object, string } from 'yup';

import type {
  Band,
  BandFieldIssue,
  BandIssue,
  BandTimes,
} from '@/types/tariff';
import { toClockTime } from '@/utils/clockTime';
import {
  HALF_HOURS_PER_DAY,
  MINUTES_PER_HALF_HOUR,
  wrapHalfHour,
} from '@/utils/halfHours';
import { listFieldIssues } from '@/utils/listFieldIssues';

import { listBandHalfHours } from './listBandHalfHours';

export const MAX_BAND_COUNT = HALF_HOURS_PER_DAY;
export const MIN_PRICE_P = -100;
export const MAX_PRICE_P = 200;

const halfHourTimeSchema = string()
  .required('required')
  .matches(/^([01]\d|2[0-3]):[03]0$/, 'notHalfHour');

export const priceSchema = number()
  .typeError('required')
  .required('required')
  .min(MIN_PRICE_P, 'outOfRange')
  .max(MAX_PRICE_P, 'outOfRange');

const bandSchema = object({
  start: halfHourTimeSchema,
  end: halfHourTimeSchema,
  importP: priceSchema,
  exportP: priceSchema,
});

function hasValidTimes(band: Partial<Band>): band is BandTimes {
  return (
    halfHourTimeSchema.isValidSync(band.start) &&
    halfHourTimeSchema.isValidSync(band.end)
  );
}

/** Merges consecutive half hours with the same fault, also over midnight. */
function listCoverageIssues(bands: BandTimes[]): BandIssue[] {
  const halfHourSets = bands.map(band => new Set(listBandHalfHours(band)));
  const coverage = Array.from({ length: HALF_HOURS_PER_DAY }, (_, halfHour) =>
    halfHourSets.flatMap((set, index) => (set.has(halfHour) ? [index] : [])),
  );
  const getCoveringIndices = (halfHour: number): number[] =>
    coverage[wrapHalfHour(halfHour)] ?? [];
  const changes = [...coverage.keys()].filter(
    halfHour => !isEqual(coverage[halfHour], getCoveringIndices(halfHour - 1)),
  );
  const runStarts = changes.length > 0 ? changes : [0];

  return runStarts.flatMap((start, runIndex): BandIssue[] => {
    const end = runStarts[(runIndex + 1) % runStarts.length] ?? start;
    const range = {
      start: toClockTime(start * MINUTES_PER_HALF_HOUR),
      end: toClockTime(end * MINUTES_PER_HALF_HOUR),
    };
    const bandIndices = getCoveringIndices(start);
    if (bandIndices.length === 0) {
      const adjacentIndices = [start - 1, end].flatMap(getCoveringIndices);
      return [
        { cause: 'gap', bandIndices: [...new Set(adjacentIndices)], ...range },
      ];
    }
    return bandIndices.length > 1
      ? [{ cause: 'overlap', bandIndices, ...range }]
      : [];
  });
}

/**
 * Returns no issue when `bands` can be saved. Gaps and overlaps are reported
 * once every time is valid. A price that is absent or `NaN` is `required`.
 */
export function validateBands(bands: Partial<Band>[]): BandIssue[] {
  if (bands.length === 0) {
    return [{ cause: 'noBands' }];
  }
  if (bands.length > MAX_BAND_COUNT) {
    return [{ cause: 'tooManyBands' }];
  }
  if (new Set(bands.map(band => band.timeBasis)).size > 1) {
    return [{ cause: 'mixedTimeBasis' }];
  }
  const fieldIssues = bands.flatMap((band, bandIndex) =>
    listFieldIssues<Omit<BandFieldIssue, 'bandIndex'>>(bandSchema, band).map(
      issue => ({ ...issue, bandIndex }),
    ),
  );
  return bands.every(hasValidTimes)
    ? [...fieldIssues, ...listCoverageIssues(bands)]
    : fieldIssues;
}
