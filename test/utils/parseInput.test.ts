import fc from 'fast-check';

import { toClockTime } from '@/utils/clockTime';
import { formatPower, formatPrice } from '@/utils/format';
import {
  parseClockTime,
  parsePercent,
  parsePower,
  parsePrice,
} from '@/utils/parseInput';

const SEEDED = { seed: 20270110 };

describe('parsePrice', () => {
  it.each(['7,5', '7.5p', ' 7.5 ', '7.5 p/kWh', '£0.075', '+7.50'])(
    'reads %j as 7.5',
    text => {
      expect(parsePrice(text)).toEqual({ value: 7.5 });
    },
  );

  it.each(['-2', '−2', '– 2p', '-£0.02'])('reads %j as -2', text => {
    expect(parsePrice(text)).toEqual({ value: -2 });
  });

  it.each(['cheap', '7.5.1', '1e3', '7 5', '9'.repeat(40)])(
    'refuses %j',
    text => {
      expect(parsePrice(text)).toEqual({ fault: 'notNumber' });
    },
  );

  it('reports an empty field', () => {
    expect(parsePrice('  ')).toEqual({ fault: 'required' });
  });

  it('reads back every price that the app shows', () => {
    fc.assert(
      fc.property(fc.integer({ min: -9999, max: 99_999 }), hundredths => {
        const priceP = hundredths / 100;
        expect(parsePrice(formatPrice(priceP)).value).toBe(priceP);
      }),
      SEEDED,
    );
  });
});

describe('parsePower', () => {
  it.each(['3,600', '3600 W', '3 600', '3600w', '3.6 kW', '3,6kw', '3600.0'])(
    'reads %j as 3600',
    text => {
      expect(parsePower(text)).toEqual({ value: 3600 });
    },
  );

  it('refuses 3.600 as ambiguous', () => {
    expect(parsePower('3.600')).toEqual({ fault: 'ambiguousNumber' });
  });

  it('refuses a fraction of a watt', () => {
    expect(parsePower('3.6')).toEqual({ fault: 'notWholeNumber' });
  });

  it('reads back every power that the app shows', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 9999 }),
        fc.constantFrom('W', 'kW'),
        (tenthCount, unit) => {
          const powerW = tenthCount * 10;
          expect(parsePower(formatPower(powerW, unit)).value).toBe(powerW);
        },
      ),
      SEEDED,
    );
  });
});

describe('parsePercent', () => {
  it('ignores the percent sign', () => {
    expect(parsePercent(' 80 % ')).toEqual({ value: 80 });
  });
});

describe('parseClockTime', () => {
  it.each(['5:30', '0530', '05.30', '530', '5,30', '5 30', ' 5:30 am'])(
    'reads %j as 05:30',
    text => {
      expect(parseClockTime(text)).toEqual({ value: '05:30' });
    },
  );

  it.each([
    ['5', '05:00'],
    ['5:30pm', '17:30'],
    ['12am', '00:00'],
    ['12 PM', '12:00'],
    ['24:00', '00:00'],
  ])('reads %j as %s', (text, value) => {
    expect(parseClockTime(text)).toEqual({ value });
  });

  it.each(['5.3', '25:00', '24:30', '12:60', '13pm', 'noon', '1 3'])(
    'refuses %j',
    text => {
      expect(parseClockTime(text)).toEqual({ fault: 'notTime' });
    },
  );

  it('reads every time of day with any separator', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 1439 }),
        fc.constantFrom(':', '.', ''),
        (minuteOfDay, separator) => {
          const time = toClockTime(minuteOfDay);
          expect(parseClockTime(time.replace(':', separator)).value).toBe(time);
        },
      ),
      SEEDED,
    );
  });
});
