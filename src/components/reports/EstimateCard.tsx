import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/metrics';
import { describeCosts } from '@/translations/describeCosts';
import type { CostEstimate } from '@/types/report';

export function EstimateCard({
  estimate,
}: {
  estimate: CostEstimate;
}): ReactElement {
  const { saving, comparison, breakdown, basis } = describeCosts(estimate);
  return (
    <Card>
      <View accessible>
        <Text variant="caption">{saving.label}</Text>
        <Text
          variant="display"
          color={estimate.savingP < 0 ? 'onSurface' : 'primary'}
        >
          {saving.amount}
        </Text>
        <Text variant="caption">{comparison}</Text>
      </View>
      <Divider />
      <View style={styles.breakdown}>
        {breakdown.map(({ label, amount }) => (
          <View accessible key={label} style={styles.line}>
            <Text style={styles.label}>{label}</Text>
            <Text variant="strong" style={styles.amount}>
              {amount}
            </Text>
          </View>
        ))}
      </View>
      <Divider />
      <Text variant="caption">{basis}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  breakdown: { gap: SPACING - 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING },
  label: { flex: 1 },
  amount: { fontVariant: ['tabular-nums'] },
});
