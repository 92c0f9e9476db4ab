import type { PanGesture } from 'react-native-gesture-handler';
import { Gesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { snapStartMinute } from '@/domain/schedule/moveSlotStart';
import { useServices } from '@/hooks/useServices';
import { MINUTES_PER_DAY } from '@/utils/clockTime';

export interface BoundaryDrag {
  arrayIndex: number;
  /** Ascending. A drag changes it on the UI thread, with no React render. */
  startMinutes: SharedValue<number[]>;
  chartWidth: number;
  onSelect: () => void;
  /** Called once, when a drag ends at another step. */
  onMove: (deltaMinutes: number) => void;
}

/** A drag that moves this far vertically first belongs to the scroll view. */
const SCROLL_THRESHOLD = 12;
const DRAG_THRESHOLD = 2;

export function useBoundaryDrag({
  arrayIndex,
  startMinutes,
  chartWidth,
  onSelect,
  onMove,
}: BoundaryDrag): PanGesture {
  const { playSelection } = useServices().haptics;
  const originMinute = useSharedValue(0);

  const getStartMinute = (): number => {
    'worklet';
    return startMinutes.get()[arrayIndex] ?? 0;
  };
  const setStartMinute = (minute: number): void => {
    'worklet';
    startMinutes.set(
      startMinutes
        .get()
        .map((other, index) => (index === arrayIndex ? minute : other)),
    );
  };

  return Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
    .onBegin(() => {
      'worklet';
      originMinute.set(getStartMinute());
      scheduleOnRN(onSelect);
    })
    .onUpdate(({ translationX }) => {
      'worklet';
      const minute = snapStartMinute(
        startMinutes.get(),
        arrayIndex,
        originMinute.get() + (translationX / chartWidth) * MINUTES_PER_DAY,
      );
      if (minute !== getStartMinute()) {
        setStartMinute(minute);
        scheduleOnRN(playSelection);
      }
    })
    .onEnd((_, isCompleted) => {
      'worklet';
      const deltaMinutes = getStartMinute() - originMinute.get();
      if (!isCompleted) {
        setStartMinute(originMinute.get());
      } else if (deltaMinutes !== 0) {
        scheduleOnRN(onMove, deltaMinutes);
      }
    });
}
