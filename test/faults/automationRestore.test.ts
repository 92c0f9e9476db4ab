import { startAutomation } from '@/operations/automation/changeAutomation';
import { restoreManualSchedule } from '@/operations/automation/restoreManualSchedule';
import { runPeriodicCheck } from '@/operations/checks/runPeriodicCheck';
import { MINUTE_MS } from '@/utils/duration';

import { runWithTimers } from '../support/runWithTimers';
import type { SunsynkContext } from '../support/sunsynk/createSunsynkContext';
import { createSunsynkContext } from '../support/sunsynk/createSunsynkContext';
import { SUNSYNK_PLANT_ID } from '../support/sunsynk/plantFixtures';
import { createSettings } from '../support/sunsynk/settingsFixtures';
import { storeAutomationInputs } from './runSequence';

let context: SunsynkContext;

const restoreSchedule = () =>
  runWithTimers(restoreManualSchedule(context.services, SUNSYNK_PLANT_ID));

const runCheck = () => runWithTimers(runPeriodicCheck(context.services));

/** Waits until the queued plan is applied, and checks that it replaced the owner's table. */
async function waitForLatePlan() {
  context.server.setWriteBehavior();
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
  await runCheck();
  expect(context.server.getSettings()).not.toEqual(createSettings());
}

beforeEach(async () => {
  jest.useFakeTimers();
  context = await createSunsynkContext({
    isPro: true,
    isClockRunning: true,
    now: '2026-06-17T16:00:00+01:00',
  });
  await storeAutomationInputs(context);
  context.server.setWriteBehavior({ delayMs: 3 * MINUTE_MS });
  await runWithTimers(startAutomation(context.services, SUNSYNK_PLANT_ID));
});

afterEach(() => jest.useRealTimers());

it("keeps the owner's table when a late plan follows a lost restore", async () => {
  context.server.setWriteBehavior({ outcome: 'lost' });
  await restoreSchedule();
  await waitForLatePlan();

  await restoreSchedule();

  expect(context.server.getSettings()).toEqual(createSettings());
});

it("keeps the owner's table when the plan's retry is applied after the restore", async () => {
  await runCheck();
  context.server.setWriteBehavior();
  await restoreSchedule();
  await waitForLatePlan();

  await restoreSchedule();

  expect(context.server.getSettings()).toEqual(createSettings());
});
