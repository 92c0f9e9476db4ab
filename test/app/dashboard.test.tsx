import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { refreshSnapshot } from '@/operations/plants/refreshSnapshot';
import type { FakePlant } from '@dev/fakes/cloud/plants';

import { PLANT_ID } from '../support/builders';
import { renderApp } from '../support/renderApp';

function renderPlant(changes: Partial<FakePlant>) {
  return renderApp({
    prepareFakes: ({ cloud }) => cloud.updatePlant(PLANT_ID, changes),
  });
}

/** No flow is animated, so advancing the timers runs no animation frames. */
const IDLE_POWER = { pvW: 0, batteryW: 0, gridW: 0, loadW: 0 };

describe('polling', () => {
  afterEach(() => focusManager.setFocused(undefined));

  const advanceTimers = (durationMs: number) =>
    act(() => jest.advanceTimersByTimeAsync(durationMs));

  it('acceptance 3: the values and the time refresh after 30 s', async () => {
    const { fakes } = await renderPlant({ reading: IDLE_POWER });
    await screen.findByText('Updated 14:00:00');
    await advanceTimers(10_000);
    fakes.cloud.updatePlant(PLANT_ID, {
      reading: { ...IDLE_POWER, pvW: 2345 },
    });
    fakes.clock.advance(30_000);

    await advanceTimers(20_500);

    expect(screen.getByText('Updated 14:00:30')).toBeOnTheScreen();
    expect(screen.getByText('2,345 W')).toBeOnTheScreen();
  });

  it('makes one cloud call per poll', async () => {
    const { fakes } = await renderPlant({ reading: IDLE_POWER });
    await advanceTimers(20_000);
    fakes.cloud.setState({ callCounts: {} });

    await advanceTimers(30_000);

    expect(fakes.cloud.getState().callCounts).toEqual({ readInverters: 1 });
  });

  it('does not poll in the background', async () => {
    const { fakes } = await renderPlant({ reading: IDLE_POWER });
    await advanceTimers(20_000);
    fakes.cloud.setState({ callCounts: {} });

    focusManager.setFocused(false);
    await advanceTimers(120_000);

    expect(fakes.cloud.getState().callCounts).toEqual({});
  });

  it('greys the cached reading when a poll times out', async () => {
    const { fakes } = await renderPlant({ reading: IDLE_POWER });
    await screen.findByText('Updated 14:00:00');
    fakes.cloud.setState({ connectionFault: 'hang' });

    await advanceTimers(46_000);

    expect(screen.getByText('Last updated 14:00')).toBeOnTheScreen();
  });
});

it('opens on the cached reading while the cloud is unreachable', async () => {
  await renderApp({
    prepare: async ({ services, fakes }) => {
      fakes.cloud.updatePlant(PLANT_ID, { reading: { loadW: 777 } });
      await refreshSnapshot(services, PLANT_ID);
      fakes.cloud.setState({ connectionFault: 'unreachable' });
    },
  });

  expect(await screen.findByText('777 W')).toBeOnTheScreen();
});

it('shows the offline banner behind captive Wi-Fi', async () => {
  await renderApp({
    prepare: ({ fakes }) =>
      fakes.cloud.setState({ connectionFault: 'unreachable' }),
  });

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

it('shows when a stale reading was last updated', async () => {
  await renderApp({
    prepareFakes: ({ cloud }) => cloud.setState({ readingAgeMs: 360_000 }),
  });

  expect(await screen.findByText('Last updated 13:54')).toBeOnTheScreen();
});

it('shows power leaving the battery and entering the grid', async () => {
  await renderPlant({ reading: { batteryW: -500, gridW: -200 } });

  expect(await screen.findByText('Discharging')).toBeOnTheScreen();
  expect(screen.getByText('Exporting')).toBeOnTheScreen();
});

it('shows the next scheduled action', async () => {
  await renderApp();

  expect(
    await screen.findByText('Next at 16:00: sell down to 45%'),
  ).toBeOnTheScreen();
});

it('shows a plant name with markup as text', async () => {
  await renderPlant({ name: '<b>Tom & Jo’s</b>' });

  expect(await screen.findByText('<b>Tom & Jo’s</b>')).toBeOnTheScreen();
});

describe('with two inverters', () => {
  const inverters = [
    { serial: '1', name: 'Garage', batteryKwh: 10 },
    { serial: '2', name: 'Loft', batteryKwh: 5, isSilent: true },
  ];

  it('says that the figures are partial when one reports no values', async () => {
    await renderPlant({ topology: 'parallel', inverters });

    expect(await screen.findByText(/figures are partial/)).toBeOnTheScreen();
  });

  it('shows each unit after one tap', async () => {
    await renderPlant({ topology: 'parallel', inverters });

    fireEvent.press(await screen.findByText('2 inverters in parallel'));

    expect(await screen.findByText('Loft')).toBeOnTheScreen();
  });

  it('names the controlled one when they are independent', async () => {
    await renderPlant({ topology: 'independent', inverters });

    expect(await screen.findByText(/control Garage only/)).toBeOnTheScreen();
  });
});
