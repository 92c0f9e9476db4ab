import type { ReactElement } from 'react';
import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import { WALLPAPER_COLORS } from '@/theme/brand';
import { useAppTheme } from '@/theme/themes';

/** A sunrise over hills that fills its parent, in place of a home screen. */
export function Wallpaper(): ReactElement {
  const colors = WALLPAPER_COLORS[useAppTheme().dark ? 'dark' : 'light'];
  const gradientId = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 360 230"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.skyTop} />
          <Stop offset="0.75" stopColor={colors.skyBottom} />
        </LinearGradient>
      </Defs>
      <Rect width={360} height={230} fill={`url(#${gradientId})`} />
      <Circle cx={296} cy={142} r={62} fill={colors.sun} opacity={0.25} />
      <Circle cx={296} cy={142} r={34} fill={colors.sun} />
      <Path d="M0 138Q80 104 180 146T360 150V230H0Z" fill={colors.farHill} />
      <Path d="M0 196Q110 164 210 190T360 176V230H0Z" fill={colors.nearHill} />
    </Svg>
  );
}
