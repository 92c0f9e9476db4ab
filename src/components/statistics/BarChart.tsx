import i18next from 'i18next';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityActionEvent } from 'react-native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui/Text';
import { findGroupIndex, getAxisMaxKwh } from '@/domain/statistics/barChart';
import { useServices } from '@/hooks/useServices';
import type { ChartName } from '@/theme/energySeries';
import { CHART_SERIES } from '@/theme/energySeries';
import { GUTTER } from '@/theme/metrics';
import type { EnergyKey } from '@/types/statistics';
import { formatEnergy } from '@/utils/format';
import { clamp } from '@/utils/math';

import { BarPlot } from './BarPlot';
import type { ChartGroup } from './chartGroups';
import { GroupAxis, MAX_AXIS_FONT_SCALE } from './GroupAxis';

const PLOT_HEIGHTS: Record<ChartName, number> = {
  home: 120,
  grid: 84,
  battery: 84,
};
const VALUE_AXIS_WIDTH = 32;
const MAX_TAP_DISTANCE = 10;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface BarChartProps {
  name: ChartName;
  groups: ChartGroup[];
  selectedIndex: number | undefined;
  onSelect: (index: number | undefined) => void;
}

function describeGroup(
  { label, totals }: ChartGroup,
  seriesKeys: EnergyKey[],
): string {
  const values = seriesKeys
    .filter(key => totals[key] !== undefined)
    .map(
      key =>
        `${i18next.t(`statistics.series.${key}`)} ${formatEnergy(totals[key])}`,
    );
  return `${label}: ${values.join(', ') || i18next.t('statistics.bar.noData')}`;
}

/** A tap selects the nearest group. A screen reader steps through them as a slider. */
export function BarChart({
  name,
  groups,
  selectedIndex,
  onSelect,
}: BarChartProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  // The width inside a card, so that the first frame already has its bars.
  const [chartWidth, setChartWidth] = useState(
    useWindowDimensions().width - 4 * GUTTER,
  );
  const width = chartWidth - VALUE_AXIS_WIDTH;
  const height = PLOT_HEIGHTS[name];
  const seriesKeys = CHART_SERIES[name];
  const axisMaxKwh = getAxisMaxKwh(
    groups.map(group => group.totals),
    seriesKeys,
  );
  const selectedGroup =
    selectedIndex === undefined ? undefined : groups[selectedIndex];

  const tap = Gesture.Tap()
    .withTestId(`chart-${name}`)
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x }) => {
      const index = findGroupIndex(x, groups.length, width);
      haptics.playSelection();
      onSelect(index === selectedIndex ? undefined : index);
    });

  const stepSelection = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSelect(clamp((selectedIndex ?? -1) + step, 0, groups.length - 1));
  };

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        accessible
        // On iOS, role="slider" does not set the adjustable trait.
        accessibilityRole="adjustable"
        aria-label={t(`statistics.charts.${name}`)}
        aria-valuemin={0}
        aria-valuemax={groups.length}
        aria-valuenow={(selectedIndex ?? -1) + 1}
        aria-valuetext={
          selectedGroup
            ? describeGroup(selectedGroup, seriesKeys)
            : t('statistics.bar.unselected')
        }
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={stepSelection}
        onLayout={({ nativeEvent }) =>
          setChartWidth(nativeEvent.layout.width || chartWidth)
        }
      >
        <BarPlot
          groups={groups}
          seriesKeys={seriesKeys}
          scale={{ width, height, axisMaxKwh }}
          selectedIndex={selectedIndex}
        />
        {[0.5, 1].map(fraction => (
          <Text
            key={fraction}
            variant="small"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
            style={[styles.valueLabel, { top: height * (1 - fraction) }]}
          >
            {axisMaxKwh * fraction}
          </Text>
        ))}
        <GroupAxis
          groups={groups}
          width={width}
          selectedIndex={selectedIndex}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  valueLabel: { position: 'absolute', right: 0, marginTop: -7 },
});
