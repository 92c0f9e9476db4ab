import fc from 'fast-check';

import { parseThreshold } from '@/domain/alerts/alertSettings';
import { groupEventsByDay } from '@/domain/alerts/groupEventsByDay';
import { DAY_MS } from '@/utils/duration';
import { getCalendarDate } from '@/utils/plantTime';

import { createAlertEvent } from '../support/alerts';
import { NOW } from '../support/builders';

const TIME_ZONE = 'Europe/London';

describe('parseThreshold', () => {
  it.each([
    ['lowSoc', '5', 5],
    ['lowSoc', ' 90 % ', 90],
    ['highLoadW', '3,600', 3600],
    ['highLoadW', '3600 W', 3600],
    ['highLoadW', '7.2 kW', 7200],
  ] as const)('reads %s "%s" as %i', (threshold, text, value) => {
    expect(parseThreshold(threshold, text)).toEqual({ value });
  });

  it.each([
    ['lowSoc', '4', 'outOfRange'],
    ['lowSoc', '91', 'outOfRange'],
    ['lowSoc', '20.5', 'notWholeNumber'],
    ['lowSoc', '', 'required'],
    ['highLoadW', '7', 'outOfRange'],
    ['highLoadW', '100001', 'outOfRange'],
    ['highLoadW', '3.600', 'ambiguousNumber'],
  ] as const)('refuses %s "%s" as %s', (threshold, text, fault) => {
    expect(parseThreshold(threshold, text)).toEqual({ fault });
  });
});

describe('groupEventsByDay', () => {
  it('starts a day at the plant’s midnight', () => {
    const events = ['2026-06-16T23:00Z', '2026-06-16T22:59Z'].map(time =>
      createAlertEvent({ at: Date.parse(time) }),
    );

    expect(groupEventsByDay(events, TIME_ZONE).map(day => day.date)).toEqual([
      '2026-06-17',
      '2026-06-16',
    ]);
  });

  it('puts every event, in order, under its own date', () => {
    const times = fc.array(fc.integer({ min: NOW, max: NOW + 200 * DAY_MS }));
    fc.assert(
      fc.property(times, unsortedTimes => {
        const events = [...unsortedTimes]
          .sort((first, second) => second - first)
          .map(at => createAlertEvent({ at }));

        const dates = groupEventsByDay(events, TIME_ZONE).flatMap(day =>
          day.events.map(() => day.date),
        );

        expect(dates).toEqual(
          events.map(({ at }) => getCalendarDate(at, TIME_ZONE)),
        );
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});
