import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Rect } from 'react-native-svg';

import { DayAxis } from '@/components/DayAxis';
import { Text } from '@/components/ui/Text';
import { useAppTheme } from '@/theme/themes';
import type { BandCoverageIssue, HalfHourPrice } from '@/types/tariff';
import { toClockTime } from '@/utils/clockTime';
import { formatPrice } from '@/utils/format';
import { HALF_HOURS_PER_DAY, MINUTES_PER_HALF_HOUR } from '@/utils/halfHours';
import { clamp } from '@/utils/math';

import type { PriceRun } from './chartLayout';
import { layOutPrices } from './chartLayout';
import { describeTimes } from './describeTariff';
import { FaultRegion } from './FaultRegion';
import { PriceBars } from './PriceBars';

interface PricePlotProps {
  prices: HalfHourPrice[];
  /** Their times are on the plant's clock. */
  faults: BandCoverageIssue[];
  height: number;
  selectedIndex?: number;
  onSelect?: (halfHourIndex: number) => void;
}

function describeRuns(runs: PriceRun[]): string {
  return runs
    .map(({ startIndex, halfHourCount, priceP }) => {
      const times = describeTimes({
        start: toClockTime(startIndex * MINUTES_PER_HALF_HOUR),
        end: toClockTime((startIndex + halfHourCount) * MINUTES_PER_HALF_HOUR),
      });
      return `${times} ${formatPrice(priceP)}`;
    })
    .join(', ');
}

/** A bar for each half hour of the day: import above, and export below. */
export function PricePlot({
  prices,
  faults,
  height,
  selectedIndex,
  onSelect,
}: PricePlotProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [width, setWidth] = useState(0);
  const columnWidth = width / HALF_HOURS_PER_DAY;
  const series = layOutPrices(prices, height);
  const isEmpty = prices.length === 0 && faults.length === 0;
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) =>
      onSelect?.(clamp(Math.floor(x / columnWidth), 0, HALF_HOURS_PER_DAY - 1)),
    );
  return (
    <View style={styles.plot}>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={t('tariff.chart.label', {
            importPrices: describeRuns(series.importP.runs),
            exportPrices: describeRuns(series.exportP.runs),
          })}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={[styles.canvas, { height }]}
        >
          {isEmpty && (
            <Text variant="caption" align="center">
              {t('tariff.chart.empty')}
            </Text>
          )}
          {!isEmpty && width > 0 && (
            <Svg width={width} height={height}>
              {selectedIndex !== undefined && (
                <Rect
                  x={selectedIndex * columnWidth - 1}
                  width={columnWidth + 2}
                  height={height}
                  rx={columnWidth / 2}
                  fill={colors.onSurface}
                  opacity={0.12}
                />
              )}
              <PriceBars
                series={series.importP}
                columnWidth={columnWidth}
                color="gridImport"
                bestPriceP={Math.min(...prices.map(price => price.importP))}
              />
              <PriceBars
                series={series.exportP}
                columnWidth={columnWidth}
                color="gridExport"
                bestPriceP={Math.max(...prices.map(price => price.exportP))}
              />
              {faults.map(fault => (
                <FaultRegion
                  key={fault.start}
                  fault={fault}
                  chartWidth={width}
                  height={height}
                />
              ))}
            </Svg>
          )}
        </View>
      </GestureDetector>
      <DayAxis />
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { gap: 6 },
  canvas: { justifyContent: 'center' },
});
