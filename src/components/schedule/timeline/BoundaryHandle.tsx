import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import { SLOT_STEP_MINUTES } from '@/domain/schedule/slots';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { MIN_TARGET_SIZE, PILL_RADIUS } from '@/theme/metrics';
import type { ScheduleSlot } from '@/types/schedule';
import { MINUTES_PER_DAY, toMinuteOfDay } from '@/utils/clockTime';

import { getHandleLayout } from './geometry';
import type { BoundaryDrag } from './useBoundaryDrag';
import { useBoundaryDrag } from './useBoundaryDrag';

interface BoundaryHandleProps extends BoundaryDrag {
  slot: ScheduleSlot;
  isSelected: boolean;
  hasFault: boolean;
}

const STEM_HEIGHT = 10;
const KNOB_WIDTH = 16;
const KNOB_HEIGHT = 26;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export const HANDLE_ROW_HEIGHT = STEM_HEIGHT + KNOB_HEIGHT + 2;

/** A knob below the chart, with a stem that points at the slot's start. */
export function BoundaryHandle({
  slot,
  isSelected,
  hasFault,
  ...drag
}: BoundaryHandleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { arrayIndex, startMinutes, chartWidth, onSelect, onMove } = drag;
  const gesture = useBoundaryDrag(drag).withTestId(`slot-${slot.index}-drag`);
  const layout = useDerivedValue(() =>
    getHandleLayout(startMinutes.get(), arrayIndex, chartWidth),
  );
  const targetSpan = useAnimatedStyle(() => ({
    left: layout.get().targetLeft,
    width: layout.get().targetWidth,
  }));
  const knobOffset = useAnimatedStyle(() => {
    const { handleX, targetLeft } = layout.get();
    return { left: handleX - targetLeft - KNOB_WIDTH / 2 };
  });
  const stemTransform = useAnimatedStyle(() => {
    const { boundaryX, handleX } = layout.get();
    const run = boundaryX - handleX;
    return {
      transform: [
        { translateX: (boundaryX + handleX) / 2 },
        { rotate: `${Math.atan2(run, STEM_HEIGHT)}rad` },
        { scaleY: Math.hypot(run, STEM_HEIGHT) / STEM_HEIGHT },
      ],
    };
  });

  return (
    <>
      <Animated.View
        style={[styles.stem, isSelected && styles.selected, stemTransform]}
      />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View
          accessible
          tabIndex={0}
          // iOS maps this to its Adjustable trait, and does not map role="slider".
          accessibilityRole="adjustable"
          aria-label={t('schedule.timeline.handle', { index: slot.index })}
          aria-valuemin={0}
          aria-valuemax={MINUTES_PER_DAY}
          aria-valuenow={toMinuteOfDay(slot.start)}
          aria-valuetext={slot.start}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            onMove(
              actionName === 'increment'
                ? SLOT_STEP_MINUTES
                : -SLOT_STEP_MINUTES,
            )
          }
          onFocus={onSelect}
          style={[styles.target, targetSpan]}
        >
          <Animated.View
            style={[
              styles.knob,
              hasFault && styles.faulty,
              isSelected && styles.selected,
              knobOffset,
            ]}
          >
            <View style={styles.grip} />
          </Animated.View>
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  stem: {
    position: 'absolute',
    left: -0.75,
    width: 1.5,
    height: STEM_HEIGHT,
    backgroundColor: colors.outline,
  },
  target: { position: 'absolute', height: MIN_TARGET_SIZE },
  knob: {
    top: STEM_HEIGHT,
    width: KNOB_WIDTH,
    height: KNOB_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.onSurfaceVariant,
  },
  grip: {
    width: 2,
    height: 10,
    borderRadius: 1,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.inverseSurface },
  faulty: { backgroundColor: colors.error },
}));
