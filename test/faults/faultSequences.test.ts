import fc from 'fast-check';

import {
  expectAppToShowInverter,
  expectNoSecrets,
  expectOtherSettingsUnchanged,
  expectOwnerValuesToRestore,
} from './invariants';
import { runSequence } from './runSequence';
import { createSequenceArbitrary } from './sequenceArbitrary';

const TEST_TIMEOUT_MS = 300_000;
const LOG_METHODS = ['debug', 'error', 'info', 'log', 'warn'] as const;

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it.each([
  { sequenceCount: 420, hasAutomation: false },
  { sequenceCount: 80, hasAutomation: true },
])(
  'keeps the invariants through $sequenceCount sequences (automation: $hasAutomation)',
  async ({ sequenceCount, hasAutomation }) => {
    const logSpies = LOG_METHODS.map(method => jest.spyOn(console, method));

    await fc.assert(
      fc.asyncProperty(
        createSequenceArbitrary(hasAutomation),
        async sequence => {
          const run = await runSequence(sequence);

          await expectAppToShowInverter(run);
          await expectOwnerValuesToRestore(run);
          expectOtherSettingsUnchanged(run);
          await expectNoSecrets(
            run,
            logSpies.map(spy => spy.mock.calls),
          );
        },
      ),
      { seed: 1, numRuns: sequenceCount },
    );
  },
  TEST_TIMEOUT_MS,
);
