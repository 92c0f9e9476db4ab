import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Metric } from '@/components/ui/Metric';
import { getSelfPoweredPercent } from '@/domain/statistics/getSelfPoweredPercent';
import { useTodayTotals } from '@/hooks/useTodayTotals';
import { GUTTER, SPACING } from '@/theme/metrics';
import { getEnergyQuantity } from '@/utils/format';

export function TodayTotals(): ReactElement {
  const { t } = useTranslation();
  const totals = useTodayTotals() ?? {};
  return (
    <View style={styles.row}>
      <Metric
        label={t('dashboard.today.solar')}
        {...getEnergyQuantity(totals.genKwh)}
      />
      <Metric
        label={t('dashboard.today.used')}
        {...getEnergyQuantity(totals.loadKwh)}
      />
      <Metric
        label={t('dashboard.today.selfPowered')}
        value={String(getSelfPoweredPercent(totals) ?? '–')}
        unit="%"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING / 2,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING + 2,
  },
});
