import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { pressButton } from '../support/forms';

const PLANT_NAME = 'The Old Rectory and Stable Block, Llanfairfechan';

test.beforeEach(({ app }) =>
  app.open({
    isPro: true,
    input: PLANT_NAME,
    prepare: async ({ services, fakes, operations }, name) => {
      fakes.cloud.updatePlant('maple-cottage', { name });
      await operations.refreshPlants(services);
    },
  }),
);

for (const tab of ['Schedule', 'Statistics', 'Settings']) {
  test(`long plant name: ${tab}`, async ({ app, page }) => {
    await app.openTab(tab);
    await expect(page.getByRole('heading', { name: tab })).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await captureScreen(page, `long-name-${tab.toLowerCase()}`);
  });
}

test('long plant name: plant picker', async ({ page }) => {
  await pressButton(page, /^The Old Rectory/);
  await expect(page.getByText('Showing now')).toBeVisible();
  await captureScreen(page, 'long-name-plants');
});
