import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { changePlannerSettings } from '@/operations/automation/changeAutomation';
import { runPeriodicCheck } from '@/operations/checks/runPeriodicCheck';
import { setOverride } from '@/operations/control/setOverride';
import { createFakePlant } from '@dev/fakes/cloud/plants';

import type { AutomationSetup } from '../support/automation';
import {
  createAutomationDriver,
  getAutomationOptions,
  getWinterRange,
  getWinterTime,
  NIGHT_BANDS,
  prepareAutomation,
} from '../support/automation';
import { createLimits, createSlots, PLANT_ID } from '../support/builders';
import { openTab, renderApp, runOperation } from '../support/renderApp';
import { returnToForeground } from '../support/returnToForeground';
import { pressButton } from '../support/userActions';

const APPLIED_STATUS = 'On · plan applied 12:00';

async function renderAutomation(setup: AutomationSetup = {}) {
  const app = await renderApp({
    ...getAutomationOptions(setup),
    tab: 'Automation',
    prepare: context => prepareAutomation(context, setup),
  });
  const runCheck = () => runOperation(() => runPeriodicCheck(app.services));
  return { ...app, ...createAutomationDriver(app), runCheck };
}

async function pressSwitch(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('switch', { name, disabled: false }));
}

it('acceptance 9: plans no grid charge for a need of 6 kWh with a surplus of 10 kWh', async () => {
  // 10.4 kWh in one hour, less the home's use in that hour, is over 10 kWh.
  const forecast = [0, 1].map(dayCount => ({
    hour: getWinterTime('13:00', dayCount),
    radiationWm2: 1000,
    predictedKwh: 10.4,
  }));
  const { fakes, getInverter } = await renderAutomation({
    isEnabled: false,
    prepareFakes: ({ clock, cloud, forecastSource }) => {
      clock.set(getWinterTime('23:30'));
      // 40% of 10 kWh when the cheap band starts leaves a need of 6 kWh.
      cloud.updatePlant(PLANT_ID, { reading: { soc: 40 } });
      forecastSource.setState({ forecast });
    },
  });

  await pressSwitch('Automation');
  await pressButton('It’s right, turn on');

  await screen.findByText('On · plan applied 23:30');
  expect(screen.getAllByText('No grid charge needed')).not.toHaveLength(0);
  expect(fakes.cloud.getWriteCount()).toBe(1);
  expect(getInverter().slots.filter(slot => slot.gridCharge)).toEqual([]);
});

it('acceptance 10: includes a new bump slot as grid charge after the next check', async () => {
  const { fakes, getSlotAt } = await renderAutomation();
  await screen.findByText(APPLIED_STATUS);
  fakes.tariffFeed.announceBumpSlot(getWinterRange('14:00', '15:00'));

  await returnToForeground();

  await screen.findByText('14:00 – 15:00 · extra cheap slot');
  await screen.findByText('This schedule is right until Thu 14:00');
  await waitFor(() => expect(getSlotAt('14:30').gridCharge).toBe(true));
});

it('leads to the tariff when there is nothing to plan', async () => {
  await renderAutomation({ bands: [], isEnabled: false });

  await screen.findByRole('button', { name: 'Choose your tariff' });
  expect(screen.getByRole('switch', { name: 'Automation' })).toBeDisabled();
});

it('previews the plan without writing', async () => {
  const { fakes } = await renderAutomation({ isEnabled: false });

  await screen.findByText('23:30 – 05:30 · power is cheap');
  expect(screen.getByText('Off · this is a preview')).toBeOnTheScreen();
  expect(fakes.cloud.getWriteCount()).toBe(0);
});

it('asks about the clock only the first time', async () => {
  await renderAutomation();
  await pressSwitch('Automation');
  await pressButton('Keep the last plan');
  await screen.findByText('Off · this is a preview');

  await pressSwitch('Automation');

  expect(await screen.findByText(APPLIED_STATUS)).toBeOnTheScreen();
});

it('asks for notification permission when it is turned on', async () => {
  const { fakes } = await renderAutomation({
    isEnabled: false,
    prepareFakes: ({ notifier }) =>
      notifier.setState({ permission: 'undetermined' }),
  });

  await pressSwitch('Automation');
  await pressButton('It’s right, turn on');

  await screen.findByText(APPLIED_STATUS);
  expect(fakes.notifier.getState().permissionRequestCount).toBe(1);
});

