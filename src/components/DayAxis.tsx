import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';

const LABELS = ['00:00', '06:00', '12:00', '18:00', '24:00'];
const LAST_INDEX = LABELS.length - 1;

/** The time labels below a chart that runs from midnight to midnight. */
export function DayAxis(): ReactElement {
  return (
    <View aria-hidden style={styles.axis}>
      {LABELS.map((label, index) => (
        <Text
          key={label}
          variant="small"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={1}
          style={[
            styles.label,
            index === 0 && styles.first,
            index === LAST_INDEX && styles.last,
          ]}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row' },
  label: { flex: 2, textAlign: 'center' },
  first: { flex: 1, textAlign: 'left' },
  last: { flex: 1, textAlign: 'right' },
});
