import fc from 'fast-check';

import { bundledTariffFeed } from '@/adapters/bundledTariffFeed';
import { splitTimeRange } from '@/domain/planner/splitTimeRange';
import { createBandLookup, listDayPrices } from '@/domain/tariff/prices';
import { validateBands } from '@/domain/tariff/validateBands';
import type { Band } from '@/types/tariff';
import { toClockTime } from '@/utils/clockTime';
import { getDayRange } from '@/utils/plantTime';

import {
  createBands,
  NIGHT_BANDS,
  parsePlantTime,
  TIME_ZONE,
} from '../support/planner/builders';

const ECONOMY_7_BANDS = bundledTariffFeed.getBands('economy-7');

function createBand(
  start: string,
  end: string,
  changes: Partial<Band> = {},
): Band {
  return {
    start,
    end,
    importP: 20,
    exportP: 5,
    timeBasis: 'local',
    ...changes,
  };
}

describe('prices', () => {
  it.each([
    ['23:29', 30],
    ['23:30', 8],
    ['00:15', 8],
    ['05:30', 30],
  ])('at %s are %ip in a band that crosses midnight', (time, expected) => {
    const findBand = createBandLookup(NIGHT_BANDS, TIME_ZONE);

    expect(findBand(parsePlantTime(`2027-07-01 ${time}`))?.importP).toBe(
      expected,
    );
  });

  it.each([
    ['2027-01-01', 31.65],
    ['2027-07-01', 13.72],
  ])('of a GMT band at 08:00 on %s are %fp', (date, expected) => {
    const findBand = createBandLookup(ECONOMY_7_BANDS, TIME_ZONE);

    expect(findBand(parsePlantTime(`${date} 08:00`))?.importP).toBe(expected);
  });

  it('of a GMT band are previewed an hour later in summer', () => {
    const prices = listDayPrices(
      ECONOMY_7_BANDS,
      TIME_ZONE,
      parsePlantTime('2027-07-01'),
    );

    expect(prices.find(price => price.importP === 13.72)?.start).toBe('01:30');
  });

  it('are omitted from the preview in a gap', () => {
    expect(
      listDayPrices([createBand('00:00', '12:00')], TIME_ZONE, 0),
    ).toHaveLength(24);
  });

  it.each([
    ['2027-03-28', 46],
    ['2027-10-31', 50],
  ])('on %s apply to %i half hours', (date, expected) => {
    expect(
      splitTimeRange(getDayRange(date, TIME_ZONE), TIME_ZONE),
    ).toHaveLength(expected);
  });
});

describe('band validation', () => {
  it('accepts any division of the day into half hours', () => {
    const halfHours = Array.from({ length: 48 }, (_, index) => index);
    fc.assert(
      fc.property(fc.subarray(halfHours, { minLength: 1 }), starts => {
        const bands = createBands(
          starts.map(index => [toClockTime(index * 30), 20, 5]),
        );

        expect(validateBands(bands)).toEqual([]);
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  it('accepts zero and negative prices', () => {
    expect(
      validateBands([
        createBand('00:00', '00:00', { importP: -5, exportP: 0 }),
      ]),
    ).toEqual([]);
  });

  it.each([
    ['start', '05:15', 'notHalfHour'],
    ['end', '', 'required'],
    ['importP', NaN, 'required'],
    ['importP', undefined, 'required'],
    ['importP', 950, 'outOfRange'],
    ['exportP', -101, 'outOfRange'],
  ])('reports %s %p as %s', (field, value, cause) => {
    expect(
      validateBands([createBand('00:00', '00:00', { [field]: value })]),
    ).toEqual([{ bandIndex: 0, field, cause }]);
  });

  it('reports a gap across midnight once, with the bands on either side', () => {
    expect(
      validateBands([
        createBand('01:00', '12:00'),
        createBand('12:00', '23:00'),
      ]),
    ).toEqual([
      { cause: 'gap', bandIndices: [1, 0], start: '23:00', end: '01:00' },
    ]);
  });

  it('reports an overlap with its bands and times', () => {
    expect(
      validateBands([
        createBand('23:00', '06:00'),
        createBand('05:00', '23:00'),
      ]),
    ).toEqual([
      { cause: 'overlap', bandIndices: [0, 1], start: '05:00', end: '06:00' },
    ]);
  });

  it('reports two whole-day bands as one overlap', () => {
    expect(
      validateBands([
        createBand('00:00', '00:00'),
        createBand('06:00', '06:00'),
      ]),
    ).toEqual([
      { cause: 'overlap', bandIndices: [0, 1], start: '00:00', end: '00:00' },
    ]);
  });

  it.each([
    [0, 'noBands'],
    [49, 'tooManyBands'],
  ])('refuses %i bands', (length, cause) => {
    expect(
      validateBands(Array(length).fill(createBand('00:00', '00:30'))),
    ).toEqual([{ cause }]);
  });

  it('refuses a mix of clock time and GMT', () => {
    expect(
      validateBands([
        createBand('00:00', '12:00'),
        createBand('12:00', '00:00', { timeBasis: 'utc' }),
      ]),
    ).toEqual([{ cause: 'mixedTimeBasis' }]);
  });
});

describe('the bundled tariffs', () => {
  it.each(bundledTariffFeed.tariffs)(
    'have valid $name bands in every region',
    ({ code }) => {
      expect(
        bundledTariffFeed.regions.flatMap(region =>
          validateBands(bundledTariffFeed.getBands(code, region.code)),
        ),
      ).toEqual([]);
    },
  );

  it('price Flux by region', () => {
    expect(bundledTariffFeed.getBands('octopus-flux', 'D')[2]).toEqual({
      start: '16:00',
      end: '19:00',
      importP: 39.16,
      exportP: 31.75,
      timeBasis: 'local',
    });
  });

  it('reject an unknown code', () => {
    expect(() => bundledTariffFeed.getBands('agile')).toThrow(RangeError);
  });
});
