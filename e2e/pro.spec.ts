import { expect, test } from './support/fixtures';

test('an owner upgrades from the ad, and Pro later expires', async ({
  app,
  page,
}) => {
  const ad = page.getByRole('button', { name: 'Get Pro' });
  await app.open();

  await test.step('the ad opens the sheet, and a purchase removes the ad', async () => {
    await ad.click();
    await page.getByRole('button', { name: 'Upgrade to Pro' }).click();
    await expect(page.getByText('Welcome to Pro')).toBeVisible();
    await expect(ad).toBeHidden();
  });

  await test.step('the owner continues to the unlocked feature', async () => {
    await page.getByRole('button', { name: 'Continue to Automation' }).click();
    await expect(
      page.getByRole('tab', { name: 'Automation', selected: true }),
    ).toBeVisible();
    await expect(page.getByText('Unlock with Pro')).toBeHidden();
  });

  await test.step('Pro survives a restart', async () => {
    await page.reload();
    await app.openTab('Settings');
    await expect(page.getByText('Renews on 17 July 2026')).toBeVisible();
  });

  await test.step('the simulator expires Pro', async () => {
    await page.getByRole('button', { name: 'Open simulator' }).click();
    await page.getByRole('radio', { name: 'Pro', exact: true }).click();
    await page.getByRole('switch', { name: 'Pro subscription' }).click();
    await page.getByRole('button', { name: 'Close', exact: true }).click();
    await expect(page.getByText('Free plan')).toBeVisible();
  });

  await test.step('the ad and the lock return', async () => {
    await app.openTab('Dashboard');
    await expect(ad).toBeVisible();
    await app.openTab('Automation');
    await expect(
      page.getByRole('dialog', { name: 'Sunslot Pro' }),
    ).toBeVisible();
  });
});