it('restores the owner’s table from Settings after Pro has ended', async () => {
  const { fakes, getInverter, runCheck } = await renderAutomation();
  fakes.billing.setPro(false);
  await runCheck();

  await openTab('Settings');
  await pressButton(/Restore my schedule/);
  await pressButton('Restore schedule');

  await screen.findByText('Your schedule is back on the inverter');
  expect(getInverter().slots).toEqual(createSlots());
});

it('says that it has paused, and resumes', async () => {
  const { fakes, runCheck } = await renderAutomation();
  fakes.cloud.updatePlant(PLANT_ID, { slots: createSlots() });
  await runCheck();
  await screen.findByText(/Something else changed your inverter’s schedule/);

  await pressButton(/Resume automation/);

  expect(await screen.findByText(APPLIED_STATUS)).toBeOnTheScreen();
});

it('tells the schedule editor that automation manages the table', async () => {
  await renderAutomation();

  await openTab('Schedule');

  expect(
    await screen.findByText('Automation manages this schedule'),
  ).toBeOnTheScreen();
});

it('shows a refused plan, and applies it on a retry', async () => {
  const { services, fakes } = await renderAutomation();
  fakes.cloud.setState({ writeFault: 'refused' });
  await runOperation(() =>
    changePlannerSettings(services, PLANT_ID, { targetSoc: 80 }),
  );
  await screen.findByText('Inverter did not accept change');
  fakes.cloud.setState({ writeFault: 'none' });

  await pressButton(/Try again/);

  expect(await screen.findByText(APPLIED_STATUS)).toBeOnTheScreen();
});

it('says that the last plan is kept when the forecast fails', async () => {
  const { fakes, runCheck } = await renderAutomation();
  fakes.forecastSource.setState({ isFailing: true });

  await runCheck();

  expect(
    await screen.findByText('The last plan, from 12:00, is kept.'),
  ).toBeOnTheScreen();
});

it('replans when a toggle changes', async () => {
  const { services, runCheck } = await renderAutomation();
  await runCheck();

  await runOperation(() =>
    setOverride(services, PLANT_ID, { kind: 'charge', isOn: false }),
  );

  expect(
    await screen.findByText(/Blocked while Charge is off/),
  ).toBeOnTheScreen();
});

it.each([
  [{ workMode: 'sellingFirst' }, 'Work Mode is Selling First'],
  [{ isTimerOn: false }, 'Use Timer is off'],
] as const)(
  'names the setting %j that stops a plan',
  async (changes, title) => {
    const mode = { ...createFakePlant().mode, ...changes };
    await renderAutomation({ plant: { mode } });

    expect(await screen.findByText(title)).toBeOnTheScreen();
  },
);

it('explains why solar-aware charging starts off', async () => {
  await renderAutomation({
    bands: NIGHT_BANDS.map(band => ({ ...band, exportP: 15 })),
  });

  expect(
    await screen.findByRole('switch', { name: /Off is cheaper/ }),
  ).not.toBeChecked();
});

it('explains why selling is disabled', async () => {
  const limits = createLimits({ supportsSell: false });
  await renderAutomation({ plant: { limits } });

  expect(
    await screen.findByRole('switch', { name: /can’t sell in single slots/ }),
  ).toBeDisabled();
});

it('saves a lower charge target with one write', async () => {
  const { fakes, getSlotAt } = await renderAutomation();
  await pressButton(/Charge target/);
  await pressButton('Lower the charge target');
  await pressButton('Lower the charge target');

  await pressButton('Save');

  await waitFor(() => expect(getSlotAt('02:00').targetSoc).toBe(90));
  await screen.findByText(APPLIED_STATUS);
  expect(fakes.cloud.getWriteCount()).toBe(2);
});

it('names the field and the cause of an invalid extra slot', async () => {
  await renderAutomation();
  await pressButton(/Add a slot/);
  fireEvent.changeText(await screen.findByLabelText('Price'), 'free');

  await pressButton('Add slot');

  expect(await screen.findByText('Price must be a number.')).toBeOnTheScreen();
});

it('lists what was written and why', async () => {
  await renderAutomation();

  await pressButton(/Changes to your inverter/);

  expect(
    await screen.findByText('12:00 · Automation started'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Confirmed')).toBeOnTheScreen();
});
