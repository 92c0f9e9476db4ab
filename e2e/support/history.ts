import type { Locator, Page } from '@playwright/test';

import type { TestHandle } from '@dev/startup/testHandle';

import { expect } from './fixtures';

/** Runs in the page. */
export async function storeFluxTariff({
  services,
  operations,
}: TestHandle): Promise<void> {
  const supplierCode = 'octopus-flux';
  await operations
    .createPlantRepository('tariff')
    .set(services.database, 'maple-cottage', {
      id: 'flux',
      kind: 'supplier',
      supplierCode,
      bands: services.tariffFeed.getBands(supplierCode),
    });
}

export function getChart(page: Page, name = 'Solar and home'): Locator {
  return page.getByRole('slider', { name });
}

export async function selectPeriodKind(
  page: Page,
  name: string,
): Promise<void> {
  await page.getByRole('radio', { name }).click();
}

/** Starts from the Statistics tab. */
export async function openReports(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Monthly reports' }).click();
}

/** Starts from the list of reports. */
export async function openReport(page: Page, month: string): Promise<void> {
  await page.getByRole('button', { name: month }).click();
  await expect(page.getByRole('heading', { name: month })).toBeVisible();
}

/** Returns the tab in which the preview shows the document. */
export async function exportDocument(page: Page): Promise<Page> {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Export PDF' }).click();
  const documentPage = await popup;
  await documentPage.waitForLoadState();
  return documentPage;
}
