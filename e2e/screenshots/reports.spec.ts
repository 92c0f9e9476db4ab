import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  exportDocument,
  openReport,
  openReports,
  storeFluxTariff,
} from '../support/history';

const PRO_OWNER = { tab: 'Statistics', isPro: true };

test('the list, a report and its PDF', async ({ app, page }) => {
  await app.open({ ...PRO_OWNER, prepare: storeFluxTariff });
  await openReports(page);
  await expect(page.getByText('Show earlier months')).toBeVisible();
  await captureScreen(page, 'reports-list', { isTall: true });

  await openReport(page, 'May 2026');
  await expect(page.getByText('Estimated saving')).toBeVisible();
  await captureScreen(page, 'reports-month', { isTall: true });

  const documentPage = await exportDocument(page);
  await documentPage.pdf({
    path: 'screenshots/report.pdf',
    preferCSSPageSize: true,
  });
});

test('an incomplete month while its costs load', async ({ app, page }) => {
  await app.open({ ...PRO_OWNER, prepare: storeFluxTariff });
  await openReports(page);
  await expect(page.getByText('Show earlier months')).toBeVisible();
  await app.run(({ fakes }) => fakes.cloud.setState({ latencyMs: 4000 }));
  await openReport(page, 'February 2026');
  await expect(page.getByText('4 of 28 days')).toBeVisible();
  await captureScreen(page, 'reports-costs-loading');

  await app.run(({ fakes }) => fakes.cloud.setState({ latencyMs: 0 }));
  const documentPage = await exportDocument(page);
  await documentPage.pdf({
    path: 'screenshots/report-incomplete.pdf',
    preferCSSPageSize: true,
  });
});

test('a report without a tariff, and a failed export', async ({
  app,
  page,
}) => {
  await app.open({
    ...PRO_OWNER,
    prepare: ({ fakes }) => fakes.pdfExporter.setState({ isFailing: true }),
  });
  await openReports(page);
  await openReport(page, 'June 2026');
  await expect(page.getByText('Add your tariff')).toBeVisible();
  await page.getByRole('button', { name: 'Export PDF' }).click();
  await expect(page.getByText('The PDF couldn’t be created')).toBeVisible();
  await captureScreen(page, 'reports-export-failed');
});

test('the list without data', async ({ app, page }) => {
  await app.open({
    ...PRO_OWNER,
    prepare: ({ fakes }) => {
      fakes.cloud.setState({
        historyMonthCount: 0,
        missingDates: ['2026-06-17'],
      });
      fakes.network.setOnline(false);
    },
  });
  await openReports(page);
  await expect(page.getByRole('heading', { name: 'Reports' })).toBeVisible();
  await captureScreen(page, 'reports-offline');

  await app.run(({ fakes }) => {
    fakes.cloud.setState({ connectionFault: 'hang' });
    fakes.network.setOnline(true);
  });
  await captureScreen(page, 'reports-loading');

  await app.run(({ fakes }) =>
    fakes.cloud.setState({ connectionFault: 'none' }),
  );
  await expect(page.getByText('No reports yet')).toBeVisible();
  await captureScreen(page, 'reports-empty');
});
