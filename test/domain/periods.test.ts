import fc from 'fast-check';

import { listDates } from '@/domain/statistics/calendar';
import {
  getNextPeriod,
  getPeriod,
  getPreviousPeriod,
  listPeriodMonths,
} from '@/domain/statistics/periods';
import { addDays } from '@/utils/plantTime';

const SETTINGS = { seed: 7, numRuns: 200 };
const anyKind = fc.constantFrom('day', 'week', 'month');
const anyDate = fc
  .integer({ min: 0, max: 5000 })
  .map(dayCount => addDays('2019-01-01', dayCount));

it('starts the week of a Sunday on the Monday before it', () => {
  expect(getPeriod('week', '2026-06-21')).toEqual({
    kind: 'week',
    firstDate: '2026-06-15',
    lastDate: '2026-06-21',
  });
});

it('lists both months of a week that spans the new year', () => {
  expect(listPeriodMonths(getPeriod('week', '2026-01-01'))).toEqual([
    '2025-12',
    '2026-01',
  ]);
});

it('ends February of a leap year on the 29th', () => {
  expect(getPeriod('month', '2028-02-10').lastDate).toBe('2028-02-29');
});

it('returns a period that contains the date', () => {
  fc.assert(
    fc.property(anyKind, anyDate, (kind, date) => {
      expect(listDates(getPeriod(kind, date))).toContain(date);
    }),
    SETTINGS,
  );
});

it('starts every week on a Monday', () => {
  fc.assert(
    fc.property(anyDate, date => {
      expect(new Date(getPeriod('week', date).firstDate).getUTCDay()).toBe(1);
    }),
    SETTINGS,
  );
});

it('leaves no gap or overlap between consecutive periods', () => {
  fc.assert(
    fc.property(anyKind, anyDate, (kind, date) => {
      const period = getPeriod(kind, date);

      expect(addDays(getPreviousPeriod(period).lastDate, 1)).toBe(
        period.firstDate,
      );
    }),
    SETTINGS,
  );
});

it('returns to the same period after one step back and one forward', () => {
  fc.assert(
    fc.property(anyKind, anyDate, (kind, today) => {
      const period = getPeriod(kind, today);

      expect(getNextPeriod(getPreviousPeriod(period), today)).toEqual(period);
    }),
    SETTINGS,
  );
});

it('has no period after the one that contains today', () => {
  fc.assert(
    fc.property(anyKind, anyDate, (kind, today) => {
      expect(getNextPeriod(getPeriod(kind, today), today)).toBeUndefined();
    }),
    SETTINGS,
  );
});
