import type { Page } from '@playwright/test';

import type { NotificationPermission } from '@/types/notification';

import { captureScreen } from '../support/captureScreen';
import type { AppDriver } from '../support/fixtures';
import { expect, test } from '../support/fixtures';

/** Opens the dashboard after a check that raised no alert. */
function openApp(app: AppDriver, permission: NotificationPermission) {
  return app.open({
    isPro: true,
    input: permission,
    prepare: ({ services, fakes, operations }, permission) => {
      fakes.notifier.setState({ permission });
      fakes.cloud.updatePlant('harbour-view', { status: 'online' });
      return operations.runPeriodicCheck(services);
    },
  });
}

async function openAlerts(page: Page) {
  await page.getByRole('button', { name: /^Alerts/ }).click();
  await expect(page.getByText('Send a test alert')).toBeVisible();
}

test('no alerts, and offline', async ({ app, page }) => {
  await openApp(app, 'granted');
  await openAlerts(page);
  await captureScreen(page, 'alerts-empty');
  await app.run(({ fakes }) => fakes.network.setOnline(false));
  await expect(page.getByText('New alerts need a connection')).toBeVisible();
  await captureScreen(page, 'alerts-offline');
});

for (const permission of ['undetermined', 'denied'] as const) {
  test(`the permission is ${permission}`, async ({ app, page }) => {
    await openApp(app, permission);
    await openAlerts(page);
    await expect(page.getByText('Notifications are off')).toBeVisible();
    await captureScreen(page, `alerts-permission-${permission}`);
  });
}

test('the threshold editors', async ({ app, page }) => {
  await openApp(app, 'granted');
  await openAlerts(page);
  await page.getByRole('button', { name: 'Below 20%' }).click();
  await captureScreen(page, 'alerts-low-battery');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'High load' }).click();
  await captureScreen(page, 'alerts-high-load');
  await page.getByRole('textbox', { name: 'Home load' }).fill('7');
  await expect(page.getByText('must be between')).toBeVisible();
  await captureScreen(page, 'alerts-invalid-threshold');
});

test('the bell, a notification and the history', async ({ app, page }) => {
  await openApp(app, 'granted');
  await app.run(async ({ services, fakes, operations }) => {
    fakes.clock.set('2026-06-16T18:20:00+01:00');
    fakes.cloud.updatePlant('maple-cottage', { reading: { loadW: 10420 } });
    fakes.cloud.updatePlant('harbour-view', { status: 'offline' });
    await operations.runPeriodicCheck(services);
  });
  await openAlerts(page);
  await page.getByRole('button', { name: 'Mark all read' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await app.run(async ({ services, fakes, operations }) => {
    fakes.clock.set('2026-06-17T14:00:00+01:00');
    fakes.cloud.updatePlant('maple-cottage', { reading: { soc: 18 } });
    fakes.cloud.updatePlant('harbour-view', { status: 'fault' });
    await operations.runPeriodicCheck(services);
  });
  await expect(page.getByTestId('notification-banner')).toBeVisible();
  await captureScreen(page, 'alerts-notification', { showsDevOverlay: true });

  await page.reload();
  await expect(page.getByLabel(/^Alerts, \d unread/)).toBeVisible();
  await captureScreen(page, 'alerts-bell');
  await openAlerts(page);
  await captureScreen(page, 'alerts-history', { isTall: true });
  await page.getByRole('button', { name: 'Clear history' }).click();
  await captureScreen(page, 'alerts-clear');
});
