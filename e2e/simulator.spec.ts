import { expect, test } from './support/fixtures';

test('the test login links an untouched dev entry in one tap', async ({
  page,
}) => {
  await page.goto('/');

  await page.getByRole('button', { name: 'Use test login' }).click();

  await expect(page.getByText('Orchard Farm')).toBeVisible();
});

test('a fault set in the panel survives a reload', async ({ app, page }) => {
  await app.open();
  await page.getByRole('button', { name: 'Open simulator' }).click();
  await page.getByRole('radio', { name: 'Cloud', exact: true }).click();
  await page.getByRole('radio', { name: 'View only' }).click();
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(page.getByText('This account can only view')).toBeVisible();

  await page.reload();

  expect(await app.run(({ fakes }) => fakes.cloud.getState().access)).toBe(
    'viewOnly',
  );
});

test('a second tab says why it waits, and starts when the first closes', async ({
  app,
  page,
  context,
}) => {
  await app.open({ tab: 'Schedule' });
  const secondPage = await context.newPage();

  await secondPage.goto('/');
  await expect(
    secondPage.getByText('Sunslot is open in another tab'),
  ).toBeVisible();
  await page.close();

  await expect(secondPage.getByRole('tab', { name: 'Schedule' })).toBeVisible();
});
