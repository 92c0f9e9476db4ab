import { updateOverrideReminders } from '@/operations/alerts/updateOverrideReminders';
import { refreshControls } from '@/operations/control/refreshControls';
import { setOverride } from '@/operations/control/setOverride';
import { runInWriteQueue } from '@/operations/control/writeQueue';
import { DAY_MS, HOUR_MS } from '@/utils/duration';
import type { FakePlant } from '@dev/fakes/cloud/plants';

import { createAlertContext, listFiredTitles } from '../support/alerts';
import { PLANT_ID } from '../support/builders';
import type { TestContext } from '../support/createTestServices';

const EXPORT_OFF = { chargeOn: true, dischargeOn: true, exportOn: false };
const REMINDER = 'Export is still off at Maple Cottage';

let context: TestContext;

async function setExport(isOn: boolean) {
  await setOverride(context.services, PLANT_ID, { kind: 'export', isOn });
  await updateOverrideReminders(context.services, PLANT_ID);
}

async function readChangedPlant(changes: Partial<FakePlant>) {
  context.fakes.cloud.updatePlant(PLANT_ID, changes);
  await refreshControls(context.services, PLANT_ID);
  await updateOverrideReminders(context.services, PLANT_ID);
}

/** Advances the clock while the app does not run. */
function advanceTime(durationMs: number) {
  context.fakes.clock.advance(durationMs);
  context.fakes.notifier.deliverDue();
}

beforeEach(async () => {
  context = await createAlertContext({ isPro: false });
});

it('reminds a free owner after 24 hours, without the app running', async () => {
  await setExport(false);

  advanceTime(DAY_MS);

  expect(listFiredTitles(context)).toEqual([REMINDER]);
});

it('does not remind before 24 hours', async () => {
  await setExport(false);

  advanceTime(DAY_MS - 1);

  expect(listFiredTitles(context)).toEqual([]);
});

it('reminds only once, also after a restart', async () => {
  await setExport(false);
  advanceTime(DAY_MS);

  await updateOverrideReminders((await context.restart()).services, PLANT_ID);
  advanceTime(DAY_MS);

  expect(listFiredTitles(context)).toEqual([REMINDER]);
});

it('cancels the reminder when the toggle goes on', async () => {
  await setExport(false);
  await setExport(true);

  advanceTime(DAY_MS);

  expect(listFiredTitles(context)).toEqual([]);
});

it('counts from the latest time that the toggle went off', async () => {
  await setExport(false);
  advanceTime(20 * HOUR_MS);
  await setExport(true);
  await setExport(false);

  advanceTime(20 * HOUR_MS);

  expect(listFiredTitles(context)).toEqual([]);
});

it('reminds late when the app ended before it could schedule', async () => {
  const { services } = context;
  await setOverride(services, PLANT_ID, { kind: 'export', isOn: false });
  advanceTime(2 * DAY_MS);

  await updateOverrideReminders(services, PLANT_ID);
  advanceTime(0);

  expect(listFiredTitles(context)).toEqual([REMINDER]);
});

it('schedules a reminder for a toggle that another phone turned off', async () => {
  await readChangedPlant({
    overrides: { chargeOn: false, dischargeOn: true, exportOn: true },
    missingBaselines: ['charge'],
  });

  advanceTime(DAY_MS);

  expect(listFiredTitles(context)).toEqual([
    'Charge is still off at Maple Cottage',
  ]);
});

it('schedules one for a rule’s block, in case it is never released', async () => {
  await runInWriteQueue(context.services, PLANT_ID, (_, send) =>
    send({
      type: 'override',
      change: { kind: 'export', isOn: false },
      source: 'rule',
      reason: 'ruleWindow',
    }),
  );

  await updateOverrideReminders(context.services, PLANT_ID);

  expect(context.fakes.notifier.getState().scheduled).toHaveLength(1);
});

it('schedules none for a site that never had export', async () => {
  await readChangedPlant({
    overrides: EXPORT_OFF,
    missingBaselines: ['export'],
  });

  expect(context.fakes.notifier.getState().scheduled).toEqual([]);
});

it('schedules none for an account that cannot turn the toggle on', async () => {
  context.fakes.cloud.setState({ access: 'viewOnly' });

  await readChangedPlant({ overrides: EXPORT_OFF });

  expect(context.fakes.notifier.getState().scheduled).toEqual([]);
});
