import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

test('the ad', async ({ app, page }) => {
  await app.open();
  await expect(page.getByText('Get Pro')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, 'pro-ad');
});

test('the sheet and the locked tab', async ({ app, page }) => {
  await app.open({ tab: 'Automation' });
  await expect(page.getByText('Also in Pro')).toBeVisible();
  await captureScreen(page, 'pro-sheet-automation');
  await clickButton(page, 'Close');
  await captureScreen(page, 'pro-locked-automation');
});

for (const feature of ['Tariff', 'Rules', 'Alerts', 'Reports']) {
  test(`the sheet and the locked screen of ${feature}`, async ({
    app,
    page,
  }) => {
    await app.open({ tab: 'Settings' });
    await page.getByRole('button', { name: feature }).click();
    await expect(page.getByText('Also in Pro')).toBeVisible();
    await captureScreen(page, `pro-sheet-${feature.toLowerCase()}`);
    await clickButton(page, 'Close');
    await captureScreen(page, `pro-locked-${feature.toLowerCase()}`);
  });
}

for (const [state, outcome, text] of [
  ['purchasing', 'hang', 'Waiting for the store'],
  ['success', 'succeed', 'Welcome to Pro'],
  ['cancelled', 'cancel', 'Purchase cancelled'],
  ['failed', 'fail', 'didn’t go through'],
  ['unavailable', 'unavailable', 'aren’t available'],
] as const) {
  test(`the sheet in the state ${state}`, async ({ app, page }) => {
    await app.open({
      tab: 'Automation',
      input: outcome,
      prepare: ({ fakes }, outcome) => fakes.billing.setState({ outcome }),
    });
    await clickButton(page, 'Upgrade to Pro');
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, `pro-sheet-${state}`);
  });
}

test('nothing to restore, and offline', async ({ app, page }) => {
  await app.open({ tab: 'Automation' });
  await clickButton(page, 'Restore purchase');
  await expect(page.getByText('Nothing to restore')).toBeVisible();
  await captureScreen(page, 'pro-sheet-nothing-to-restore');
  await app.run(({ fakes }) => fakes.network.setOnline(false));
  await expect(page.getByText('Purchases need a connection')).toBeVisible();
  await captureScreen(page, 'pro-sheet-offline');
});

for (const [state, isPro, now, text] of [
  ['free', false, '2026-06-17T14:00Z', 'Free plan'],
  ['active', true, '2026-06-17T14:00Z', 'Renews on'],
  ['grace', true, '2026-07-19T14:00Z', 'Pro stays on until'],
] as const) {
  test(`Settings in the state ${state}`, async ({ app, page }) => {
    await app.open({
      isPro,
      tab: 'Settings',
      input: now,
      prepare: ({ fakes }, now) => {
        fakes.billing.setState({ isRefreshFailing: true });
        fakes.clock.set(now);
      },
    });
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, `pro-settings-${state}`);
  });
}
