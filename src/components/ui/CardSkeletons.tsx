import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/themes';

import { Card } from './Card';
import { LoadingPulse } from './LoadingPulse';

const BAR_HEIGHT_PERCENTS = [30, 45, 38, 62, 80, 100, 88, 70, 52, 60, 42, 28];

interface BlockProps {
  width: DimensionValue;
  height: DimensionValue;
}

function Block(size: BlockProps): ReactElement {
  const backgroundColor = useAppTheme().colors.surfaceVariant;
  return <View style={[styles.block, size, { backgroundColor }]} />;
}

/** A card of `height` with the shapes of two figures and a bar chart. */
export function ChartSkeleton({ height }: { height: number }): ReactElement {
  const figure = (
    <View style={styles.lines}>
      <Block width="50%" height={12} />
      <Block width="70%" height={22} />
    </View>
  );
  return (
    <Card style={{ height }}>
      <LoadingPulse style={styles.chart}>
        <View style={styles.row}>
          {figure}
          {figure}
        </View>
        <View style={styles.bars}>
          {BAR_HEIGHT_PERCENTS.map(percent => (
            <Block key={percent} width="6%" height={`${percent}%`} />
          ))}
        </View>
      </LoadingPulse>
    </Card>
  );
}

/** A card with the shapes of `rowCount` list rows. */
export function ListSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <Card>
      <LoadingPulse style={styles.list}>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Block width={36} height={36} />
            <View style={styles.lines}>
              <Block width={index % 2 === 0 ? '70%' : '55%'} height={14} />
              <Block width="40%" height={10} />
            </View>
          </View>
        ))}
      </LoadingPulse>
    </Card>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: SPACING },
  row: { flexDirection: 'row', alignItems: 'center', gap: 1.5 * SPACING },
  lines: { flex: 1, gap: SPACING },
  chart: { flex: 1, gap: 3 * SPACING },
  bars: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  list: { gap: 3 * SPACING },
});
