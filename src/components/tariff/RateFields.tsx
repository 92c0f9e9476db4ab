import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { listRates } from '@/domain/tariff/rates';
import { usePlantClockTimes } from '@/hooks/usePlantClockTimes';
import { SPACING } from '@/theme/metrics';
import type { Band } from '@/types/tariff';

import { PRICE_FIELDS } from './chartLayout';
import { describeTimes } from './describeTariff';
import { RateField } from './RateField';
import type { TariffSectionProps } from './TariffSectionProps';

interface RateFieldsProps extends TariffSectionProps {
  /** Bands that share a price here share a field, whatever the owner types. */
  referenceBands: Band[];
}

export function RateFields({
  referenceBands,
  ...sectionProps
}: RateFieldsProps): ReactElement {
  const { t } = useTranslation();
  const toPlantClock = usePlantClockTimes();
  const rates = listRates(referenceBands);
  const hasFlatExport =
    new Set(referenceBands.map(band => band.exportP)).size === 1;
  const listHours = (bands: Band[]): string[] =>
    bands.map(band => describeTimes(toPlantClock(band, band.timeBasis)));
  return (
    <>
      <SectionTitle title={t('tariff.rates.title')} />
      {hasFlatExport ? (
        <Card style={styles.grid}>
          {rates.map(({ name, importP, bands }) => (
            <RateField
              {...sectionProps}
              key={importP}
              name={t(`tariff.rates.${name}.importP`)}
              hint={listHours(bands).join('\n')}
              field="importP"
              bands={bands}
            />
          ))}
          <RateField
            {...sectionProps}
            name={t('tariff.rates.export')}
            hint={t('tariff.allDay')}
            field="exportP"
            bands={referenceBands}
          />
        </Card>
      ) : (
        rates.map(({ name, importP, bands }) => (
          <Card key={importP}>
            <View style={styles.heading}>
              <Text role="heading" variant="strong">
                {t(`tariff.rates.${name}.importP`)}
              </Text>
              <Text variant="caption">{listHours(bands).join(', ')}</Text>
            </View>
            <View style={styles.grid}>
              {PRICE_FIELDS.map(field => (
                <RateField
                  {...sectionProps}
                  key={field}
                  name={t(`tariff.rates.${name}.${field}`)}
                  label={t(`tariff.rates.${field}`)}
                  field={field}
                  bands={bands}
                />
              ))}
            </View>
          </Card>
        ))
      )}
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 1.5 * SPACING },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING,
  },
});
