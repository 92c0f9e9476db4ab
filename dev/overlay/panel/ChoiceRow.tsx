import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { GUTTER, MIN_TARGET_SIZE, PILL_RADIUS, SPACING } from '@/theme/metrics';

interface ChoiceRowProps<Value> {
  title: string;
  choices: [value: Value, label: string][];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<const Value>({
  title,
  choices,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={title} style={styles.row}>
      <Text variant="strong">{title}</Text>
      <View style={styles.chips}>
        {choices.map(([choice, label]) => {
          const isSelected = choice === value;
          return (
            <Touchable
              key={label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(choice)}
              style={styles.target}
            >
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <Text
                  variant="label"
                  color={isSelected ? 'onPrimary' : 'onSurface'}
                >
                  {label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    paddingHorizontal: GUTTER,
    paddingTop: 1.5 * SPACING,
    paddingBottom: SPACING,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING },
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    paddingHorizontal: 1.5 * SPACING,
    paddingVertical: SPACING,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.surfaceVariant,
  },
  selectedChip: { backgroundColor: colors.primary },
}));
