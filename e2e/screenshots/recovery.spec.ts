import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { pressButton } from '../support/forms';

test('recovery screen', async ({ app, page }) => {
  await app.open({ isPro: true, tab: 'Settings' });
  await app.run(async ({ services, operations }) => {
    // React logs the expected error, which would fail the `app` fixture.
    console.error = () => undefined;
    await operations
      .createPlantRepository('rules')
      .set(services.database, 'maple-cottage', [null]);
  });
  await pressButton(page, /^Rules/);
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'recovery');

  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
