import type { ReactElement } from 'react';
import type { TextAnchor } from 'react-native-svg';
import { Rect, Text } from 'react-native-svg';

import type { ColorName } from '@/theme/palette';
import { useAppTheme } from '@/theme/themes';
import { FONTS } from '@/theme/typography';

export const CANVAS_WIDTH = 320;
export const CANVAS_HEIGHT = 136;

interface LabelProps {
  text: string;
  x: number;
  y: number;
  color?: ColorName;
  anchor?: TextAnchor;
  size?: number;
}

/** Grey labels are light, and coloured labels are bold. */
export function Label({
  text,
  x,
  y,
  color = 'onSurfaceVariant',
  anchor = 'middle',
  size = 11,
}: LabelProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text
      x={x}
      y={y}
      fill={colors[color]}
      textAnchor={anchor}
      fontSize={size}
      fontFamily={color === 'onSurfaceVariant' ? FONTS.medium : FONTS.semiBold}
    >
      {text}
    </Text>
  );
}

export interface Bar {
  height: number;
  color: ColorName;
}

export function repeatBar(
  count: number,
  height: number,
  color: ColorName,
): Bar[] {
  return Array.from({ length: count }, () => ({ height, color }));
}

interface BarsProps {
  bars: Bar[];
  baseline: number;
  x?: number;
  width?: number;
}

/** Rounded bars that share `width` equally. */
export function Bars({
  bars,
  baseline,
  x = 0,
  width = CANVAS_WIDTH,
}: BarsProps): ReactElement[] {
  const { colors } = useAppTheme();
  const step = width / bars.length;
  return bars.map(({ height, color }, index) => (
    <Rect
      key={index}
      x={x + (index + 0.15) * step}
      y={baseline - height}
      width={0.7 * step}
      height={height}
      rx={0.35 * step}
      fill={colors[color]}
    />
  ));
}
