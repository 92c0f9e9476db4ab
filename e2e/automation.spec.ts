import type { AppDriver } from './support/fixtures';
import { expect, test } from './support/fixtures';
import { openAutomation } from './support/openAutomation';

function readInverterSlots(app: AppDriver) {
  return app.run(({ fakes }) => fakes.cloud.getPlant('maple-cottage').slots);
}

test('turns automation on, then off with the owner’s schedule restored', async ({
  app,
  page,
}) => {
  const masterSwitch = page.getByRole('switch', { name: 'Automation' });
  await openAutomation(app);
  await expect(page.getByText('Off · this is a preview')).toBeVisible();
  const ownerSlots = await readInverterSlots(app);

  await masterSwitch.click();
  await page.getByRole('button', { name: 'It’s right, turn on' }).click();
  await expect(page.getByText('On · plan applied 14:00')).toBeVisible();
  expect(await readInverterSlots(app)).not.toEqual(ownerSlots);

  await masterSwitch.click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Restore my schedule' })
    .click();
  await expect(page.getByText(/Your schedule is back/)).toBeVisible();
  expect(await readInverterSlots(app)).toEqual(ownerSlots);

  await page.getByRole('button', { name: /^Activity/ }).click();
  await expect(page.getByText('14:00 · Restored by you')).toBeVisible();
});

test('adds a free slot by hand and removes it', async ({ app, page }) => {
  await openAutomation(app, { supplierCode: 'octopus-go', isEnabled: true });

  await page.getByRole('button', { name: /^Add a slot/ }).click();
  await page.getByRole('button', { name: 'Next day' }).click();
  await page.getByRole('textbox', { name: 'Start' }).fill('1200');
  await page.getByRole('textbox', { name: 'End' }).fill('13.30');
  await page.getByRole('textbox', { name: 'Price' }).fill(' 0p');
  await page.getByRole('button', { name: 'Add slot' }).click();

  await expect(
    page.getByText('12:00 – 13:30 · extra cheap slot'),
  ).toBeVisible();
  await expect
    .poll(() => readInverterSlots(app))
    .toContainEqual(
      expect.objectContaining({ start: '12:00', gridCharge: true }),
    );

  await page.getByRole('button', { name: /^Remove the slot/ }).click();
  await expect(page.getByText(/· extra cheap slot/)).toBeHidden();
});

test('shows the prices of the half hour that is tapped on the chart', async ({
  app,
  page,
}) => {
  await openAutomation(app, { supplierCode: 'octopus-go' });

  await page
    .getByRole('img', { name: /Projected battery/ })
    .click({ position: { x: 166, y: 60 } });

  await expect(page.getByText('Battery at 02:00')).toBeVisible();
  await expect(page.getByText('9.4p · 12p')).toBeVisible();
});
