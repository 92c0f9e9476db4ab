import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TextField } from '@/components/ui/TextField';
import { listRates } from '@/domain/tariff/rates';
import { listBandIssues } from '@/domain/tariff/tariffDraft';
import { usePlantClockTimes } from '@/hooks/usePlantClockTimes';
import { SPACING } from '@/theme/metrics';
import type { Band } from '@/types/tariff';

import type { PriceField } from './chartLayout';
import { describeFieldIssue, describeTimes } from './describeTariff';
import type { TariffSectionProps } from './TariffSectionProps';

interface RateFieldsProps extends TariffSectionProps {
  /** Bands that share a price here share a field, whatever the owner types. */
  referenceBands: Band[];
}

interface RateFieldProps extends TariffSectionProps {
  label: string;
  field: PriceField;
  bands: Band[];
}

/** One field that sets a price in several bands. */
function RateField({
  label,
  field,
  bands,
  draft,
  check,
  onChange,
}: RateFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const toPlantClock = usePlantClockTimes();
  const starts = bands.map(({ start }) => start);
  const bandIndex = draft.bands.findIndex(({ start }) =>
    starts.includes(start),
  );
  const band = draft.bands[bandIndex];
  if (!band) {
    return null;
  }
  const issues = listBandIssues(check.issues, bandIndex);
  const hours = bands
    .map(times => describeTimes(toPlantClock(times, draft.timeBasis)))
    .join(', ');
  return (
    <TextField
      label={label}
      unit="p"
      inputMode="decimal"
      selectTextOnFocus
      value={band[field]}
      hint={bands.length === draft.bands.length ? t('tariff.allDay') : hours}
      error={describeFieldIssue(band, field, issues, label)}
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

export function RateFields({
  referenceBands,
  ...sectionProps
}: RateFieldsProps): ReactElement {
  const { t } = useTranslation();
  const rates = listRates(referenceBands);
  const hasFlatExport =
    new Set(referenceBands.map(band => band.exportP)).size === 1;
  const fields: PriceField[] = hasFlatExport
    ? ['importP']
    : ['importP', 'exportP'];
  return (
    <>
      <SectionTitle title={t('tariff.rates.title')} />
      <Card>
        <View style={styles.grid}>
          {rates.flatMap(({ name, importP, bands }) =>
            fields.map(field => (
              <RateField
                {...sectionProps}
                key={`${field}:${importP}`}
                label={t(`tariff.rates.${name}.${field}`)}
                field={field}
                bands={bands}
              />
            )),
          )}
          {hasFlatExport && (
            <RateField
              {...sectionProps}
              label={t('tariff.rates.export')}
              field="exportP"
              bands={referenceBands}
            />
          )}
        </View>
      </Card>
      <Notice
        tone="info"
        icon="receipt-text-check-outline"
        title={t('tariff.rates.checkTitle')}
        message={t('tariff.rates.checkMessage')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING,
    rowGap: 1.5 * SPACING,
  },
  field: { flexGrow: 1, flexBasis: '40%' },
});
