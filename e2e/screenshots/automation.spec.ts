import type { Page } from '@playwright/test';

import type { Rule } from '@/types/rule';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  openAutomation,
  prepareAutomation,
  runCheck,
} from '../support/openAutomation';

const SUPPLIER_OPTIONS = {
  supplierCode: 'octopus-intelligent-go',
  hasSupplierAccount: true,
  isEnabled: true,
};

function createRule(order: number, changes: Partial<Rule>): Rule {
  return {
    id: `rule-${order}`,
    order,
    days: [1, 2, 3, 4, 5, 6, 7],
    start: '13:00',
    end: '15:00',
    action: 'blockDischarge',
    enabled: true,
    ...changes,
  };
}

async function capture(
  page: Page,
  name: string,
  text: string | RegExp,
  isTall = false,
) {
  await expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
  await captureScreen(page, `automation-${name}`, { isTall });
}

test('no tariff', async ({ app, page }) => {
  await openAutomation(app, { supplierCode: null });
  await capture(page, 'no-tariff', 'Charge when power is cheap');
  await page.getByRole('button', { name: /^Activity/ }).click();
  await capture(page, 'activity-empty', 'Nothing sent yet');
});

test('planning', async ({ app, page }) => {
  await prepareAutomation(app);
  await app.run(({ fakes }) =>
    fakes.cloud.setState({ connectionFault: 'hang' }),
  );
  await app.openTab('Automation');
  await capture(page, 'planning', 'Planning…');
});

test('preview, turning on and turning off', async ({ app, page }) => {
  const masterSwitch = page.getByRole('switch', { name: 'Automation' });
  await openAutomation(app);
  await capture(page, 'preview', 'Off · this is a preview');
  await masterSwitch.click();
  await capture(page, 'clock', 'Check your inverter’s clock');
  await page.getByRole('button', { name: 'It’s right, turn on' }).click();
  await capture(page, 'applied', /plan applied/, true);
  await page.getByRole('img', { name: /Projected battery/ }).click();
  await capture(page, 'chart-selection', /Battery at/);
  await masterSwitch.click();
  await capture(page, 'turn-off', 'Turn automation off?');
});

test('editing', async ({ app, page }) => {
  await openAutomation(app, { isEnabled: true });
  await page.getByRole('button', { name: /^Charge target/ }).click();
  await capture(page, 'charge-target', /Cheap-hour charging stops/);
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: /^Add a slot/ }).click();
  await page.getByRole('button', { name: 'Add slot' }).click();
  await capture(page, 'add-slot', 'Price is needed.');
});

test('extra cheap slots', async ({ app, page }) => {
  await openAutomation(app, {
    ...SUPPLIER_OPTIONS,
    now: '2026-11-18T14:00:00Z',
  });
  await app.run(({ fakes }) =>
    fakes.tariffFeed.announceBumpSlot({
      start: Date.parse('2026-11-18T18:00:00Z'),
      end: Date.parse('2026-11-18T19:30:00Z'),
    }),
  );
  await runCheck(app);
  await capture(page, 'bump-slot', /extra cheap slot/, true);
});

test('rules and toggles', async ({ app, page }) => {
  await openAutomation(app, {
    isEnabled: true,
    plant: {
      overrides: { chargeOn: false, dischargeOn: true, exportOn: true },
    },
    rules: [
      createRule(1, { action: 'blockExport', blocksSolar: true }),
      createRule(2, { start: '07:00', end: '08:00', action: 'forceCharge' }),
      createRule(3, { start: '20:00', end: '21:00', socBelow: 40 }),
      createRule(4, { start: '10:00', end: '11:00' }),
    ],
  });
  await capture(page, 'rules', /Didn’t fit/, true);
});

test('paused', async ({ app, page }) => {
  await openAutomation(app, { isEnabled: true });
  await app.run(({ fakes }) => {
    const { id, slots } = fakes.cloud.getPlant('maple-cottage');
    fakes.cloud.updatePlant(id, {
      slots: slots.map(slot => ({ ...slot, targetSoc: 55 })),
    });
    fakes.notifier.setState({ permission: 'denied' });
  });
  await runCheck(app);
  await capture(page, 'paused', 'Resume automation');
});

