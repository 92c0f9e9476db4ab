import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ACTION_STYLES } from '@/components/schedule/describeSlot';
import { Dot } from '@/components/ui/Dot';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/metrics';

const SERIES = [
  { name: 'battery', color: 'battery' },
  { name: 'price', color: 'idle' },
  { name: 'charge', color: ACTION_STYLES.charge.color },
  { name: 'sell', color: ACTION_STYLES.sell.color },
] as const;

export function ChartLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      {SERIES.map(({ name, color }) => (
        <View key={name} style={styles.entry}>
          <Dot color={color} />
          <Text variant="small" color="onSurfaceVariant">
            {t(`automation.chart.legend.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 1.5 * SPACING },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING / 2 },
});
