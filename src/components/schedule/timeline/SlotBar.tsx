import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { describeSlot } from '@/components/schedule/describeSlot';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { applyOpacity } from '@/theme/palette';
import { useAppTheme } from '@/theme/themes';
import type { ScheduleSlot } from '@/types/schedule';
import { MINUTES_PER_DAY } from '@/utils/clockTime';

import { CHART_HEIGHT, LABEL_HEIGHT, toBarHeight, toChartX } from './geometry';

interface SlotBarProps {
  slot: ScheduleSlot;
  /** The bar begins at this entry of `startMinutes`, or at midnight for -1. */
  arrayIndex: number;
  startMinutes: SharedValue<number[]>;
  chartWidth: number;
  hasFault: boolean;
  onPress?: () => void;
}

const BAR_GAP = 2;
const BAR_RADIUS = 6;
const LABEL_WIDTH = 40;
const LABEL_WIDTH_PER_CHARACTER = 9.5;

/** Screen readers skip it, because the slot's row says and does the same. */
export function SlotBar({
  slot,
  arrayIndex,
  startMinutes,
  chartWidth,
  hasFault,
  onPress,
}: SlotBarProps): ReactElement {
  const { colors } = useAppTheme();
  const color = colors[hasFault ? 'error' : describeSlot(slot).color];
  const label = `${slot.targetSoc}%`;
  const minLabelledWidth = label.length * LABEL_WIDTH_PER_CHARACTER;

  const getSpan = (minutes: number[]): { left: number; width: number } => {
    'worklet';
    const left = toChartX(minutes[arrayIndex] ?? 0, chartWidth);
    const right = toChartX(
      minutes[arrayIndex + 1] ?? MINUTES_PER_DAY,
      chartWidth,
    );
    const gap = Math.min(BAR_GAP, (right - left) / 2);
    return { left: left + gap / 2, width: right - left - gap };
  };
  const span = useAnimatedStyle(() => getSpan(startMinutes.get()));
  const labelVisibility = useAnimatedStyle(() => ({
    opacity: getSpan(startMinutes.get()).width >= minLabelledWidth ? 1 : 0,
  }));

  return (
    <Animated.View aria-hidden style={[styles.bar, span]}>
      <Touchable
        tabIndex={-1}
        disabled={!onPress}
        onPress={onPress}
        style={[styles.track, { backgroundColor: applyOpacity(color, 0.14) }]}
      >
        <Animated.View style={[styles.label, labelVisibility]}>
          <Text
            variant="label"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.labelText}
          >
            {label}
          </Text>
        </Animated.View>
        <View
          style={[
            styles.level,
            {
              height: toBarHeight(slot.targetSoc),
              backgroundColor: color,
            },
          ]}
        />
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', height: CHART_HEIGHT },
  track: {
    flex: 1,
    justifyContent: 'flex-end',
    borderRadius: BAR_RADIUS,
    overflow: 'hidden',
  },
  label: { width: LABEL_WIDTH, height: LABEL_HEIGHT, alignSelf: 'center' },
  labelText: { fontSize: 12 },
  level: { borderRadius: BAR_RADIUS },
});
