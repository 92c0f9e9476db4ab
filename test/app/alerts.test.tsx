import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addAlertEvents } from '@/database/alertEventRepository';
import { getAlertSettings } from '@/operations/alerts/alertSettings';
import { runPeriodicCheck } from '@/operations/checks/runPeriodicCheck';
import type { AlertEvent } from '@/types/alert';
import { DAY_MS, MINUTE_MS } from '@/utils/duration';

import { createAlertEvent, listFiredTitles } from '../support/alerts';
import { NOW, PLANT_ID } from '../support/builders';
import { renderAlertsScreen } from '../support/renderAlertsScreen';
import { runOperation } from '../support/renderApp';
import { pressButton, pressControl } from '../support/userActions';

const TWO_EVENTS = [
  createAlertEvent({ id: 'first' }),
  createAlertEvent({ id: 'second', title: 'High load at Maple Cottage' }),
];

function renderHistory(events: AlertEvent[]) {
  return renderAlertsScreen({
    prepare: ({ services }) => addAlertEvents(services.database, events),
  });
}

async function typeThreshold(row: RegExp, field: string, text: string) {
  await pressButton(row);
  fireEvent.changeText(await screen.findByLabelText(field), text);
}

it('acceptance 11: SOC 18 under lowSoc 20 notifies once, and not again within 60 min', async () => {
  const app = await renderAlertsScreen();
  const { services, fakes } = app;
  await screen.findByText('Below 20%');
  const checkWithSoc = (soc: number) =>
    runOperation(async () => {
      fakes.cloud.updatePlant(PLANT_ID, { reading: { soc } });
      await runPeriodicCheck(services);
    });

  await checkWithSoc(18);
  fakes.clock.advance(30 * MINUTE_MS);
  await checkWithSoc(25);
  fakes.clock.advance(29 * MINUTE_MS);
  await checkWithSoc(18);

  expect(listFiredTitles(app)).toEqual(['Low battery at Maple Cottage']);
  expect(
    await screen.findByText(
      'The battery is at 18%, below your 20% alert level.',
    ),
  ).toBeOnTheScreen();
});

describe('settings', () => {
  it('saves a low-battery threshold', async () => {
    await renderAlertsScreen();
    await typeThreshold(/Below 20%/, 'Battery level', '35%');

    await pressButton('Save');

    expect(await screen.findByText('Below 35%')).toBeOnTheScreen();
  });

  it('saves a high-load threshold as people type it', async () => {
    await renderAlertsScreen();
    await typeThreshold(/Above 6,000/, 'Home load', '7,500 W');

    await pressButton('Save');

    expect(await screen.findByText('Above 7,500 W')).toBeOnTheScreen();
  });

  it('names the range of a threshold that is outside it', async () => {
    await renderAlertsScreen();

    await typeThreshold(/Below 20%/, 'Battery level', '95');

    expect(
      screen.getByText('Battery level must be between 5% and 90%.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('asks before a typed threshold is dropped', async () => {
    await renderAlertsScreen();
    await typeThreshold(/Below 20%/, 'Battery level', '35');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('turns system events off', async () => {
    const { services } = await renderAlertsScreen();

    await pressControl('switch', /System/);

    await screen.findByRole('switch', { name: /System/, checked: false });
    expect((await getAlertSettings(services)).systemEvents).toBe(false);
  });

  it('sends a test alert', async () => {
    const app = await renderAlertsScreen();

    await pressButton(/Send a test alert/);

    await screen.findByText('Sent. It should appear in a moment.');
    expect(listFiredTitles(app)).toEqual(['Test alert']);
  });

  it('shows when the last check ran, and that the phone can delay checks', async () => {
    await renderAlertsScreen({
      prepare: ({ services }) => runPeriodicCheck(services),
    });

    expect(await screen.findByText(/last check 14:00$/)).toBeOnTheScreen();
    expect(screen.getByText(/your phone can delay them/)).toBeOnTheScreen();
  });

  it('says that new alerts need a connection while offline', async () => {
    await renderAlertsScreen({
      prepare: ({ fakes }) => fakes.network.setOnline(false),
    });

    expect(
      await screen.findByText(/^New alerts need a connection/),
    ).toBeOnTheScreen();
  });
});

describe('history', () => {
  it('has an empty state', async () => {
    await renderHistory([]);

    expect(await screen.findByText('No alerts')).toBeOnTheScreen();
  });

  it.each([
    [0, 'Today'],
    [1, 'Yesterday'],
    [2, 'Monday 15 June'],
    [200, '29 November 2025'],
  ])('puts an event of %i days ago under "%s"', async (dayCount, title) => {
    await renderHistory([createAlertEvent({ at: NOW - dayCount * DAY_MS })]);

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  it('marks a tapped event read, and the bell counts the rest', async () => {
    await renderHistory(TWO_EVENTS);

    await pressButton(/^Unread: High load/);
    await pressButton('Back');

    expect(await screen.findByLabelText('Alerts, 1 unread')).toBeOnTheScreen();
  });

  it('marks all read', async () => {
    await renderHistory(TWO_EVENTS);

    await pressButton('Mark all read');

    await waitFor(() =>
      expect(screen.queryByText('Mark all read')).not.toBeOnTheScreen(),
    );
    expect(screen.queryAllByLabelText(/^Unread/)).toEqual([]);
    expect(screen.getByText('High load at Maple Cottage')).toBeOnTheScreen();
  });

  it('clears after a confirmation', async () => {
    await renderHistory(TWO_EVENTS);

    await pressButton('Clear history');
    await pressButton('Clear');

    expect(await screen.findByText('No alerts')).toBeOnTheScreen();
  });
});
