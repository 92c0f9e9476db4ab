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
