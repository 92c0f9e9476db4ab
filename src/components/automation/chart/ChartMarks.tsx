import type { ReactElement } from 'react';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';

import { ACTION_STYLES } from '@/components/schedule/describeSlot';
import { useAppTheme } from '@/theme/themes';
import type { PlanPoint } from '@/types/plan';

import type { ChartScale } from './layout';
import { BAR_BOTTOM, isTrade, SOC_BOTTOM, SOC_TOP } from './layout';

const GRIDLINE_SOCS = [0, 50, 100];
const BAR_WIDTH_RATIO = 0.72;

interface ChartMarksProps {
  points: PlanPoint[];
  scale: ChartScale;
  width: number;
  /** -1 when nothing is selected. */
  selectedIndex: number;
}

/** The dashed SOC line, and below it a bar for each half hour's import price. */
export function ChartMarks({
  points,
  scale,
  width,
  selectedIndex,
}: ChartMarksProps): ReactElement {
  const { colors } = useAppTheme();
  const { getX, getSocY, getBarY, stepWidth } = scale;
  const barWidth = stepWidth * BAR_WIDTH_RATIO;
  const markerIndex = Math.max(0, selectedIndex);
  const line = `M${points
    .map(({ soc }, index) => `${getX(index)},${getSocY(soc)}`)
    .join(' L')}`;
  return (
    <Svg width={width} height={BAR_BOTTOM}>
      {GRIDLINE_SOCS.map(soc => (
        <Line
          key={soc}
          x2={width}
          y1={getSocY(soc)}
          y2={getSocY(soc)}
          stroke={colors.outlineVariant}
          strokeOpacity={0.6}
        />
      ))}
      <Path
        d={`${line} V${SOC_BOTTOM} H${getX(0)} Z`}
        fill={colors.battery}
        fillOpacity={0.14}
      />
      <Path
        d={line}
        fill="none"
        stroke={colors.battery}
        strokeWidth={2}
        strokeDasharray="5 4"
        strokeLinejoin="round"
      />
      {selectedIndex >= 0 && (
        <Line
          x1={getX(selectedIndex)}
          x2={getX(selectedIndex)}
          y1={SOC_TOP}
          y2={BAR_BOTTOM}
          stroke={colors.onSurface}
        />
      )}
      {points.map((point, index) => {
        const y = getBarY(point.importP ?? 0);
        const color = isTrade(point)
          ? ACTION_STYLES[point.action].color
          : 'idle';
        return (
          <Rect
            key={point.start}
            x={getX(index) - barWidth / 2}
            y={y}
            width={barWidth}
            height={BAR_BOTTOM - y}
            rx={barWidth / 2.5}
            fill={colors[color]}
            fillOpacity={isTrade(point) || index === selectedIndex ? 1 : 0.55}
          />
        );
      })}
      <Circle
        cx={getX(markerIndex)}
        cy={getSocY(points[markerIndex]?.soc ?? 0)}
        r={Math.min(4, stepWidth / 2 + 0.5)}
        fill={colors.battery}
      />
    </Svg>
  );
}
