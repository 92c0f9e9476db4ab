import { accountRepository } from '@/database/accountRepository';
import { controlsRepository } from '@/database/controlsRepository';
import { ruleRepository } from '@/database/ruleRepository';
import { tariffRepository } from '@/database/tariffRepository';
import { isOverrideOn } from '@/domain/control/overrides';
import { startAutomation } from '@/operations/automation/changeAutomation';
import { restoreManualSchedule } from '@/operations/automation/restoreManualSchedule';
import { runPeriodicCheck } from '@/operations/checks/runPeriodicCheck';
import { setOverride } from '@/operations/control/setOverride';
import { saveSchedule } from '@/operations/schedule/saveSchedule';
import { linkAccount } from '@/operations/session/linkAccount';
import type { OverrideKind } from '@/types/control';
import type { ScheduleSlot } from '@/types/schedule';
import { AppError } from '@/utils/AppError';
import { HOUR_MS } from '@/utils/duration';
import { TEST_LOGIN } from '@dev/testLogins';

import { runWithTimers } from '../support/runWithTimers';
import type { SunsynkContext } from '../support/sunsynk/createSunsynkContext';
import { createSunsynkContext } from '../support/sunsynk/createSunsynkContext';
import { SUNSYNK_PLANT_ID } from '../support/sunsynk/plantFixtures';
import { createOwnerSlots } from '../support/sunsynk/slotFixtures';
import type { Sequence, Step } from './sequenceArbitrary';

export interface SequenceRun {
  sequence: Sequence;
  context: SunsynkContext;
  /** The owner's last certain table, and each that they sent after it. */
  ownerTables: ScheduleSlot[][];
  errors: AppError[];
}

/** A night rate, and a rule that blocks solar export as the sequence starts. */
export async function storeAutomationInputs({ services }: SunsynkContext) {
  const { database } = services;
  const prices = { exportP: 15, timeBasis: 'local' } as const;
  await tariffRepository.set(database, SUNSYNK_PLANT_ID, {
    id: 'tariff',
    kind: 'custom',
    bands: [
      { start: '00:30', end: '05:30', importP: 7, ...prices },
      { start: '05:30', end: '00:30', importP: 28, ...prices },
    ],
  });
  await ruleRepository.set(database, SUNSYNK_PLANT_ID, [
    {
      id: 'rule',
      order: 0,
      days: [1, 2, 3, 4, 5, 6, 7],
      start: '13:00',
      end: '14:15',
      action: 'blockExport',
      blocksSolar: true,
      enabled: true,
    },
  ]);
}

function toSupportedSlots(sequence: Sequence, slots: ScheduleSlot[]) {
  const supportsSell = sequence.settings.sellFlagStyle !== 'none';
  return slots.map(slot => ({ ...slot, sell: supportsSell && slot.sell }));
}

async function saveTable(run: SequenceRun, slots: ScheduleSlot[]) {
  const { services, server } = run.context;
  run.ownerTables.push(slots);
  await saveSchedule(services, SUNSYNK_PLANT_ID, { slots });
  // A queued write can still bring back an earlier table, and so can a restore.
  if (!server.hasQueuedWrites() && !run.sequence.hasAutomation) {
    run.ownerTables = [slots];
  }
}

async function tapToggle(
  { context }: SequenceRun,
  kind: OverrideKind,
  isRepeat: boolean,
) {
  const { services } = context;
  const controls = await controlsRepository.get(
    services.database,
    SUNSYNK_PLANT_ID,
  );
  const isShownOn = !controls || isOverrideOn(controls.state.overrides, kind);
  await setOverride(services, SUNSYNK_PLANT_ID, {
    kind,
    isOn: isRepeat ? isShownOn : !isShownOn,
  });
}

function runAction(run: SequenceRun, action: Step['action']) {
  const { services } = run.context;
  switch (action.type) {
    case 'toggle':
      return tapToggle(run, action.kind, action.isRepeat);
    case 'save':
      return saveTable(run, toSupportedSlots(run.sequence, action.slots));
    case 'check':
      return runPeriodicCheck(services);
    case 'startAutomation':
      return startAutomation(services, SUNSYNK_PLANT_ID);
    case 'restoreSchedule':
      return restoreManualSchedule(services, SUNSYNK_PLANT_ID);
  }
}

function injectFaults({ server }: SunsynkContext, step: Step) {
  const { requestFault, writeBehavior, isTokenExpired } = step;
  server.setWriteBehavior(writeBehavior);
  if (isTokenExpired) {
    server.expireAccessToken();
  }
  if (requestFault) {
    let index = -1;
    const { firstIndex, requestCount, fault } = requestFault;
    server.setFault(() => {
      index += 1;
      const isFailing =
        index >= firstIndex && index < firstIndex + requestCount;
      return isFailing ? fault : undefined;
    });
  }
}

/** An `AppError` is an outcome that a screen shows. Any other fails the test. */
async function collectError(run: SequenceRun, task: Promise<void>) {
  try {
    await task;
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
    run.errors.push(error);
  }
}

async function linkIfSessionEnded(run: SequenceRun) {
  const { services } = run.context;
  const account = await accountRepository.get(services.database);
  if (account?.isSessionExpired) {
    await collectError(run, linkAccount(services, TEST_LOGIN));
  }
  return account?.isSessionExpired;
}

async function recover(run: SequenceRun, pauseMs: number) {
  const { server } = run.context;
  server.setFault();
  server.setWriteBehavior();
  await jest.advanceTimersByTimeAsync(pauseMs);
  await linkIfSessionEnded(run);
}

async function runStep(run: SequenceRun, step: Step) {
  const { context } = run;
  injectFaults(context, step);
  await runWithTimers(
    Promise.race([
      context.endProcessAfter(step.restartAfter ?? Infinity),
      collectError(run, runAction(run, step.action)),
    ]),
  );
  if (step.restartAfter !== undefined) {
    await context.restart();
  }
  await recover(run, step.pauseMs);
}

/** Ends with a healthy cloud, every write applied or lost, and a fresh check. */
export async function runSequence(sequence: Sequence): Promise<SequenceRun> {
  const { settings, hasAutomation } = sequence;
  const context = await createSunsynkContext({
    settings,
    isPro: hasAutomation,
    isClockRunning: true,
  });
  const ownerTables = [toSupportedSlots(sequence, createOwnerSlots())];
  const run = { sequence, context, ownerTables, errors: [] };

  const [firstStep] = sequence.steps;
  if (hasAutomation && firstStep) {
    await storeAutomationInputs(context);
    await runStep(run, { ...firstStep, action: { type: 'startAutomation' } });
  }
  for (const step of sequence.steps) {
    await runStep(run, step);
  }

  await recover(run, 3 * HOUR_MS);
  await runWithTimers(runPeriodicCheck(context.services));
  // That check may be the first call to find that the session has ended.
  if (await linkIfSessionEnded(run)) {
    await runWithTimers(runPeriodicCheck(context.services));
  }
  return run;
}
