import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import type { PlotScale } from '@/domain/statistics/barChart';
import { createSeriesPath } from '@/domain/statistics/barChart';
import { SERIES_COLORS } from '@/theme/energySeries';
import { useAppTheme } from '@/theme/themes';
import type { EnergyKey } from '@/types/statistics';

import type { ChartGroup } from './chartGroups';

interface BarPlotProps {
  groups: ChartGroup[];
  seriesKeys: EnergyKey[];
  scale: PlotScale;
  selectedIndex: number | undefined;
}

/** The gridlines and the bars. While a group is selected, the others fade. */
export function BarPlot({
  groups,
  seriesKeys,
  scale,
  selectedIndex,
}: BarPlotProps): ReactElement {
  const { colors } = useAppTheme();
  const { width, height } = scale;
  const groupWidth = width / groups.length;
  const hasSelection = selectedIndex !== undefined;
  return (
    <Svg width={width} height={height}>
      <Path
        d={`M0 0.5H${width}M0 ${height / 2}H${width}M0 ${height - 0.5}H${width}`}
        stroke={colors.outlineVariant}
      />
      {hasSelection && (
        <Rect
          x={selectedIndex * groupWidth}
          width={groupWidth}
          height={height}
          rx={4}
          fill={colors.onSurface}
          opacity={0.09}
        />
      )}
      {seriesKeys.map((key, seriesIndex) => {
        const values = groups.map(group => group.totals[key]);
        const selectedValues = values.map((value, index) =>
          index === selectedIndex ? value : undefined,
        );
        return (
          <G key={key} fill={colors[SERIES_COLORS[key]]}>
            <Path
              testID={`bars-${key}`}
              d={createSeriesPath(values, seriesIndex, scale)}
              opacity={hasSelection ? 0.35 : 1}
            />
            {hasSelection && (
              <Path d={createSeriesPath(selectedValues, seriesIndex, scale)} />
            )}
          </G>
        );
      })}
    </Svg>
  );
}
