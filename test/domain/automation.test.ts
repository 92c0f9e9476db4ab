import {
  getExtraSlotRange,
  validateExtraSlot,
} from '@/domain/automation/extraSlots';
import { getExpiryReminderTime } from '@/domain/automation/planExpiry';

const TIME_ZONE = 'Europe/London';
const NOW = Date.parse('2026-06-17T14:00+01:00');

describe('getExpiryReminderTime', () => {
  it.each([
    ['two hours ahead', 'bumpSlot', '18T14:00', '18T12:00'],
    ['the evening before a night expiry', 'bumpSlot', '18T05:30', '17T21:00'],
    ['at the expiry when that is close', 'rule', '17T15:00', '17T15:00'],
    [
      'one missed check after an export block',
      'solarExportBlock',
      '17T19:00',
      '17T19:30',
    ],
    ['the morning after a clock change', 'clockChange', '18T01:00', '18T09:00'],
  ] as const)('reminds %s', (_, cause, expiry, expected) => {
    const at = Date.parse(`2026-06-${expiry}+01:00`);

    expect(getExpiryReminderTime({ at, cause }, NOW, TIME_ZONE)).toBe(
      Date.parse(`2026-06-${expected}+01:00`),
    );
  });
});

describe('an extra slot', () => {
  const entry = {
    date: '2026-06-17',
    start: '15:00',
    end: '16:00',
    importP: 0,
  };

  it('may cross midnight', () => {
    const overnight = { ...entry, start: '23:00', end: '01:00' };

    expect(getExtraSlotRange(overnight, TIME_ZONE)).toEqual({
      start: Date.parse('2026-06-17T22:00Z'),
      end: Date.parse('2026-06-18T00:00Z'),
    });
  });

  it.each([{ start: '13:00' }, { importP: -2 }])('may have %j', change => {
    expect(validateExtraSlot({ ...entry, ...change }, NOW, TIME_ZONE)).toEqual(
      [],
    );
  });

  it.each([
    [{ start: '15:02' }, 'start', 'notFiveMinuteStep'],
    [{ end: '15:00' }, 'end', 'emptyWindow'],
    [{ end: '14:00' }, 'end', 'tooLong'],
    [{ start: '12:00', end: '14:00' }, 'end', 'ended'],
    [{ importP: 900 }, 'importP', 'outOfRange'],
  ])('is refused with %j', (change, field, cause) => {
    expect(validateExtraSlot({ ...entry, ...change }, NOW, TIME_ZONE)).toEqual([
      { field, cause },
    ]);
  });
});
