import {
  createDayBuckets,
  createHourBuckets,
  findBestBucket,
} from '@/domain/statistics/buckets';
import type { DailyStat } from '@/types/energy';

const LONDON = 'Europe/London';
const WEEK = { firstDate: '2026-06-15', lastDate: '2026-06-21' };
const WEDNESDAY_NOON = Date.parse('2026-06-17T12:00+01:00');

function createWeekBuckets(stats: DailyStat[]) {
  return createDayBuckets(WEEK, LONDON, stats, { '2026-06': WEDNESDAY_NOON });
}

function createFirstHour(startTimes: string[], timeZone = LONDON) {
  const intervals = startTimes.map(time => ({
    start: Date.parse(time),
    loadKwh: 0.25,
  }));
  return createHourBuckets('2026-06-17', timeZone, intervals, {
    '2026-06-17': WEDNESDAY_NOON,
  })[0];
}

it.each([
  ['2027-03-28', 23],
  ['2027-06-01', 24],
  ['2027-10-31', 25],
])('divides %s into %i hours', (date, hourCount) => {
  expect(createHourBuckets(date, LONDON, [], {})).toHaveLength(hourCount);
});

it('starts the day at the plant’s midnight', () => {
  expect(createFirstHour([], 'Africa/Johannesburg')?.start).toBe(
    Date.parse('2026-06-16T22:00Z'),
  );
});

it('adds the two half hours of an hour', () => {
  const hour = createFirstHour([
    '2026-06-17T00:00+01:00',
    '2026-06-17T00:30+01:00',
  ]);

  expect(hour).toMatchObject({ status: 'complete', totals: { loadKwh: 0.5 } });
});

it('marks an hour with one half hour as partial', () => {
  expect(createFirstHour(['2026-06-17T00:30+01:00'])?.status).toBe('partial');
});

it('tells a gap from an unfinished day and from the future', () => {
  const buckets = createWeekBuckets([
    { date: '2026-06-15', genKwh: 0 },
    { date: '2026-06-17', genKwh: 4 },
  ]);

  expect(buckets.slice(0, 4).map(bucket => bucket.status)).toEqual([
    'complete',
    'missing',
    'partial',
    'pending',
  ]);
});

it('leaves a series that the cloud omits unknown', () => {
  const [monday] = createWeekBuckets([{ date: '2026-06-15', genKwh: 3 }]);

  expect(monday?.totals.chargeKwh).toBeUndefined();
});

it('finds the day with the most generation', () => {
  const buckets = createWeekBuckets([
    { date: '2026-06-15', genKwh: 9 },
    { date: '2026-06-16', genKwh: 11 },
  ]);

  expect(findBestBucket(buckets)?.date).toBe('2026-06-16');
});

it('finds no best day without generation', () => {
  expect(
    findBestBucket(createWeekBuckets([{ date: '2026-06-15', genKwh: 0 }])),
  ).toBeUndefined();
});
