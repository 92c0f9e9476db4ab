import { expect, test } from './support/fixtures';
import {
  exportDocument,
  openReport,
  openReports,
  storeFluxTariff,
} from './support/history';

test.beforeEach(async ({ app, page }) => {
  await app.open({ tab: 'Statistics', isPro: true, prepare: storeFluxTariff });
  await openReports(page);
});

test('exports a document with the saving that the screen shows', async ({
  page,
}) => {
  await openReport(page, 'May 2026');
  const saving = await page
    .getByText('Estimated saving')
    .locator('+ *')
    .innerText();

  const documentPage = await exportDocument(page);

  await expect(documentPage).toHaveTitle('Maple Cottage · May 2026');
  await expect(documentPage.locator('.saving')).toHaveText(saving);
});

test('fits an incomplete 31-day month with costs on two A4 pages', async ({
  app,
  page,
}) => {
  await expect(page.getByText('Show earlier months')).toBeVisible();
  await app.run(({ fakes }) =>
    fakes.cloud.setState({ missingDates: ['2025-05-20'] }),
  );
  await page.getByText('Show earlier months').click();
  await openReport(page, 'May 2025');

  const documentPage = await exportDocument(page);
  const pdf = await documentPage.pdf({ preferCSSPageSize: true });

  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(2);
});
