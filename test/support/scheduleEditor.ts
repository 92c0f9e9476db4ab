import { act, fireEvent, screen } from '@testing-library/react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import type { FakeCloudState } from '@dev/fakes/cloud/cloudState';
import type { FakePlant } from '@dev/fakes/cloud/plants';

import { PLANT_ID } from './builders';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';

/** One point of the chart is then one minute. */
const CHART_WIDTH = 1440;

interface Setup {
  plant?: Partial<FakePlant>;
  cloud?: Partial<FakeCloudState>;
}

export function renderScheduleTab({ plant = {}, cloud = {} }: Setup = {}) {
  return renderApp({
    tab: 'Schedule',
    prepare: ({ fakes }) => {
      fakes.cloud.updatePlant(PLANT_ID, plant);
      fakes.cloud.setState(cloud);
    },
  });
}

export function findSaveButton() {
  return screen.findByRole('button', { name: 'Save to inverter' });
}

/** `offsetMinutes` lists the finger's distance from the handle at each event. */
export async function dragSlotStart(
  slotIndex: number,
  offsetMinutes: number[],
  endState: State = State.END,
) {
  const timeline = await screen.findByTestId('schedule-timeline');
  await act(async () =>
    fireEvent(timeline, 'layout', {
      nativeEvent: { layout: { width: CHART_WIDTH } },
    }),
  );
  await act(async () =>
    fireGestureHandler<PanGesture>(
      getByGestureTestId(`slot-${slotIndex}-drag`),
      [
        { state: State.BEGAN, translationX: 0 },
        { state: State.ACTIVE, translationX: 0 },
        ...offsetMinutes.map(translationX => ({ translationX })),
        { state: endState },
      ],
    ),
  );
}

/** Opens the slot's sheet and types into one field. */
export async function typeInSlot(
  slotIndex: number,
  label: string,
  text: string,
) {
  await pressButton(new RegExp(`^Slot ${slotIndex}:`));
  const [field] = await screen.findAllByLabelText(label);
  fireEvent.changeText(field!, text);
}
