import { useTheme } from 'react-native-paper';

import type { Palette } from './palette';
import { DARK_PALETTE, LIGHT_PALETTE } from './palette';

/**
 * The palettes use Material 3's colour names. They do not extend `MD3LightTheme`
 * or `MD3DarkTheme`, because importing either puts all of Paper in the bundle.
 */
export interface AppTheme {
  dark: boolean;
  colors: Palette;
}

export const LIGHT_THEME: AppTheme = { dark: false, colors: LIGHT_PALETTE };
export const DARK_THEME: AppTheme = { dark: true, colors: DARK_PALETTE };

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
