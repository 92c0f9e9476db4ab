import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

function openWidgetSettings(page: Page) {
  return page.getByRole('button', { name: /^Widget/ }).click();
}

async function captureSizes(page: Page, state: string, label: RegExp) {
  await expect(page.getByRole('img', { name: label })).toBeVisible();
  await captureScreen(page, `widget-${state}-medium`, { isTall: true });
  await page.getByRole('radio', { name: 'Small' }).click();
  await captureScreen(page, `widget-${state}-small`);
}

test('current reading', async ({ app, page }) => {
  await app.open({ tab: 'Settings' });
  await openWidgetSettings(page);

  await captureSizes(page, 'current', /Battery 78%/);
});

test('stale reading', async ({ app, page }) => {
  await app.open({
    tab: 'Settings',
    prepare: ({ fakes }) =>
      fakes.cloud.setState({ readingAgeMs: 3 * 3_600_000 }),
  });
  await openWidgetSettings(page);

  await captureSizes(page, 'stale', /Out of date/);
});

test('no reading', async ({ app, page }) => {
  await app.open({
    tab: 'Settings',
    prepare: ({ fakes }) => fakes.network.setOnline(false),
  });
  await openWidgetSettings(page);

  await captureSizes(page, 'no-reading', /No reading yet/);
});

test('long name and five-digit watts', async ({ app, page }) => {
  await app.open({
    tab: 'Settings',
    prepare: async ({ services, fakes, operations }) => {
      fakes.cloud.updatePlant('maple-cottage', {
        name: 'The Old Rectory, Llanfairpwllgwyngyll',
        reading: { soc: 100, pvW: 18_420, loadW: 12_640, batteryW: -2_000 },
      });
      await operations.refreshPlants(services);
    },
  });
  await openWidgetSettings(page);

  await captureSizes(page, 'long', /The Old Rectory.*Battery 100%/);
});

test('images for the Android widget picker', async ({ app, page }) => {
  await app.open({ tab: 'Settings' });
  await openWidgetSettings(page);

  for (const size of ['Medium', 'Small']) {
    await page.getByRole('radio', { name: size }).click();
    await page.getByRole('img', { name: /Battery 78%/ }).screenshot({
      path: `screenshots/widget-${size.toLowerCase()}.png`,
      omitBackground: true,
      // Hides all but the widget, so that its corners are transparent.
      style: `* { visibility: hidden !important }
        html, body { background: none !important }
        [role="img"], [role="img"] * { visibility: visible !important; box-shadow: none !important }
        [aria-hidden="true"] * { visibility: hidden !important }`,
    });
  }
});
