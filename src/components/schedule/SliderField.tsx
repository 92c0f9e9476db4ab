import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { GUTTER, SPACING } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';

interface SliderFieldProps {
  label: string;
  unit: string;
  text: string;
  /** What `text` means, or the last valid value. */
  value: number;
  min: number;
  max: number;
  step: number;
  color: ColorName;
  hint: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

/** A whole number that can be typed or dragged. */
export function SliderField({
  label,
  unit,
  text,
  hint,
  error,
  onChangeText,
  ...sliderProps
}: SliderFieldProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <TextField
          label={label}
          unit={unit}
          value={text}
          inputMode="numeric"
          selectTextOnFocus
          isInvalid={Boolean(error)}
          onChangeText={onChangeText}
          style={styles.field}
        />
        <View style={styles.slider}>
          <Slider
            {...sliderProps}
            label={label}
            onChange={value => onChangeText(String(value))}
          />
        </View>
      </View>
      <Text
        role={error ? 'alert' : undefined}
        variant="caption"
        color={error ? 'error' : undefined}
      >
        {error ?? hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: GUTTER },
  field: { width: 14 * SPACING },
  slider: { flex: 1, paddingBottom: 2 },
});
