import type { ReactElement } from 'react';
import { useId } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { BRAND_COLORS, BRAND_MARK } from '@/theme/brand';

const { viewBoxSize, strokeWidth, sun, rays, slot } = BRAND_MARK;

interface BrandMarkProps {
  size: number;
}

export function BrandMark({ size }: BrandMarkProps): ReactElement {
  const gradientId = useId();
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}
      aria-hidden
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={BRAND_COLORS.sunTop} />
          <Stop offset="1" stopColor={BRAND_COLORS.sunBottom} />
        </LinearGradient>
      </Defs>
      <Path d={sun} fill={`url(#${gradientId})`} />
      <G fill="none" strokeWidth={strokeWidth} strokeLinecap="round">
        <Path d={rays} stroke={BRAND_COLORS.rays} />
        <Path d={slot} stroke={BRAND_COLORS.slot} />
      </G>
    </Svg>
  );
}
