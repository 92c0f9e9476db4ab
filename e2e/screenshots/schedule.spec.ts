import type { FakeCloudState } from '@dev/fakes/cloud/cloudState';
import type { FakePlant } from '@dev/fakes/cloud/plants';
import { createFakePlant, PLANT_IDS } from '@dev/fakes/cloud/plants';

import { captureScreen } from '../support/captureScreen';
import type { AppDriver } from '../support/fixtures';
import { expect, test } from '../support/fixtures';
import { dragHandleTo, getSlotRow, pressSave } from '../support/schedule';

interface Setup {
  plantId?: string;
  plant?: Partial<FakePlant>;
  cloud?: Partial<FakeCloudState>;
}

const { slots, mode } = createFakePlant();

function withStarts(starts: string[]) {
  return slots.map((slot, position) => ({ ...slot, start: starts[position]! }));
}

function openSchedule(
  app: AppDriver,
  { plantId = PLANT_IDS.single, plant = {}, cloud = {} }: Setup = {},
) {
  return app.open({
    tab: 'Schedule',
    plantId,
    input: { plantId, plant, cloud },
    prepare: ({ fakes }, input) => {
      fakes.cloud.updatePlant(input.plantId, input.plant);
      fakes.cloud.setState(input.cloud);
    },
  });
}

const STATES: Record<string, Setup & { text: string }> = {
  saved: { text: 'Read from the inverter' },
  parallel: { plantId: PLANT_IDS.parallel, text: 'Power is per inverter' },
  'late-first-slot': {
    plant: {
      slots: withStarts(['02:00', '05:00', '05:05', '05:10', '16:00', '23:30']),
    },
    text: '23:30 – 02:00',
  },
  'out-of-order': {
    plant: {
      slots: withStarts(['10:00', '13:00', '17:00', '21:00', '02:00', '07:00']),
    },
    text: 'Sort the slots',
  },
  blank: {
    plant: {
      slots: slots.map(slot => ({ ...slot, start: '00:00', targetSoc: 0 })),
    },
    text: 'Repair the schedule',
  },
  warnings: {
    plant: {
      hasCompetingController: true,
      mode: { ...mode, workMode: 'sellingFirst' },
      overrides: { chargeOn: true, dischargeOn: false, exportOn: true },
    },
    text: 'Selling First',
  },
  'inverter-offline': {
    plantId: PLANT_IDS.offline,
    text: 'last known schedule',
  },
  'view-only': {
    cloud: { access: 'viewOnly' },
    text: 'Read from the inverter',
  },
  unsupported: {
    cloud: { access: 'unsupported' },
    text: 'It has no time-of-use schedule',
  },
  loading: { cloud: { connectionFault: 'hang' }, text: 'Repeats every day' },
  error: {
    cloud: { connectionFault: 'serverError' },
    text: 'That didn’t load',
  },
};

for (const [name, { text, ...setup }] of Object.entries(STATES)) {
  test(`schedule: ${name}`, async ({ app, page }) => {
    await openSchedule(app, setup);
    await expect(page.getByText(text).first()).toBeVisible();
    await captureScreen(page, `schedule-${name}`);
  });
}

test('schedule: editing, offline and outdated', async ({ app, page }) => {
  await openSchedule(app);
  await dragHandleTo(page, 3, '06:00');
  await captureScreen(page, 'schedule-edited');

  await app.run(
    async ({ services, fakes, operations }, slots) => {
      fakes.cloud.updatePlant('maple-cottage', { slots });
      await operations.refreshControls(services, 'maple-cottage');
      fakes.network.setOnline(false);
    },
    withStarts(['00:00', '01:00', '05:00', '12:00', '16:00', '19:00']),
  );
  await expect(page.getByText('schedule has changed')).toBeVisible();
  await captureScreen(page, 'schedule-offline-outdated');
});

test('schedule: slot sheet and validation', async ({ app, page }) => {
  await openSchedule(app);
  await getSlotRow(page, 2).click();
  await captureScreen(page, 'schedule-slot');

  await page.getByRole('textbox', { name: 'Battery level' }).fill('3');
  await captureScreen(page, 'schedule-slot-invalid');

  await page.getByRole('button', { name: 'Done' }).click();
  await captureScreen(page, 'schedule-invalid');
});

test('schedule: saving', async ({ app, page }) => {
  await openSchedule(app, {
    cloud: { writeFault: 'lost', confirmationTimeoutMs: 900_000 },
  });
  await dragHandleTo(page, 3, '06:00');
  await pressSave(page);
  await captureScreen(page, 'schedule-saving');
});

test('schedule: not accepted', async ({ app, page }) => {
  await openSchedule(app, { cloud: { writeFault: 'halfHoursOnly' } });
  await dragHandleTo(page, 6, '19:45');
  await pressSave(page);
  await expect(page.getByText('try :00 or :30')).toBeVisible();
  await captureScreen(page, 'schedule-not-accepted');
});

test('schedule: timer off', async ({ app, page }) => {
  await openSchedule(app, { plant: { mode: { ...mode, isTimerOn: false } } });
  const action = page.getByRole('button', { name: 'Turn the timer on' });
  await expect(action).toBeVisible();
  await captureScreen(page, 'schedule-timer-off');

  await action.click();
  await captureScreen(page, 'schedule-timer-question');
});
