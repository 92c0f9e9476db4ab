import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/palette';

import { Dot } from './Dot';
import { Text } from './Text';

interface MetricProps {
  label: string;
  value: string;
  unit?: string;
  /** A legend dot before the label. */
  dotColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** A large value below a small label. */
export function Metric({
  label,
  value,
  unit,
  dotColor,
  style,
}: MetricProps): ReactElement {
  return (
    <View accessible style={style}>
      <View style={styles.label}>
        {dotColor && <Dot color={dotColor} />}
        <Text variant="caption" style={styles.labelText}>
          {label}
        </Text>
      </View>
      <Text variant="value">
        {value}
        {unit && <Text variant="caption"> {unit}</Text>}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  labelText: { flexShrink: 1 },
});
