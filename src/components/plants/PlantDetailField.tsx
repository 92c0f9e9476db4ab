import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';
import type {
  DetailFault,
  DetailField,
} from '@/domain/plant/parsePlantDetails';
import { DETAIL_RULES } from '@/domain/plant/parsePlantDetails';
import { formatNumber } from '@/utils/format';

interface PlantDetailFieldProps {
  field: DetailField;
  text: string;
  fault: DetailFault | undefined;
  reportedValue: number | undefined;
  onChangeText: (text: string) => void;
}

export function PlantDetailField({
  field,
  text,
  fault,
  reportedValue,
  onChangeText,
}: PlantDetailFieldProps): ReactElement {
  const { t } = useTranslation();
  const { unit, min, max } = DETAIL_RULES[field];
  const label = t(`plants.details.fields.${field}`);

  function getHint(): string | undefined {
    if (reportedValue === undefined) {
      return t('plants.details.unknown');
    }
    return text === String(reportedValue)
      ? undefined
      : t('plants.details.reported', { value: `${reportedValue} ${unit}` });
  }

  return (
    <TextField
      label={label}
      unit={unit}
      value={text}
      onChangeText={onChangeText}
      // The decimal keypad of iOS has no minus sign.
      keyboardType={min < 0 ? 'numbers-and-punctuation' : 'decimal-pad'}
      hint={getHint()}
      error={
        fault &&
        t(`input.${fault}`, {
          field: label,
          min: formatNumber(min),
          max: formatNumber(max),
        })
      }
    />
  );
}
