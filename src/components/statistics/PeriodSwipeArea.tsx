import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PeriodSelection } from '@/hooks/usePeriodSelection';
import { SPACING } from '@/theme/metrics';

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 64;

/** A flick counts as the distance that it would cover in this time. */
const FLICK_DURATION_S = 0.1;

/** How far the content follows the finger, as a fraction of its movement. */
const DRAG_RATIO = 0.5;
const BLOCKED_DRAG_RATIO = 0.1;

interface PeriodSwipeAreaProps {
  selection: PeriodSelection;
  children: ReactNode;
}

/** Changes period on a horizontal swipe, and leaves vertical ones to the scroll view. */
export function PeriodSwipeArea({
  selection,
  children,
}: PeriodSwipeAreaProps): ReactElement {
  const { isCurrent, showPrevious, showNext } = selection;
  const offsetX = useSharedValue(0);
  const swipe = Gesture.Pan()
    .withTestId('period-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const isBlocked = isCurrent && translationX < 0;
      offsetX.set(translationX * (isBlocked ? BLOCKED_DRAG_RATIO : DRAG_RATIO));
    })
    .onEnd(({ translationX, velocityX }, isSuccessful) => {
      const distance = translationX + velocityX * FLICK_DURATION_S;
      const isBlocked = isCurrent && distance < 0;
      if (isSuccessful && !isBlocked && Math.abs(distance) >= SWIPE_DISTANCE) {
        // The new period enters from the side that the finger left.
        offsetX.set(-Math.sign(distance) * SWIPE_DISTANCE);
        scheduleOnRN(distance > 0 ? showPrevious : showNext);
      }
      offsetX.set(withTiming(0));
    });
  const drag = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }],
  }));
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={[styles.area, drag]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flexGrow: 1, gap: SPACING } });
