import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FakeAdapters } from '@dev/fakes/createFakeAdapters';

import { createControlState, PLANT_ID } from '../support/builders';
import { renderApp } from '../support/renderApp';

function findToggle(name: string) {
  return screen.findByRole('switch', { name });
}

function getOverrides({ cloud }: FakeAdapters) {
  return cloud.getPlant(PLANT_ID).overrides;
}

it('acceptance 4: a failed write reverts the toggle and shows a message', async () => {
  const { fakes } = await renderApp();
  fakes.cloud.setState({ writeFault: 'refused' });

  fireEvent.press(await findToggle('Export'));

  await screen.findByText('Inverter did not accept change');
  await waitFor(() =>
    expect(screen.getByRole('switch', { name: 'Export' })).toBeChecked(),
  );
});

it('turns a toggle off with one tap from launch', async () => {
  const { fakes } = await renderApp();

  fireEvent.press(await findToggle('Discharge'));

  await screen.findByText('Off since 14:00');
  expect(getOverrides(fakes).dischargeOn).toBe(false);
});

it('says what a toggle that is off means', async () => {
  await renderApp();

  fireEvent.press(await findToggle('Charge'));

  expect(await screen.findByText(/even in a power cut/)).toBeOnTheScreen();
});

it('is busy until the inverter shows the change', async () => {
  const { fakes } = await renderApp();
  fakes.cloud.setState({ writeFault: 'lost', confirmationTimeoutMs: 1500 });

  fireEvent.press(await findToggle('Export'));

  expect(
    await screen.findByRole('switch', { name: 'Export', busy: true }),
  ).toBeOnTheScreen();
  await screen.findByText('Inverter did not accept change');
});

it('disables the toggles while offline', async () => {
  const { fakes } = await renderApp();
  await findToggle('Charge');

  act(() => fakes.network.setOnline(false));

  expect(await findToggle('Charge')).toBeDisabled();
});

it('shows the view-only state after the cloud denies a write', async () => {
  const { fakes } = await renderApp();
  fakes.cloud.setState({ access: 'deniedOnWrite' });

  fireEvent.press(await findToggle('Charge'));

  expect(await screen.findByText(/can only view/)).toBeOnTheScreen();
});

it('enables the toggles again once the owner has access', async () => {
  const { fakes } = await renderApp();
  fakes.cloud.setState({ access: 'deniedOnWrite' });
  fireEvent.press(await findToggle('Charge'));

  fireEvent.press(await screen.findByText('I have access now'));

  expect(
    await screen.findByRole('switch', { name: 'Charge', disabled: false }),
  ).toBeOnTheScreen();
});

it('asks before Discharge turns the timer on', async () => {
  const mode = { ...createControlState().mode, isTimerOn: false };
  const { fakes } = await renderApp({
    prepareFakes: ({ cloud }) => cloud.updatePlant(PLANT_ID, { mode }),
  });

  fireEvent.press(await findToggle('Discharge'));
  fireEvent.press(await screen.findByText('Turn the timer on'));

  await screen.findByText('Off since 14:00');
  expect(fakes.cloud.getPlant(PLANT_ID).mode.isTimerOn).toBe(true);
});

describe('with no baseline to restore', () => {
  async function pressCharge() {
    const app = await renderApp({
      prepareFakes: ({ cloud }) =>
        cloud.updatePlant(PLANT_ID, {
          overrides: { chargeOn: false, dischargeOn: true, exportOn: true },
          missingBaselines: ['charge'],
        }),
    });
    fireEvent.press(await findToggle('Charge'));
    return app;
  }

  it('turns charging on with the current that the owner enters', async () => {
    const { fakes } = await pressCharge();

    fireEvent.changeText(
      await screen.findByLabelText('Charge current'),
      '50 A',
    );
    fireEvent.press(
      await screen.findByRole('button', {
        name: 'Turn charging on',
        disabled: false,
      }),
    );

    await waitFor(() => expect(getOverrides(fakes).chargeOn).toBe(true));
  });

  it('refuses an implausible current', async () => {
    await pressCharge();

    fireEvent.changeText(await screen.findByLabelText('Charge current'), '900');

    expect(
      screen.getByText('Charge current must be between 1 and 300.'),
    ).toBeOnTheScreen();
  });
});
