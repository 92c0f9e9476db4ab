import { createDayBuckets } from '@/domain/statistics/buckets';
import { listDates } from '@/domain/statistics/calendar';
import { comparePeriods } from '@/domain/statistics/comparePeriods';
import { sumEnergyTotals } from '@/domain/statistics/energyTotals';
import { getMonthPeriod } from '@/domain/statistics/periods';

/** `valuesKwh` is the generation of each day from the 1st. */
function createMonth(
  month: string,
  valuesKwh: (number | undefined)[],
  syncTime = '2026-12-01T00:00Z',
) {
  const period = getMonthPeriod(month);
  const stats = listDates(period).map((date, index) => ({
    date,
    genKwh: valuesKwh[index],
  }));
  const buckets = createDayBuckets(period, 'UTC', stats, {
    [month]: Date.parse(syncTime),
  });
  return { period, buckets, totals: sumEnergyTotals(stats) };
}

const MAY = createMonth('2026-05', Array(31).fill(10));

it('compares two complete months by their totals', () => {
  const june = createMonth('2026-06', Array(30).fill(15.5));

  expect(comparePeriods(june, MAY)).toEqual({ changePercents: { genKwh: 50 } });
});

it('compares an unfinished month by its full days', () => {
  const june = createMonth('2026-06', [12, 12, 1], '2026-06-03T08:00Z');

  expect(comparePeriods(june, MAY)).toEqual({
    bucketCount: 2,
    changePercents: { genKwh: 20 },
  });
});

it('leaves out a day that the previous month lacks', () => {
  const june = createMonth('2026-06', [5, 99, 5], '2026-06-04T08:00Z');
  const may = createMonth('2026-05', [10, undefined, 10]);

  expect(comparePeriods(june, may)).toEqual({
    bucketCount: 2,
    changePercents: { genKwh: -50 },
  });
});

it('has no comparison on the first day of a month', () => {
  const june = createMonth('2026-06', [4], '2026-06-01T12:00Z');

  expect(comparePeriods(june, MAY)).toBeUndefined();
});

it('gives no percentage of zero', () => {
  const april = createMonth('2026-04', Array(30).fill(0));

  expect(comparePeriods(MAY, april)).toEqual({ changePercents: {} });
});
