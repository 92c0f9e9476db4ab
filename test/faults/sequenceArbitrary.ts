import fc from 'fast-check';

import { OVERRIDE_KINDS } from '@/domain/control/overrides';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/duration';

import {
  CAPTIVE_PORTAL,
  createHttpError,
  createRefusal,
} from '../support/sunsynk/replies';
import { slotsArbitrary } from '../support/sunsynk/slotFixtures';

type ValueOf<Type> = Type extends fc.Arbitrary<infer Value> ? Value : never;

/** Is `undefined` in two steps of three. */
function createRareArbitrary<Value>(arbitrary: fc.Arbitrary<Value>) {
  return fc.oneof({ arbitrary: fc.constant(undefined), weight: 2 }, arbitrary);
}

const toggleArbitrary = fc.record({
  type: fc.constant('toggle'),
  kind: fc.constantFrom(...OVERRIDE_KINDS),
  /** Asks for the state that the app already shows, instead of its opposite. */
  isRepeat: fc.constantFrom(false, false, false, true),
});

const saveArbitrary = fc.record({
  type: fc.constant('save'),
  slots: slotsArbitrary,
});

const automationArbitrary = fc.record({
  type: fc.constantFrom('check', 'startAutomation', 'restoreSchedule'),
});

function createActionArbitrary(hasAutomation: boolean) {
  return fc.oneof(
    { arbitrary: toggleArbitrary, weight: 4 },
    { arbitrary: saveArbitrary, weight: 2 },
    { arbitrary: fc.record({ type: fc.constant('check') }), weight: 1 },
    { arbitrary: automationArbitrary, weight: hasAutomation ? 4 : 0 },
  );
}

const requestFaultArbitrary = fc.record({
  /** The index of the first failing request of the step. */
  firstIndex: fc.nat(5),
  requestCount: fc.constantFrom(1, 3, Infinity),
  fault: fc.constantFrom(
    'hang' as const,
    'lostReply' as const,
    'disconnect' as const,
    createRefusal(401, 'Unauthorized'),
    createHttpError(502),
    createHttpError(429),
    CAPTIVE_PORTAL,
  ),
});

const conditionArbitraries = {
  writeBehavior: fc.record({
    outcome: fc.constantFrom(
      'applied',
      'applied',
      'applied',
      'lost',
      'refused',
    ),
    delayMs: fc.constantFrom(0, 0, 40 * SECOND_MS, 3 * MINUTE_MS, 2 * HOUR_MS),
  }),
  requestFault: createRareArbitrary(requestFaultArbitrary),
  isTokenExpired: createRareArbitrary(fc.boolean()),
  /** The process ends after this many steps of I/O, or after the action. */
  restartAfter: createRareArbitrary(fc.nat(40)),
  pauseMs: fc.constantFrom(0, 0, 0, MINUTE_MS, 15 * MINUTE_MS, 2 * DAY_MS),
};

const settingsArbitrary = fc.record({
  sellFlagStyle: fc.constantFrom('En', 'on', 'none'),
  hasMixedTypes: fc.boolean(),
  changes: fc.constantFrom({}, {}, { sysWorkMode: '1' }, { sysWorkMode: '0' }),
});

export function createSequenceArbitrary(hasAutomation: boolean) {
  const step = fc.record({
    action: createActionArbitrary(hasAutomation),
    ...conditionArbitraries,
  });
  return fc.record({
    settings: settingsArbitrary,
    hasAutomation: fc.constant(hasAutomation),
    steps: fc.array(step, { minLength: 2, maxLength: 6 }),
  });
}

export type Sequence = ValueOf<ReturnType<typeof createSequenceArbitrary>>;
export type Step = Sequence['steps'][number];
