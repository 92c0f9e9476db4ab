import type { ReactElement } from 'react';
import { G, Rect, Text as SvgText } from 'react-native-svg';

import type { ColorName } from '@/theme/palette';
import { useAppTheme } from '@/theme/themes';
import { FONTS } from '@/theme/typography';
import { formatPrice } from '@/utils/format';

import type { PriceSeries } from './chartLayout';

interface PriceBarsProps {
  series: PriceSeries;
  columnWidth: number;
  color: ColorName;
  /** Bars at this price are solid and labelled in colour. The rest are faint. */
  bestPriceP: number;
}

export const FAINT_BAR_OPACITY = 0.38;

const BAR_WIDTH_RATIO = 0.7;
const MIN_BAR_HEIGHT = 3;
const LABEL_FONT_SIZE = 11;
const LABEL_CHARACTER_WIDTH = 6;
const MIN_LABEL_WIDTH = 20;
const LABEL_GAP = 5;

export function PriceBars({
  series: { runs, baselineY, pointsPerPenny },
  columnWidth,
  color,
  bestPriceP,
}: PriceBarsProps): ReactElement {
  const { colors } = useAppTheme();
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  return (
    <G>
      {runs.map(({ startIndex, halfHourCount, priceP }) => {
        const isBest = priceP === bestPriceP;
        const height = Math.max(
          MIN_BAR_HEIGHT,
          Math.abs(priceP) * pointsPerPenny,
        );
        const topY = priceP < 0 ? baselineY : baselineY - height;
        const width = halfHourCount * columnWidth;
        const label = formatPrice(Math.round(priceP * 10) / 10);
        const hasRoomForLabel =
          width >=
          Math.max(MIN_LABEL_WIDTH, label.length * LABEL_CHARACTER_WIDTH);
        return (
          <G key={startIndex}>
            {Array.from({ length: halfHourCount }, (_, offset) => (
              <Rect
                key={offset}
                x={(startIndex + offset + 0.5) * columnWidth - barWidth / 2}
                y={topY}
                width={barWidth}
                height={height}
                rx={barWidth / 2}
                fill={colors[color]}
                opacity={isBest ? 1 : FAINT_BAR_OPACITY}
              />
            ))}
            {hasRoomForLabel && (
              <SvgText
                x={startIndex * columnWidth + width / 2}
                y={topY - LABEL_GAP}
                textAnchor="middle"
                fontFamily={FONTS.semiBold}
                fontSize={LABEL_FONT_SIZE}
                fill={isBest ? colors[color] : colors.onSurfaceVariant}
              >
                {label}
              </SvgText>
            )}
          </G>
        );
      })}
    </G>
  );
}
