import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { GUTTER, SPACING } from '@/theme/metrics';
import type { EnergyTotals } from '@/types/energy';

import { SelfPoweredRing } from './SelfPoweredRing';

export function SelfPoweredCard({
  totals,
}: {
  totals: EnergyTotals;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <SelfPoweredRing totals={totals} size="large" />
      <View style={styles.text}>
        <Text variant="strong">{t('statistics.selfPowered.title')}</Text>
        <Text variant="caption">{t('statistics.selfPowered.message')}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GUTTER,
    paddingVertical: 1.5 * SPACING,
  },
  text: { flex: 1 },
});
