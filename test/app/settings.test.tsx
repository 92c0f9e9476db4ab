import { fireEvent, screen } from '@testing-library/react-native';

import { correctionRepository } from '@/database/correctionRepository';
import { listStoredPlantIds } from '@/database/plantRepository';
import { setOverride } from '@/operations/control/setOverride';

import { PLANT_ID } from '../support/builders';
import { openTab, renderApp } from '../support/renderApp';
import { pressButton, pressControl } from '../support/userActions';

it('shows power in the chosen unit', async () => {
  await renderApp({
    tab: 'Settings',
    prepareFakes: ({ cloud }) =>
      cloud.updatePlant(PLANT_ID, { reading: { pvW: 4120 } }),
  });

  await pressControl('radio', 'Kilowatts');
  await openTab('Dashboard');

  expect(await screen.findByText('4.12 kW')).toBeOnTheScreen();
});

describe('plant details', () => {
  async function typeCapacity(text: string) {
    const app = await renderApp({ tab: 'Settings' });
    await pressButton(/Plant details/);
    fireEvent.changeText(await screen.findByDisplayValue('10'), text);
    return app;
  }

  it('stores only the corrected field', async () => {
    const { services } = await typeCapacity('9,5 kWh');

    await pressButton('Save');

    await screen.findByText('Plant details saved');
    expect(await correctionRepository.get(services.database, PLANT_ID)).toEqual(
      {
        batteryKwh: 9.5,
      },
    );
  });

  it('names the field and the range of an impossible value', async () => {
    await typeCapacity('9500');

    expect(
      screen.getByText('Battery capacity must be between 1 and 500.'),
    ).toBeOnTheScreen();
  });

  it('asks before dropping an edit', async () => {
    await typeCapacity('12');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('unlinking', () => {
  async function unlinkFromSettings() {
    const { services } = await renderApp({ tab: 'Settings' });
    await pressButton(/Unlink account/);
    await pressButton('Unlink');
    await screen.findByRole('button', { name: 'Link account' });
    return services;
  }

  async function startWithChargeOff() {
    const app = await renderApp({
      tab: 'Settings',
      prepare: ({ services }) =>
        setOverride(services, PLANT_ID, { kind: 'charge', isOn: false }),
    });
    await pressButton(/Unlink account/);
    return app;
  }

  it('deletes the records', async () => {
    const { database } = await unlinkFromSettings();

    expect(await listStoredPlantIds(database)).toEqual([]);
  });

  it('deletes the tokens', async () => {
    const { secureStorage } = await unlinkFromSettings();

    expect(await secureStorage.getItem('refreshToken')).toBeNull();
  });

  it('first offers to turn charging back on', async () => {
    const { fakes } = await startWithChargeOff();

    await pressButton('Restore and unlink');

    await screen.findByRole('button', { name: 'Link account' });
    expect(fakes.cloud.getPlant(PLANT_ID).overrides.chargeOn).toBe(true);
  });

  it('shows the value to re-enter when restoring fails', async () => {
    const { fakes } = await startWithChargeOff();
    fakes.cloud.setState({ writeFault: 'refused' });

    await pressButton('Restore and unlink');

    expect(
      await screen.findByText('Battery charge current: 70 A'),
    ).toBeOnTheScreen();
  });
});
