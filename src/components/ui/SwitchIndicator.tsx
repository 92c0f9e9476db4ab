import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { PILL_RADIUS } from '@/theme/metrics';

import { Spinner } from './Spinner';

interface SwitchIndicatorProps {
  isOn: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

const TRACK_WIDTH = 46;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** The picture of a switch. Its pressable parent has the switch role. */
export function SwitchIndicator({
  isOn,
  isBusy = false,
  isDisabled = false,
}: SwitchIndicatorProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) },
    ],
  }));
  return (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        isDisabled && styles.trackDisabled,
      ]}
    >
      <Animated.View style={[styles.thumb, thumbPosition]}>
        {isBusy && (
          <View style={styles.spinner}>
            <Spinner color="onSurface" />
          </View>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.outline,
  },
  trackOn: { backgroundColor: colors.primary },
  trackDisabled: { backgroundColor: colors.idle },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: PILL_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  spinner: { transform: [{ scale: 0.7 }] },
}));
