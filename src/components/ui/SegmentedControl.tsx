import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { MIN_TARGET_SIZE, PILL_RADIUS, SPACING } from '@/theme/metrics';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Darkens the track, for use on a card. */
  isInset?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isInset = false,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isInset && styles.insetTrack]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="strong"
                align="center"
                color={isSelected ? 'primary' : 'onSurfaceVariant'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.surface,
  },
  insetTrack: { backgroundColor: colors.background },
  target: { flex: 1, minHeight: MIN_TARGET_SIZE, padding: SPACING / 2 },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: PILL_RADIUS },
  selected: { backgroundColor: colors.primaryContainer },
}));
