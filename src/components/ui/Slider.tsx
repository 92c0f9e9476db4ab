import CommunitySlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { useAppTheme } from '@/theme/themes';
import { clamp } from '@/utils/math';

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  color?: ColorName;
  isDisabled?: boolean;
  /** Called at each step of a drag. */
  onChange: (value: number) => void;
  /** Called when the drag ends. */
  onCommit?: (value: number) => void;
}

export function Slider({
  label,
  value,
  min,
  max,
  step,
  color = 'primary',
  isDisabled = false,
  onChange,
  onCommit,
}: SliderProps): ReactElement {
  const { colors } = useAppTheme();
  const clampedValue = clamp(value, min, max);
  return (
    <CommunitySlider
      tapToSeek
      accessibilityLabel={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={clampedValue}
      value={clampedValue}
      minimumValue={min}
      maximumValue={max}
      step={step}
      disabled={isDisabled}
      minimumTrackTintColor={colors[color]}
      maximumTrackTintColor={colors.outlineVariant}
      thumbTintColor={colors[color]}
      onValueChange={onChange}
      onSlidingComplete={onCommit}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TARGET_SIZE } });
