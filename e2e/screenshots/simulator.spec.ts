import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('the test login', async ({ app, page }) => {
  await app.open({ isLinked: false });
  await expect(
    page.getByRole('button', { name: 'Use test login' }),
  ).toBeVisible();
  await captureScreen(page, 'simulator-test-login', { showsDevOverlay: true });
});

test('the simulator panel', async ({ app, page }) => {
  await app.open();
  await page.getByRole('button', { name: 'Open simulator' }).click();
  for (const name of ['Home', 'Cloud', 'Pro', 'Checks']) {
    await page.getByRole('radio', { name, exact: true }).click();
    await captureScreen(page, `simulator-${name.toLowerCase()}`, {
      isTall: true,
    });
  }
});

test('a notification banner', async ({ app, page }) => {
  await app.open({ tab: 'Schedule' });
  await app.run(async ({ fakes }) => {
    fakes.notifier.setState({ permission: 'granted' });
    // Each banner lasts 6 s, so a queue of them outlasts every capture.
    for (let count = 0; count < 20; count += 1) {
      await fakes.notifier.notify({
        id: 'lowBattery',
        channel: 'battery',
        title: 'Low battery at Maple Cottage',
        body: 'The battery is at 18%.',
        target: { screen: 'Alerts' },
      });
    }
  });
  await expect(page.getByText('Read from the inverter')).toBeVisible();
  await expect(page.getByTestId('notification-banner')).toBeVisible();
  await captureScreen(page, 'simulator-notification', {
    showsDevOverlay: true,
  });
});
