import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('licences', async ({ app, page }) => {
  await app.open({ tab: 'Settings' });
  await page.getByRole('button', { name: 'Licences' }).click();
  await captureScreen(page, 'licences');

  await page.getByRole('button', { name: /^@reduxjs\/toolkit/ }).click();
  await expect(page.getByText(/Permission is hereby granted/)).toBeVisible();
  await captureScreen(page, 'licences-text');
});
