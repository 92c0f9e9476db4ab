import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('settings', async ({ app, page }) => {
  await app.open({ tab: 'Settings' });
  await captureScreen(page, 'settings', { isTall: true });
  await page.getByRole('button', { name: /Privacy/ }).click();
  await captureScreen(page, 'privacy');
});

test('plant details', async ({ app, page }) => {
  await app.open({ tab: 'Settings' });
  await page.getByRole('button', { name: /Plant details/ }).click();
  await expect(page.getByLabel('Battery capacity')).toHaveValue('10');
  await captureScreen(page, 'plant-details');

  await page.getByLabel('Battery capacity').fill('9,5');
  await page.getByLabel('Grid charge power').fill('3.600');
  await captureScreen(page, 'plant-details-invalid');

  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'unsaved-changes');
});
