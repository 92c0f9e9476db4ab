import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TimeField } from '@/components/ui/TimeField';
import { SPACING } from '@/theme/metrics';

type TimeRangeField = 'start' | 'end';

interface TimeRangeFieldsProps {
  /** The times as typed. */
  value: Record<TimeRangeField, string>;
  stepMinutes: number;
  getError: (field: TimeRangeField) => string | undefined;
  onChange: (changes: Partial<Record<TimeRangeField, string>>) => void;
}

const FIELDS: TimeRangeField[] = ['start', 'end'];

/** Two time fields, side by side where the screen is wide enough. */
export function TimeRangeFields({
  value,
  stepMinutes,
  getError,
  onChange,
}: TimeRangeFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {FIELDS.map(field => (
        <TimeField
          key={field}
          label={t(`common.timeRange.${field}`)}
          placeholder="--:--"
          value={value[field]}
          stepMinutes={stepMinutes}
          error={getError(field)}
          onChangeText={text => onChange({ [field]: text })}
          style={styles.field}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING },
  field: { flexGrow: 1, flexBasis: 144 },
});