test('failed, and the activity log', async ({ app, page }) => {
  await openAutomation(app, { isEnabled: true });
  await app.run(async ({ services, fakes, operations }) => {
    const change = { kind: 'export', isOn: false } as const;
    await operations.setOverride(services, 'maple-cottage', change);
    await operations.runPeriodicCheck(services);
    fakes.clock.advance(3_600_000);
    fakes.cloud.setState({ writeFault: 'refused' });
  });
  await page.getByRole('switch', { name: /^Solar-aware/ }).click();
  await capture(page, 'failed', 'Inverter did not accept change', true);
  await page.getByRole('button', { name: /^Activity/ }).click();
  await expect(page.getByText(/isn’t on your inverter yet/)).toBeHidden();
  await capture(page, 'activity', 'Refused');
  await page.getByRole('button', { name: /Automation started/ }).click();
  await capture(page, 'activity-table', /Sell down to/);
});

test('failed sources', async ({ app, page }) => {
  await openAutomation(app, SUPPLIER_OPTIONS);
  await app.run(({ fakes }) => {
    fakes.forecastSource.setState({ isFailing: true });
    fakes.tariffFeed.setState({ fault: 'rejected' });
  });
  await runCheck(app);
  await capture(page, 'sources-failed', /is kept/);
});

test('offline', async ({ app, page }) => {
  await openAutomation(app, { isEnabled: true });
  await app.run(({ fakes }) => fakes.network.setOnline(false));
  await captureScreen(page, 'automation-offline');
});

test('view-only', async ({ app, page }) => {
  await prepareAutomation(app);
  await app.run(({ fakes }) => fakes.cloud.setState({ access: 'viewOnly' }));
  await runCheck(app);
  await app.openTab('Automation');
  await capture(page, 'view-only', 'Off · this is a preview');
});

test('preconditions', async ({ app, page }) => {
  await openAutomation(app, {
    isEnabled: true,
    plant: {
      mode: {
        workMode: 'sellingFirst',
        isTimerOn: false,
        isGridChargeEnabled: false,
        isBatterySocControlled: false,
      },
    },
  });
  await capture(page, 'preconditions', 'Work Mode is Selling First');
});

test('independent inverters', async ({ app, page }) => {
  await openAutomation(app, { plant: { topology: 'independent' } });
  await capture(page, 'independent', 'Not available for this plant');
});

test('missing details', async ({ app, page }) => {
  await openAutomation(app, { plant: { reportedDetails: {} } });
  await capture(page, 'details-missing', 'Tell Sunslot about your battery');
});

test('unsupported inverter', async ({ app, page }) => {
  await prepareAutomation(app);
  await app.run(({ fakes }) => fakes.cloud.setState({ access: 'unsupported' }));
  await runCheck(app);
  await app.openTab('Automation');
  await capture(page, 'unsupported', 'This inverter can’t be automated');
});

test('no reading', async ({ app, page }) => {
  const inverter = { serial: '2304100001', name: 'Garage', batteryKwh: 10 };
  await openAutomation(app, {
    plant: { inverters: [{ ...inverter, isSilent: true }] },
  });
  await capture(page, 'no-reading', 'Waiting for your inverter');
});

test('competing controller', async ({ app, page }) => {
  await openAutomation(app, {
    isEnabled: true,
    plant: { hasCompetingController: true },
  });
  await capture(page, 'competing-controller', /own tariff feature is on/);
});

test('old plan', async ({ app, page }) => {
  await openAutomation(app, { isEnabled: true });
  await expect(page.getByText(/plan applied/)).toBeVisible();
  await app.run(({ fakes }) => {
    fakes.network.setOnline(false);
    fakes.clock.advance(2 * 86_400_000);
  });
  // `useNow` reads the clock every 15 s, which is `expect`'s timeout.
  await page.getByText('The last plan').waitFor();
  await capture(page, 'old-plan', 'The last plan', true);
});
