import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { TextInput, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { PILL_RADIUS, SPACING } from '@/theme/metrics';
import { FONTS } from '@/theme/typography';
import type { ClockTime } from '@/types/time';
import { toClockTime } from '@/utils/clockTime';
import { clamp } from '@/utils/math';

import { toChartX } from './geometry';

interface BoundaryMarkerProps {
  start: ClockTime;
  arrayIndex: number;
  startMinutes: SharedValue<number[]>;
  chartWidth: number;
}

const BUBBLE_WIDTH = 64;
const BUBBLE_HEIGHT = 26;

export const MARKER_ROW_HEIGHT = BUBBLE_HEIGHT + 4;

/** Unlike `Text`, an input can change its text without a React render. */
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

/** The selected boundary's line and time, which follow a drag. */
export function BoundaryMarker({
  start,
  arrayIndex,
  startMinutes,
  chartWidth,
}: BoundaryMarkerProps): ReactElement {
  const styles = useStyles();
  const lineOffset = useAnimatedStyle(() => ({
    left: toChartX(startMinutes.get()[arrayIndex] ?? 0, chartWidth) - 1,
  }));
  const bubbleOffset = useAnimatedStyle(() => {
    const x = toChartX(startMinutes.get()[arrayIndex] ?? 0, chartWidth);
    const overhang = 1.5 * SPACING;
    return {
      left: clamp(
        x - BUBBLE_WIDTH / 2,
        -overhang,
        chartWidth - BUBBLE_WIDTH + overhang,
      ),
    };
  });
  const time = useAnimatedProps<TextInputProps & { text: string }>(() => ({
    text: toClockTime(startMinutes.get()[arrayIndex] ?? 0),
  }));

  return (
    <View aria-hidden style={styles.layer}>
      <Animated.View style={[styles.line, lineOffset]} />
      <Animated.View style={[styles.bubble, bubbleOffset]}>
        <AnimatedTextInput
          testID="selected-start-time"
          readOnly
          tabIndex={-1}
          allowFontScaling={false}
          defaultValue={start}
          animatedProps={time}
          style={styles.time}
        />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  line: {
    position: 'absolute',
    top: BUBBLE_HEIGHT / 2,
    bottom: 0,
    width: 2,
    backgroundColor: colors.inverseSurface,
  },
  bubble: {
    width: BUBBLE_WIDTH,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.inverseSurface,
  },
  time: {
    width: BUBBLE_WIDTH,
    height: BUBBLE_HEIGHT,
    padding: 0,
    textAlign: 'center',
    fontFamily: FONTS.bold,
    fontSize: 14,
    fontVariant: ['tabular-nums'],
    color: colors.inverseOnSurface,
  },
}));
