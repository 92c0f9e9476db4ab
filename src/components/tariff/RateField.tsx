import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { listBandIssues } from '@/domain/tariff/tariffDraft';
import type { Band } from '@/types/tariff';

import type { PriceField } from './chartLayout';
import { describeFieldIssue } from './describeTariff';
import type { TariffSectionProps } from './TariffSectionProps';

interface RateFieldProps extends TariffSectionProps {
  /** Names the field to screen readers and in its error. */
  name: string;
  /** Defaults to `name`. */
  label?: string;
  hint?: string;
  field: PriceField;
  bands: Band[];
}

/** One field that sets a price in several bands. */
export function RateField({
  name,
  label = name,
  hint,
  field,
  bands,
  draft,
  check,
  onChange,
}: RateFieldProps): ReactElement | null {
  const starts = bands.map(({ start }) => start);
  const bandIndex = draft.bands.findIndex(({ start }) =>
    starts.includes(start),
  );
  const band = draft.bands[bandIndex];
  if (!band) {
    return null;
  }
  const issues = listBandIssues(check.issues, bandIndex);
  return (
    <TextField
      label={label}
      aria-label={name}
      unit="p"
      inputMode="decimal"
      selectTextOnFocus
      value={band[field]}
      hint={hint}
      error={describeFieldIssue(band, field, issues, name)}
      onChangeText={text =>
        onChange({
          bands: draft.bands.map(other =>
            starts.includes(other.start) ? { ...other, [field]: text } : other,
          ),
        })
      }
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: '40%' } });
