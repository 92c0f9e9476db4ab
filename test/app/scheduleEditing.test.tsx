import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { PLANT_IDS } from '@dev/fakes/cloud/plants';

import {
  createControlState,
  createLimits,
  createSlots,
  createSlotsStartingAt,
  PLANT_ID,
} from '../support/builders';
import { renderApp } from '../support/renderApp';
import {
  dragSlotStart,
  findSaveButton,
  renderScheduleTab,
  typeInSlot,
} from '../support/scheduleEditor';
import { pressButton } from '../support/userActions';

describe('the timeline', () => {
  it('plays one haptic tick for each step of a drag', async () => {
    const { fakes } = await renderScheduleTab();

    await dragSlotStart(3, [1, 5, 6, 10]);

    await screen.findByText(/^05:40 – 12:00/);
    expect(fakes.haptics.getState().selectionCount).toBe(2);
  });

  it('drops the movement of a cancelled drag', async () => {
    await renderScheduleTab();

    await dragSlotStart(3, [60], State.CANCELLED);
    await dragSlotStart(3, [5]);

    expect(await screen.findByText(/^05:35 – 12:00/)).toBeOnTheScreen();
  });

  it('applies each of two quick presses of +5 min', async () => {
    await renderScheduleTab();
    await dragSlotStart(3, []);
    const button = await screen.findByRole('button', {
      name: 'Start of slot 3: 5 minutes later',
    });

    fireEvent.press(button);
    fireEvent.press(button);

    expect(await screen.findByText(/^05:40 – 12:00/)).toBeOnTheScreen();
  });

  it('moves a start with a screen-reader action', async () => {
    await renderScheduleTab();

    fireEvent(
      await screen.findByLabelText('Start of slot 3'),
      'accessibilityAction',
      {
        nativeEvent: { actionName: 'decrement' },
      },
    );

    expect(await screen.findByText(/^05:25 – 12:00/)).toBeOnTheScreen();
  });
});

describe('the slot sheet', () => {
  it('acceptance 6: a target SOC of 3 disables Save', async () => {
    await renderScheduleTab();

    await typeInSlot(3, 'Battery level', '3');
    await pressButton('Done');

    expect(await findSaveButton()).toBeDisabled();
    expect(
      screen.getByRole('button', {
        name: /^Slot 3:.*must be between 10% and 100%/s,
      }),
    ).toBeOnTheScreen();
  });

  it('names the cause of ambiguous text and disables Done', async () => {
    await renderScheduleTab();

    await typeInSlot(3, 'Power limit', '3.600');

    expect(
      await screen.findByText(/^Power limit could be read two ways/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('names the next slot when a start is too late', async () => {
    await renderScheduleTab();

    await typeInSlot(3, 'Start time', '13:00');

    expect(
      await screen.findByText(
        'Start time must be before 12:00, when slot 4 starts.',
      ),
    ).toBeOnTheScreen();
  });

  it('asks before it drops typed text', async () => {
    await renderScheduleTab();
    await typeInSlot(3, 'Battery level', '35');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('offers no selling on an inverter without the sell flag', async () => {
    await renderScheduleTab({
      plant: {
        limits: createLimits({ supportsSell: false }),
        slots: createSlots({ 5: { sell: false } }),
      },
    });

    await pressButton(/^Slot 3:/);

    await screen.findByRole('switch', { name: /Charge from grid/ });
    expect(screen.queryByText('Sell to grid')).toBeNull();
  });

  it('shows the total power of a parallel plant', async () => {
    await renderApp({ tab: 'Schedule', plantId: PLANT_IDS.parallel });

    await pressButton(/^Slot 3:/);

    expect(
      await screen.findByText('Per inverter: 16,000 W for the whole plant.'),
    ).toBeOnTheScreen();
  });
});

describe('the draft', () => {
  it('is dropped by Discard', async () => {
    await renderScheduleTab();
    await dragSlotStart(3, [30]);

    await pressButton('Discard');

    expect(await screen.findByText(/^05:30 – 12:00/)).toBeOnTheScreen();
  });

  it('survives a restart', async () => {
    const { restartApp } = await renderScheduleTab();
    await dragSlotStart(3, [30]);
    await findSaveButton();

    await restartApp('Schedule');

    expect(await screen.findByText(/^06:00 – 12:00/)).toBeOnTheScreen();
  });

  it('says so when the table changed under it', async () => {
    const { fakes, restartApp } = await renderScheduleTab();
    await dragSlotStart(3, [30]);
    await findSaveButton();

    fakes.cloud.updatePlant(PLANT_ID, {
      slots: createSlots({ 2: { targetSoc: 90 } }),
    });
    await restartApp('Schedule');

    expect(
      await screen.findByText('The inverter’s schedule has changed'),
    ).toBeOnTheScreen();
  });
});

describe('a stored table', () => {
  it.each([
    [5, '21:00', ['10:00', '13:00', '17:00', '21:00', '02:00', '07:00']],
    [2, '00:00', ['00:00', '00:00', '00:00', '00:00', '00:00', '00:00']],
  ])(
    'highlights slot %i, which does not start after %s',
    async (slotIndex, previousStart, starts) => {
      await renderScheduleTab({
        plant: { slots: createSlotsStartingAt(starts) },
      });

      const name = new RegExp(
        `^Slot ${slotIndex}:.*must be after ${previousStart}`,
        's',
      );
      expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
    },
  );

  it('can be sorted when it is out of order', async () => {
    const starts = ['10:00', '13:00', '17:00', '21:00', '02:00', '07:00'];
    await renderScheduleTab({
      plant: { slots: createSlotsStartingAt(starts) },
    });

    await pressButton('Sort the slots');

    expect(await findSaveButton()).toBeEnabled();
    expect(
      screen.getByRole('button', { name: /^Slot 1:.*02:00 – 07:00/ }),
    ).toBeOnTheScreen();
  });

  it('can be repaired when every start is 00:00 and every target is 0', async () => {
    const slots = createSlots().map(slot => ({
      ...slot,
      start: '00:00',
      targetSoc: 0,
    }));
    await renderScheduleTab({ plant: { slots } });

    await pressButton('Repair the schedule');

    expect(await findSaveButton()).toBeEnabled();
  });

  it('shows which toggle limits it', async () => {
    const { overrides } = createControlState();

    await renderScheduleTab({
      plant: { overrides: { ...overrides, dischargeOn: false } },
    });

    expect(
      await screen.findByText('Discharge is off on the dashboard'),
    ).toBeOnTheScreen();
  });

  it('warns of a competing controller', async () => {
    await renderScheduleTab({ plant: { hasCompetingController: true } });

    expect(
      await screen.findByText('Sunsynk may rewrite this schedule'),
    ).toBeOnTheScreen();
  });

  it('has no handles for a view-only account', async () => {
    await renderScheduleTab({ cloud: { access: 'viewOnly' } });

    await screen.findByTestId('schedule-timeline');

    expect(screen.queryByLabelText('Start of slot 3')).toBeNull();
  });

  it('loads on a retry after a failed first read', async () => {
    const { fakes } = await renderScheduleTab({
      cloud: { connectionFault: 'serverError' },
    });
    await screen.findByText('That didn’t load');

    fakes.cloud.setState({ connectionFault: 'none' });
    await pressButton('Try again');

    expect(await screen.findByText(/^05:30 – 12:00/)).toBeOnTheScreen();
  });
});
