import fc from 'fast-check';

import { createForecast } from '@/domain/forecast/createForecast';
import { ALL_DAYS } from '@/domain/rules/ruleWindow';
import { RULE_ACTIONS, validateRule } from '@/domain/rules/validateRule';
import type { PlanInput } from '@/types/plan';
import { toClockTime } from '@/utils/clockTime';
import { DAY_MS, HALF_HOUR_MS, MINUTE_MS } from '@/utils/duration';

import { createBands } from './builders';

const LOCATION = { lat: 52, lon: -1, arrayKwp: 5 };

function createIntegers(min: number, max: number) {
  return fc.integer({ min, max });
}

const priceArbitrary = createIntegers(-50, 450).map(tenths => tenths / 10);
const timeArbitrary = createIntegers(0, 287).map(step => toClockTime(step * 5));
const socConditionArbitrary = fc.option(createIntegers(1, 99), {
  nil: undefined,
  freq: 2,
});
const toggleArbitrary = fc.constantFrom(true, true, true, false);

const bandsArbitrary = fc
  .tuple(
    fc
      .constantFrom(3, 7, 48)
      .chain(maxLength =>
        fc.uniqueArray(
          fc.tuple(createIntegers(0, 47), priceArbitrary, priceArbitrary),
          { selector: ([halfHour]) => halfHour, maxLength, size: 'max' },
        ),
      ),
    fc.constantFrom('local', 'utc'),
  )
  .map(([rows, timeBasis]) =>
    createBands(
      [...rows]
        .sort(([first], [second]) => first - second)
        .map(([halfHour, ...prices]) => [
          toClockTime(halfHour * 30),
          ...prices,
        ]),
      timeBasis,
    ),
  );

const ruleArbitrary = fc
  .record({
    days: fc.oneof(
      fc.constant(ALL_DAYS),
      fc.subarray(ALL_DAYS, { minLength: 1 }),
    ),
    start: timeArbitrary,
    end: timeArbitrary,
    action: fc.constantFrom(...RULE_ACTIONS),
    socAbove: socConditionArbitrary,
    socBelow: socConditionArbitrary,
    blocksSolar: fc.boolean(),
    enabled: toggleArbitrary,
  })
  .filter(rule => validateRule(rule).length === 0);

const rulesArbitrary = fc
  .constantFrom(0, 3, 50)
  .chain(maxLength => fc.array(ruleArbitrary, { maxLength, size: 'max' }))
  .map(rules =>
    rules.map((rule, order) => ({ ...rule, id: `rule-${order}`, order })),
  );

/** Starts may be unordered or equal, and values may be out of range. */
const ownerSlotsArbitrary = fc
  .array(
    fc.record({
      start: timeArbitrary,
      targetSoc: createIntegers(0, 100),
      powerW: createIntegers(0, 8000),
      gridCharge: fc.boolean(),
      sell: fc.constant(false),
    }),
    { minLength: 6, maxLength: 6 },
  )
  .map(slots => slots.map((slot, index) => ({ ...slot, index: index + 1 })));

/** Any minute of 2027, with extra weight on the days of UK clock changes. */
const nowArbitrary = fc
  .tuple(
    fc.oneof(
      createIntegers(0, 364).map(day => Date.UTC(2027, 0, 1 + day)),
      fc.constantFrom(Date.UTC(2027, 2, 27), Date.UTC(2027, 9, 30)),
    ),
    createIntegers(0, 2 * 1440),
  )
  .map(([day, minuteCount]) => day + minuteCount * MINUTE_MS);

function createDispatchSlots(now: number) {
  return fc.array(
    fc
      .tuple(
        createIntegers(-600, 4000),
        createIntegers(1, 720),
        fc.constantFrom('bump', 'scheduled'),
        priceArbitrary,
      )
      .map(([delay, duration, source, importP]) => ({
        id: `${delay}`,
        start: now + delay * MINUTE_MS,
        end: now + (delay + duration) * MINUTE_MS,
        source,
        importP,
      })),
    { maxLength: 3 },
  );
}

function createHistories(now: number) {
  const end = now - (now % HALF_HOUR_MS);
  return fc
    .tuple(createIntegers(0, 5 * 48), createIntegers(0, 10))
    .map(([length, loadScale]) =>
      Array.from({ length }, (_, index) => ({
        start: end - (length - index) * HALF_HOUR_MS,
        loadKwh: (loadScale * (index % 7)) / 50,
        genKwh: (index % 5) / 10,
      })),
    );
}

export const planInputArbitrary: fc.Arbitrary<PlanInput> = nowArbitrary.chain(
  now =>
    fc.record({
      now: fc.constant(now),
      timeZone: fc.constantFrom(
        'Europe/London',
        'Africa/Johannesburg',
        'Australia/Adelaide',
      ),
      battery: fc.record({
        capacityKwh: createIntegers(2, 40),
        chargePowerW: createIntegers(500, 12000),
        dischargePowerW: createIntegers(3000, 16000),
        soc: createIntegers(0, 100),
      }),
      limits: fc.record({
        minSoc: createIntegers(0, 40),
        ratedPowerW: fc.constantFrom(3600, 5000, 8000),
        supportsSell: toggleArbitrary,
      }),
      settings: fc.record({
        isSolarAware: fc.boolean(),
        isSellEnabled: toggleArbitrary,
        targetSoc: createIntegers(20, 100),
      }),
      overrides: fc.record({
        chargeOn: toggleArbitrary,
        dischargeOn: toggleArbitrary,
        exportOn: toggleArbitrary,
      }),
      bands: bandsArbitrary,
      ownerSlots: ownerSlotsArbitrary,
      dispatchSlots: createDispatchSlots(now),
      rules: rulesArbitrary,
      history: createHistories(now),
      forecast: createIntegers(0, 10).map(tenths =>
        createForecast(
          LOCATION,
          { start: now, end: now + 2 * DAY_MS },
          tenths / 10,
        ),
      ),
    }),
);
