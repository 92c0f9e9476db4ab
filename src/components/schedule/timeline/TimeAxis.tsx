import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';

const LABELS = ['00:00', '06:00', '12:00', '18:00', '24:00'];

/** The outer cells are half as wide, so each inner label is over its time. */
export function TimeAxis(): ReactElement {
  return (
    <View aria-hidden style={styles.axis}>
      {LABELS.map((label, index) => (
        <View
          key={label}
          style={[
            styles.cell,
            index === 0 && styles.firstCell,
            index === LABELS.length - 1 && styles.lastCell,
          ]}
        >
          <Text
            variant="small"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={1}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', marginTop: 4, pointerEvents: 'none' },
  cell: { flex: 2, alignItems: 'center' },
  firstCell: { flex: 1, alignItems: 'flex-start' },
  lastCell: { flex: 1, alignItems: 'flex-end' },
});
