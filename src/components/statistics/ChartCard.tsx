import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Metric } from '@/components/ui/Metric';
import { CHART_SERIES, SERIES_COLORS } from '@/theme/energySeries';
import { GUTTER, SPACING } from '@/theme/metrics';
import type { EnergyTotals } from '@/types/energy';
import type { PeriodComparison } from '@/types/statistics';
import { getEnergyQuantity } from '@/utils/format';

import type { BarChartProps } from './BarChart';
import { BarChart } from './BarChart';
import { ChangeLabel } from './ChangeLabel';

interface ChartCardProps extends BarChartProps {
  totals: EnergyTotals;
  comparison?: PeriodComparison;
}

/** A chart below its totals, which give way to the values of a selected group. */
export function ChartCard({
  totals,
  comparison,
  ...chart
}: ChartCardProps): ReactElement {
  const { t } = useTranslation();
  const { name, groups, selectedIndex } = chart;
  const selectedGroup =
    selectedIndex === undefined ? undefined : groups[selectedIndex];
  return (
    <Card style={styles.card}>
      <View style={styles.metrics}>
        {CHART_SERIES[name].map(key => {
          const changePercent = comparison?.changePercents[key];
          return (
            <View key={key} testID={`total-${key}`} style={styles.metric}>
              <Metric
                label={t(`statistics.series.${key}`)}
                dotColor={SERIES_COLORS[key]}
                {...getEnergyQuantity((selectedGroup?.totals ?? totals)[key])}
              />
              <View style={styles.detail}>
                {!selectedGroup && changePercent !== undefined && (
                  <ChangeLabel changePercent={changePercent} />
                )}
              </View>
            </View>
          );
        })}
      </View>
      <BarChart {...chart} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: GUTTER - 2, paddingBottom: 1.5 * SPACING },
  metrics: { flexDirection: 'row', gap: SPACING },
  metric: { flex: 1 },
  detail: { minHeight: 14 },
});
