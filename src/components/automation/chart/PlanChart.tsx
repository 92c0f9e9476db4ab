import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { GestureResponderEvent } from 'react-native';
import { StyleSheet, View } from 'react-native';

import { ACTION_STYLES } from '@/components/schedule/describeSlot';
import { Text } from '@/components/ui/Text';
import type { PlanPoint } from '@/types/plan';
import { clamp } from '@/utils/math';

import { ChartMarks } from './ChartMarks';
import type { ChartLabel } from './layout';
import {
  BAR_BOTTOM,
  createScale,
  LABEL_WIDTH,
  listChartLabels,
} from './layout';
import { TimeAxis } from './TimeAxis';

/** The share of a label's box that its text fills, at most. */
const LABEL_TEXT_RATIO = 0.7;

interface PlanChartProps {
  points: PlanPoint[];
  selectedPoint: PlanPoint | undefined;
  onSelect: (point: PlanPoint | undefined) => void;
}

function Label({
  label,
  chartWidth,
}: {
  label: ChartLabel;
  chartWidth: number;
}): ReactElement {
  const margin = (LABEL_WIDTH * LABEL_TEXT_RATIO) / 2;
  const left = clamp(label.x, margin, chartWidth - margin) - LABEL_WIDTH / 2;
  return (
    <Text
      variant="small"
      align="center"
      maxFontSizeMultiplier={1.2}
      color={label.action ? ACTION_STYLES[label.action].color : 'battery'}
      style={[styles.label, { left, top: label.top }]}
    >
      {label.text}
    </Text>
  );
}

/** A tap selects a half hour, and a second tap on it clears the selection. */
export function PlanChart({
  points,
  selectedPoint,
  onSelect,
}: PlanChartProps): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const scale = createScale(points, width);
  const socs = points.map(({ soc }) => Math.round(soc));
  const selectedIndex = selectedPoint ? points.indexOf(selectedPoint) : -1;

  function handleTap({ nativeEvent }: GestureResponderEvent): void {
    const index = Math.floor(nativeEvent.locationX / scale.stepWidth);
    const isSelected = selectedPoint && Math.abs(index - selectedIndex) <= 1;
    onSelect(isSelected ? undefined : points[index]);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('automation.chart.label', {
        start: socs[0],
        min: Math.min(...socs),
        max: Math.max(...socs),
      })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleTap}
    >
      <View style={styles.plot}>
        <ChartMarks
          points={points}
          scale={scale}
          width={width}
          selectedIndex={selectedIndex}
        />
        {listChartLabels(points, scale).map(label => (
          <Label
            key={`${label.x} ${label.top}`}
            label={label}
            chartWidth={width}
          />
        ))}
        <TimeAxis start={points[0]?.start ?? 0} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Touches go to the parent, so that `locationX` is relative to the chart.
  plot: { minHeight: BAR_BOTTOM, pointerEvents: 'none' },
  label: { position: 'absolute', width: LABEL_WIDTH },
});
