import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Rect, Text as SvgText } from 'react-native-svg';

import { applyOpacity } from '@/theme/palette';
import { useAppTheme } from '@/theme/themes';
import { FONTS } from '@/theme/typography';
import type { BandCoverageIssue } from '@/types/tariff';
import { MINUTES_PER_DAY } from '@/utils/clockTime';
import { listDaySegments } from '@/utils/listDaySegments';

interface FaultRegionProps {
  /** Its times are on the plant's clock. */
  fault: BandCoverageIssue;
  chartWidth: number;
  height: number;
}

const MIN_LABELLED_WIDTH = 16;

/** Outlines a gap or an overlap on the price chart. */
export function FaultRegion({
  fault,
  chartWidth,
  height,
}: FaultRegionProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const pointsPerMinute = chartWidth / MINUTES_PER_DAY;
  const isOverlap = fault.cause === 'overlap';
  return (
    <G>
      {listDaySegments(fault).map(({ startMinute, minuteCount }) => {
        const x = startMinute * pointsPerMinute;
        const width = minuteCount * pointsPerMinute;
        const outline = {
          x: x + 1,
          y: 1,
          width: width - 2,
          height: height - 2,
        };
        return (
          <G key={startMinute}>
            {isOverlap && <Rect {...outline} rx={4} fill={colors.surface} />}
            <Rect
              {...outline}
              rx={4}
              fill={applyOpacity(colors.error, isOverlap ? 0.2 : 0.08)}
              stroke={colors.error}
              strokeDasharray={isOverlap ? undefined : '4 3'}
            />
            {width >= MIN_LABELLED_WIDTH && (
              <SvgText
                transform={`translate(${x + width / 2 + 4} ${height / 2}) rotate(-90)`}
                textAnchor="middle"
                fontFamily={FONTS.semiBold}
                fontSize={11}
                fill={colors.error}
              >
                {t(`tariff.chart.${fault.cause}`)}
              </SvgText>
            )}
          </G>
        );
      })}
    </G>
  );
}
