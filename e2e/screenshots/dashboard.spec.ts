import type { Page } from '@playwright/test';

import type { FakeCloudState } from '@dev/fakes/cloud/cloudState';
import type { FakePlant } from '@dev/fakes/cloud/plants';
import { PLANT_IDS } from '@dev/fakes/cloud/plants';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { createRules } from '../support/forms';
import { prepareAutomation } from '../support/openAutomation';

interface DashboardState {
  name: string;
  /** Text that shows once the state is reached. */
  expectedText: string | RegExp;
  plantId?: string;
  now?: string;
  isPro?: boolean;
  cloud?: Partial<FakeCloudState>;
  plant?: Partial<FakePlant>;
}

const STATES: DashboardState[] = [
  { name: 'dashboard', expectedText: /Next at/ },
  {
    name: 'dashboard-pro-night',
    expectedText: /80% by/,
    isPro: true,
    now: '2026-06-17T02:00:00+01:00',
    plant: {
      reading: { soc: 46, pvW: 0, batteryW: 2500, gridW: 2720, loadW: 220 },
    },
  },
  {
    name: 'dashboard-large-values',
    expectedText: '18,420',
    plant: {
      name: 'The Old Rectory and Stable Block, Llanfairfechan',
      reading: {
        pvW: 18_420,
        batteryW: -10_250,
        gridW: -15_880,
        loadW: 12_790,
      },
    },
  },
  {
    name: 'dashboard-loading',
    expectedText: 'Connecting…',
    cloud: { connectionFault: 'hang' },
  },
  {
    name: 'dashboard-error',
    expectedText: 'Couldn’t refresh',
    cloud: { connectionFault: 'serverError' },
  },
  {
    name: 'dashboard-stale',
    expectedText: /Last updated/,
    cloud: { readingAgeMs: 1_200_000 },
  },
  {
    name: 'dashboard-view-only',
    expectedText: /can only view/,
    cloud: { access: 'viewOnly' },
  },
  {
    name: 'dashboard-unsupported',
    expectedText: /can’t be controlled/,
    cloud: { access: 'unsupported' },
  },
  {
    name: 'dashboard-plant-offline',
    expectedText: 'The inverter is offline',
    plantId: PLANT_IDS.offline,
  },
  {
    name: 'dashboard-fault',
    expectedText: /reports a fault/,
    plant: { status: 'fault' },
  },
  {
    name: 'dashboard-partial',
    expectedText: /figures are partial/,
    plant: {
      topology: 'independent',
      inverters: [
        { serial: '2304100001', name: 'Garage', batteryKwh: 10 },
        { serial: '2304100009', name: 'Loft', batteryKwh: 5, isSilent: true },
      ],
    },
  },
];

function pressToggle(page: Page, name: string) {
  return page.getByRole('switch', { name, exact: true }).click();
}

for (const { name, expectedText, cloud, plant, ...scenario } of STATES) {
  test(name, async ({ app, page }) => {
    await app.open({
      ...scenario,
      input: { cloud, plant },
      prepare: async ({ services, fakes, operations }, input) => {
        fakes.cloud.updatePlant('maple-cottage', input.plant ?? {});
        await operations.refreshPlants(services);
        fakes.cloud.setState(input.cloud ?? {});
      },
    });
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, name);
  });
}

test('toggles', async ({ app, page }) => {
  await app.open();
  await pressToggle(page, 'Discharge');
  await expect(page.getByText(/Off since/)).toBeVisible();
  await captureScreen(page, 'dashboard-toggle-off');

  await app.run(({ fakes }) => fakes.cloud.setState({ writeFault: 'refused' }));
  await pressToggle(page, 'Export');
  await expect(page.getByText(/did not accept/)).toBeVisible();
  await captureScreen(page, 'dashboard-toggle-refused');

  await app.run(({ fakes }) =>
    fakes.cloud.setState({ writeFault: 'lost', confirmationTimeoutMs: 90_000 }),
  );
  await pressToggle(page, 'Export');
  await expect(page.getByText(/did not accept/)).toBeHidden();
  await captureScreen(page, 'dashboard-toggle-waiting');
});

test('export blocked by a rule', async ({ app, page }) => {
  await prepareAutomation(app, {
    isEnabled: true,
    rules: createRules([
      { action: 'blockExport', start: '13:00', blocksSolar: true },
    ]),
  });
  await expect(page.getByText('Blocked by a rule')).toBeVisible();
  await captureScreen(page, 'dashboard-blocked-by-rule');
});

test('kilowatts', async ({ app, page }) => {
  await app.open({ tab: 'Settings' });
  await page.getByText('Kilowatts').click();
  await app.openTab('Dashboard');
  await expect(page.getByText(/^3\.\d+ kW$/)).toBeVisible();
  await captureScreen(page, 'dashboard-kilowatts');
});

test('offline', async ({ app, page }) => {
  await app.open();
  await expect(page.getByText(/Next at/)).toBeVisible();
  await app.run(({ fakes }) => fakes.network.setOnline(false));
  await captureScreen(page, 'dashboard-offline');
});

test('parallel inverters', async ({ app, page }) => {
  await app.open({ plantId: PLANT_IDS.parallel });
  await expect(page.getByText('2 inverters in parallel')).toBeVisible();
  await captureScreen(page, 'dashboard-parallel');
  await page.getByText('2 inverters in parallel').click();
  await captureScreen(page, 'dashboard-inverters');
});

test('questions before a toggle', async ({ app, page }) => {
  await app.open({
    prepare: ({ fakes }) =>
      fakes.cloud.updatePlant('maple-cottage', {
        overrides: { chargeOn: false, dischargeOn: true, exportOn: false },
        missingBaselines: ['charge', 'export'],
        mode: {
          ...fakes.cloud.getPlant('maple-cottage').mode,
          isTimerOn: false,
        },
      }),
  });
  for (const name of ['Charge', 'Discharge', 'Export']) {
    await pressToggle(page, name);
    await captureScreen(page, `dashboard-question-${name.toLowerCase()}`);
    await page.getByRole('button', { name: 'Cancel' }).click();
  }
});
