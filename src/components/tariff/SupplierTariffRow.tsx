import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chevron } from '@/components/ui/Chevron';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { listRates } from '@/domain/tariff/rates';
import { usePlantClockTimes } from '@/hooks/usePlantClockTimes';
import { useServices } from '@/hooks/useServices';
import { GUTTER, SPACING } from '@/theme/metrics';
import type { SupplierTariff } from '@/types/tariff';
import { formatPrice } from '@/utils/format';

import { describePriceDate, describeTimes } from './describeTariff';
import { PriceSparkline } from './PriceSparkline';

interface SupplierTariffRowProps {
  tariff: SupplierTariff;
  regionCode?: string;
}

export function SupplierTariffRow({
  tariff,
  regionCode,
}: SupplierTariffRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toPlantClock = usePlantClockTimes();
  const bands = useServices().tariffFeed.getBands(tariff.code, regionCode);
  const [cheapestRate] = listRates(bands);
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('TariffEditor', { supplierCode: tariff.code })
      }
      style={styles.row}
    >
      <PriceSparkline bands={bands} />
      <View style={styles.text}>
        <Text variant="strong">{tariff.name}</Text>
        {cheapestRate && (
          <Text variant="caption" color="onSurface">
            <Text variant="label" color="gridImport">
              {formatPrice(cheapestRate.importP)}
            </Text>
            {t('tariff.list.hours', {
              hours: cheapestRate.bands
                .map(band => describeTimes(toPlantClock(band, band.timeBasis)))
                .join(', '),
            })}
          </Text>
        )}
        <Text variant="caption">{describePriceDate(tariff)}</Text>
      </View>
      <Chevron />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1.5 * SPACING,
    paddingHorizontal: GUTTER,
    paddingVertical: 1.5 * SPACING,
  },
  text: { flex: 1 },
});
