import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { createSteadyAdapters } from '../support/history';
import { renderApp } from '../support/renderApp';
import { pressButton, pressControl } from '../support/userActions';

function renderStatistics(options?: Parameters<typeof renderApp>[0]) {
  return renderApp({
    tab: 'Statistics',
    createAdapters: createSteadyAdapters,
    ...options,
  });
}

function countBars(key: string) {
  return screen.getByTestId(`bars-${key}`).props.d.split('Z').length - 1;
}

async function showMonth() {
  await pressControl('radio', 'Month');
  await screen.findByText(/the month before/);
}

it('acceptance 7: Month shows a bar for each day, with totals', async () => {
  await renderStatistics();

  await showMonth();

  const expectedTotals = {
    genKwh: 'Generated408 kWh',
    loadKwh: 'Used204 kWh',
    exportKwh: 'Exported286 kWh',
    importKwh: 'Imported81.6 kWh',
    chargeKwh: 'Charged163 kWh',
    dischargeKwh: 'Discharged163 kWh',
  };
  for (const [key, text] of Object.entries(expectedTotals)) {
    expect(screen.getByTestId(`total-${key}`)).toHaveTextContent(text, {
      exact: false,
    });
    expect(countBars(key)).toBe(17);
  }
});

it('shows a bar for each hour of today so far', async () => {
  await renderStatistics({ now: '2026-06-17T14:10:00+01:00' });

  await screen.findByText(/Figures run to 17 June, 14:10/);

  expect(countBars('loadKwh')).toBe(14);
});

it('joins the two months of a week', async () => {
  await renderStatistics({ now: '2026-07-08T14:00:00+01:00' });
  await pressControl('radio', 'Week');

  await pressButton('Previous week');

  expect(screen.getByText('29 Jun – 5 Jul')).toBeOnTheScreen();
  expect(await screen.findByText('168 kWh')).toBeOnTheScreen();
});

it('leaves gaps for the days without data', async () => {
  await renderStatistics({ now: '2026-02-20T14:00:00Z' });

  await showMonth();

  expect(countBars('genKwh')).toBe(18);
  expect(screen.getByText(/no data for 2 days/)).toBeOnTheScreen();
});

it('disables the button to the next day on today', async () => {
  await renderStatistics();

  expect(
    await screen.findByRole('button', { name: 'Next day' }),
  ).toBeDisabled();
});

it('returns to today from the title of a past day', async () => {
  await renderStatistics();
  await pressButton('Previous day');

  await pressButton('Yesterday. Back to today');

  expect(await screen.findByText('Today')).toBeOnTheScreen();
});

it('shows the values of a tapped bar', async () => {
  await renderStatistics();
  await showMonth();

  act(() => fireGestureHandler(getByGestureTestId('chart-home'), [{ x: 1 }]));

  expect(screen.getByTestId('total-genKwh')).toHaveTextContent(
    'Generated24.0 kWh',
  );
});

it('reads the values of a bar to a screen reader', async () => {
  await renderStatistics();
  await showMonth();
  const chart = screen.getByRole('adjustable', { name: 'Grid' });

  fireEvent(chart, 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(chart).toHaveAccessibilityValue({
    text: /^Mon 1 Jun: Exported 16.8\skWh, Imported 4.8\skWh$/,
  });
});

it('shows a stored month offline after a restart', async () => {
  const { fakes, restartApp } = await renderStatistics();
  await showMonth();
  await act(async () => fakes.network.setOnline(false));
  await restartApp('Statistics');

  await pressControl('radio', 'Month');
  await pressButton('Previous month');

  expect(await screen.findByText('744 kWh')).toBeOnTheScreen();
});

it('loads on a retry after a failure', async () => {
  const { fakes } = await renderStatistics({
    prepare: context =>
      context.fakes.cloud.setState({
        connectionFault: 'serverError',
        faultyMethods: ['readDailyStats'],
      }),
  });
  await screen.findByText('That didn’t load');
  fakes.cloud.setState({ connectionFault: 'none' });

  await pressButton('Try again');

  expect(await screen.findByText('24.0 kWh')).toBeOnTheScreen();
});

it('shows the empty state for a day without data', async () => {
  await renderStatistics({ now: '2026-02-11T14:00:00Z' });

  expect(await screen.findByText('No data for this day')).toBeOnTheScreen();
});
