import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { GUTTER, SPACING } from '@/theme/metrics';

interface SliderRowProps {
  title: string;
  value: number;
  max: number;
  step: number;
  formatValue: (value: number) => string;
  onCommit: (value: number) => void;
}

export function SliderRow({
  title,
  value,
  max,
  step,
  formatValue,
  onCommit,
}: SliderRowProps): ReactElement {
  const [draggedValue, setDraggedValue] = useState<number>();
  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        <Text variant="strong">{title}</Text>
        <Text variant="strong" color="primary">
          {formatValue(draggedValue ?? value)}
        </Text>
      </View>
      <Slider
        label={title}
        value={value}
        min={0}
        max={max}
        step={step}
        onChange={setDraggedValue}
        onCommit={committedValue => {
          setDraggedValue(undefined);
          onCommit(committedValue);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER, paddingTop: 1.5 * SPACING },
  titles: { flexDirection: 'row', justifyContent: 'space-between' },
});
