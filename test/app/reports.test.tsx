import { screen, waitFor } from '@testing-library/react-native';

import { createSteadyAdapters, storeFlatTariff } from '../support/history';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

async function renderReports(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp({
    tab: 'Statistics',
    isPro: true,
    createAdapters: createSteadyAdapters,
    ...options,
  });
  await pressButton('Monthly reports');
  return app;
}

it('acceptance 12: exporting last month shares a PDF with its totals', async () => {
  const { fakes } = await renderReports();
  await pressButton(/^May 2026/);

  await pressButton('Export PDF');

  await waitFor(() =>
    expect(fakes.pdfExporter.getState().documents).toEqual([
      {
        fileName: 'Maple-Cottage-2026-05.pdf',
        html: expect.stringMatching(
          /Total\D+744\.0\D+372\.0\D+520\.8\D+148\.8\D+297\.6\D+297\.6/,
        ),
      },
    ]),
  );
});

it('shows a message when the export fails', async () => {
  const { fakes } = await renderReports();
  fakes.pdfExporter.setState({ isFailing: true });
  await pressButton(/^May 2026/);

  await pressButton('Export PDF');

  expect(
    await screen.findByText(/The PDF couldn’t be created/),
  ).toBeOnTheScreen();
});

it('lists a month with its totals', async () => {
  await renderReports();

  expect(
    await screen.findByRole('button', { name: /^May 2026/ }),
  ).toHaveTextContent(/744 kWh solar · 372 kWh used/);
});

it('marks a month with missing days as incomplete', async () => {
  await renderReports();

  expect(
    await screen.findByRole('button', { name: /^February 2026/ }),
  ).toHaveTextContent(/Incomplete/);
});

it('fetches twelve months of a ten-year history', async () => {
  const { fakes } = await renderReports({
    prepareFakes: ({ cloud }) => cloud.setState({ historyMonthCount: 120 }),
  });

  await screen.findByText('Show earlier months');

  expect(fakes.cloud.getState().callCounts.readDailyStats).toBe(12);
});

it('lists earlier months on request', async () => {
  await renderReports();

  await pressButton('Show earlier months');

  expect(await screen.findByText('April 2025')).toBeOnTheScreen();
});

it('says when there is no earlier history', async () => {
  await renderReports({
    prepareFakes: ({ cloud }) => cloud.setState({ historyMonthCount: 1 }),
  });

  await pressButton('Show earlier months');

  expect(await screen.findByText(/no earlier history/)).toBeOnTheScreen();
});

it('shows the empty state for a plant without history', async () => {
  await renderReports({
    prepareFakes: ({ cloud }) =>
      cloud.setState({ historyMonthCount: 0, missingDates: ['2026-06-17'] }),
  });

  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
});

it('shows progress until the half hours arrive, and then the saving', async () => {
  const { fakes } = await renderReports({ prepare: storeFlatTariff });
  fakes.cloud.setState({
    connectionFault: 'hang',
    faultyMethods: ['readEnergyIntervals'],
  });
  await pressButton(/^March 2026/);
  await screen.findByText('0 of 31 days');

  fakes.cloud.setState({ connectionFault: 'none' });

  // March has two half hours fewer, because the clocks go forward.
  expect(await screen.findByText('£96.59')).toBeOnTheScreen();
});
