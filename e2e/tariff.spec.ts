import { expect, test } from './support/fixtures';
import { fillFields, openSetting, pressButton } from './support/forms';

test.beforeEach(({ app, page }) => openSetting(app, page, 'Tariff'));

test('a supplier tariff keeps its edited price after a restart', async ({
  app,
  page,
}) => {
  await pressButton(page, /^Octopus Flux/);
  await pressButton(page, /^Choose your region/);
  await page.getByRole('radio', { name: 'East Midlands' }).click();
  await fillFields(page, { 'Cheap rate': '14,5' });
  await pressButton(page, 'Save tariff');
  await expect(page.getByText('In use')).toBeInViewport();

  await page.reload();
  await app.openTab('Settings');
  await pressButton(page, /^Tariff/);

  await expect(
    page.getByRole('img', { name: /02:00–05:00 14.5p, 05:00–16:00 25.53p/ }),
  ).toBeVisible();
});

test('a tapped bar shows its price', async ({ page }) => {
  await pressButton(page, /^EDF GoElectric/);

  await page
    .getByRole('img', { name: /Prices through the day/ })
    .tap({ position: { x: 30, y: 80 } });

  await expect(page.getByText('Import at 02:00')).toBeVisible();
  await expect(page.getByText('6.66p /kWh')).toBeVisible();
});

test('a custom tariff can be saved once its gap is filled', async ({
  page,
}) => {
  await pressButton(page, /^Custom tariff/);
  await pressButton(page, 'Add band');
  await fillFields(page, {
    Start: '2330',
    End: '5.30',
    'Import price': '2',
    'Export price': '15',
  });
  await pressButton(page, 'Import price: change sign');
  await pressButton(page, 'Done');
  await expect(
    page.getByRole('button', { name: 'Save tariff' }),
  ).toBeDisabled();

  await pressButton(page, 'Add band');
  await page
    .getByLabel('Import price', { exact: true })
    .pressSequentially('28.5');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save tariff');

  await expect(page.getByText('In use')).toBeVisible();
  await expect(
    page.getByRole('img', { name: /00:00–05:30 −2p, 05:30–23:30 28.5p/ }),
  ).toBeVisible();
});

test('a rejected API key can be corrected', async ({ page }) => {
  await pressButton(page, /^Intelligent Octopus Go/);
  await pressButton(page, /^Choose your region/);
  await page.getByRole('radio', { name: 'London' }).click();
  await fillFields(page, {
    'Account number': 'a-1234abcd',
    'API key': 'sk_wrong',
  });
  await pressButton(page, 'Check account and save');
  await expect(page.getByText(/didn’t accept that API key/)).toBeInViewport();

  await fillFields(page, { 'API key': 'sk_test_sunslot' });
  await pressButton(page, 'Check account and save');

  await expect(page.getByText('London · Account A-1234ABCD')).toBeVisible();
});
