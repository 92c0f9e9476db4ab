import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getChart, selectPeriodKind } from '../support/history';

test('statistics by day, week and month', async ({ app, page }) => {
  await app.open({ tab: 'Statistics' });
  await expect(page.getByText('same hours of the day before')).toBeVisible();
  await captureScreen(page, 'statistics-day', { isTall: true });

  await selectPeriodKind(page, 'Week');
  await page.getByRole('button', { name: 'Previous week' }).click();
  await expect(page.getByText('compare with the week before')).toBeVisible();
  await captureScreen(page, 'statistics-week');

  await selectPeriodKind(page, 'Month');
  await page.getByRole('button', { name: 'Previous month' }).click();
  await expect(page.getByText('compare with the month before')).toBeVisible();
  await captureScreen(page, 'statistics-month');

  await getChart(page).tap();
  await captureScreen(page, 'statistics-selected-bar');
});

test('statistics with gaps, offline and after a failed update', async ({
  app,
  page,
}) => {
  await app.open({
    tab: 'Statistics',
    plantId: 'orchard-farm',
    now: '2026-02-26T14:00:00Z',
  });
  await selectPeriodKind(page, 'Month');
  await expect(page.getByText('same days of the month before')).toBeVisible();

  await app.openTab('Settings');
  await app.run(({ fakes }) => {
    fakes.clock.set('2026-02-26T15:00:00Z');
    fakes.cloud.setState({ connectionFault: 'serverError' });
  });
  await app.openTab('Statistics');
  await selectPeriodKind(page, 'Week');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'statistics-update-failed');

  await app.run(({ fakes }) => fakes.network.setOnline(false));
  await selectPeriodKind(page, 'Month');
  await expect(page.getByText('no data for 2 days')).toBeVisible();
  await captureScreen(page, 'statistics-offline-gaps', { isTall: true });
});

test('statistics without data', async ({ app, page }) => {
  await app.open({
    tab: 'Statistics',
    prepare: ({ fakes }) =>
      fakes.cloud.setState({
        historyMonthCount: 0,
        connectionFault: 'serverError',
        faultyMethods: ['readDailyStats'],
      }),
  });
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen(page, 'statistics-error');

  await app.run(({ fakes }) =>
    fakes.cloud.setState({ connectionFault: 'hang' }),
  );
  await page.getByRole('button', { name: 'Previous day' }).click();
  await captureScreen(page, 'statistics-loading');

  await app.run(({ fakes }) =>
    fakes.cloud.setState({ connectionFault: 'none' }),
  );
  await page.getByRole('button', { name: 'Previous day' }).click();
  await expect(page.getByText('No data for this day')).toBeVisible();
  await captureScreen(page, 'statistics-empty');
});
