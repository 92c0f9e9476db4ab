import { act, screen } from '@testing-library/react-native';

import { createControlState, PLANT_ID } from '../support/builders';
import { openTab } from '../support/renderApp';
import {
  dragSlotStart,
  findSaveButton,
  renderScheduleTab,
  typeInSlot,
} from '../support/scheduleEditor';
import { pressButton } from '../support/userActions';

const TIMER_OFF = { mode: { ...createControlState().mode, isTimerOn: false } };

async function saveLaterStart() {
  await dragSlotStart(3, [10, 20, 30]);
  await pressButton('Save to inverter');
}

it('acceptance 5: slot 3 dragged from 05:30 to 06:00 reads back as 06:00', async () => {
  const { fakes } = await renderScheduleTab();
  await screen.findByText(/^05:30 – 12:00/);

  await saveLaterStart();

  await screen.findByText('Schedule saved to the inverter');
  expect(fakes.cloud.getPlant(PLANT_ID).slots[2]?.start).toBe('06:00');
  expect(screen.getByText(/^06:00 – 12:00/)).toBeOnTheScreen();
});

it.each(['refused', 'differs'] as const)(
  'reports the failure and keeps the draft when writeFault is %s',
  async writeFault => {
    await renderScheduleTab({ cloud: { writeFault } });

    await saveLaterStart();

    await screen.findByText('Inverter did not accept change');
    expect(screen.getByText(/^06:00 – 12:00/)).toBeOnTheScreen();
    expect(await findSaveButton()).toBeEnabled();
  },
);

it('suggests :00 or :30 when the inverter ignores 22:45', async () => {
  await renderScheduleTab({ cloud: { writeFault: 'halfHoursOnly' } });
  await typeInSlot(6, 'Start time', '22:45');
  await pressButton('Done');

  await pressButton('Save to inverter');

  expect(
    await screen.findByText(/like 22:45: try :00 or :30/),
  ).toBeOnTheScreen();
});

it('says that it is waiting for the read-back', async () => {
  const { fakes } = await renderScheduleTab({
    cloud: { connectionFault: 'hang', faultyMethods: ['writeSchedule'] },
  });

  await saveLaterStart();

  expect(
    await screen.findByText(/^Waiting for the inverter/),
  ).toBeOnTheScreen();
  fakes.cloud.setState({ connectionFault: 'none' });
  await screen.findByText('Schedule saved to the inverter');
});

it('reports a failure on the tab that the owner has moved to', async () => {
  const { fakes } = await renderScheduleTab({
    cloud: { connectionFault: 'hang', faultyMethods: ['writeSchedule'] },
  });
  await saveLaterStart();
  await openTab('Settings');

  fakes.cloud.setState({ connectionFault: 'writeRefused' });

  expect(
    await screen.findByText('The schedule wasn’t saved'),
  ).toBeOnTheScreen();
});

it('ends the draft when its write appears after a restart', async () => {
  const { fakes, restartApp } = await renderScheduleTab({
    cloud: { writeDelayMs: 180_000 },
  });
  await saveLaterStart();
  await screen.findByText('Inverter did not accept change');

  fakes.clock.advance(180_000);
  await restartApp('Schedule');

  await screen.findByText('Read from the inverter at 14:03');
  expect(screen.queryByText('Save to inverter')).toBeNull();
});

it('disables Save while offline', async () => {
  const { fakes } = await renderScheduleTab();
  await dragSlotStart(3, [30]);

  act(() => fakes.network.setOnline(false));

  expect(
    await screen.findByRole('button', {
      name: 'Save to inverter',
      disabled: true,
    }),
  ).toBeOnTheScreen();
});

it('becomes view-only when the cloud denies the write', async () => {
  await renderScheduleTab({ cloud: { access: 'deniedOnWrite' } });

  await saveLaterStart();

  expect(
    await screen.findByText('This account can only view'),
  ).toBeOnTheScreen();
});

it('asks before it writes to an inverter whose timer is off', async () => {
  const { fakes } = await renderScheduleTab({ plant: TIMER_OFF });

  await saveLaterStart();

  await screen.findByText('Turn the timer on?');
  expect(fakes.cloud.getWriteCount()).toBe(0);
});

it('asks about a timer that was turned off after the last read', async () => {
  const { fakes } = await renderScheduleTab();
  await screen.findByText(/^05:30 – 12:00/);
  fakes.cloud.updatePlant(PLANT_ID, TIMER_OFF);

  await saveLaterStart();

  expect(await screen.findByText('Turn the timer on?')).toBeOnTheScreen();
});

it('turns the timer on when the owner agrees', async () => {
  const { fakes } = await renderScheduleTab({ plant: TIMER_OFF });

  await pressButton('Turn the timer on');
  await pressButton('Turn on and save');

  await screen.findByText('Schedule saved to the inverter');
  expect(fakes.cloud.getPlant(PLANT_ID).mode.isTimerOn).toBe(true);
});
