import type { Page } from '@playwright/test';

import { TEST_LOGIN } from '@dev/testLogins';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

async function submitLogin(page: Page, password: string) {
  await page.getByLabel('Sunsynk Connect email').fill(TEST_LOGIN.username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Link account' }).click();
}

test('link account', async ({ app, page }) => {
  await app.open({ isLinked: false });
  await expect(page.getByText('Sunslot', { exact: true })).toBeVisible();
  await captureScreen(page, 'link');

  await page.getByRole('button', { name: 'Link account' }).click();
  await captureScreen(page, 'link-empty-fields');

  await submitLogin(page, 'wrong');
  await expect(page.getByText(/isn’t right/)).toBeVisible();
  await captureScreen(page, 'link-wrong-password');

  await app.run(({ fakes }) => fakes.network.setOnline(false));
  await captureScreen(page, 'link-offline');

  await app.run(({ fakes }) => {
    fakes.network.setOnline(true);
    fakes.cloud.setState({ connectionFault: 'hang' });
  });
  await submitLogin(page, TEST_LOGIN.password);
  await captureScreen(page, 'link-busy');
});

test('ended session', async ({ app, page }) => {
  await app.open({ prepare: ({ fakes }) => fakes.cloud.revokeSession() });
  await expect(page.getByText(/session has ended/)).toBeVisible();
  await captureScreen(page, 'link-session-ended');
});

test('first plant picker', async ({ app, page }) => {
  await app.open({ plantId: null });
  await expect(page.getByText('Maple Cottage')).toBeVisible();
  await captureScreen(page, 'plants');

  await app.run(({ fakes }) => fakes.network.setOnline(false));
  await captureScreen(page, 'plants-offline');

  await app.run(({ fakes }) => {
    fakes.cloud.setState({ plants: [] });
    fakes.network.setOnline(true);
  });
  await expect(page.getByText('No plants on this account')).toBeVisible();
  await captureScreen(page, 'plants-empty');
});

test('plant picker from the dashboard', async ({ app, page }) => {
  await app.open();
  await page.getByRole('button', { name: /Maple Cottage/ }).click();
  await expect(page.getByText('Showing now')).toBeVisible();
  await captureScreen(page, 'plants-switch');
});

test('unlink', async ({ app, page }) => {
  await app.open({ tab: 'Settings' });
  await page.getByRole('button', { name: /Unlink account/ }).click();
  await expect(page.getByText('Unlink this account?')).toBeVisible();
  await captureScreen(page, 'unlink');

  await app.run(async ({ services, fakes, operations }) => {
    for (const kind of ['charge', 'discharge'] as const) {
      const change = { kind, isOn: false };
      await operations.setOverride(services, 'maple-cottage', change);
    }
    fakes.cloud.setState({ writeFault: 'refused' });
  });
  await captureScreen(page, 'unlink-restore');

  await page.getByRole('button', { name: 'Restore and unlink' }).click();
  await expect(page.getByText(/weren’t restored/)).toBeVisible();
  await captureScreen(page, 'unlink-restore-failed');
});
