import type { MD3Theme } from 'react-native-paper';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
} from 'react-native-paper';

import type { Palette } from './palette';
import { DARK_PALETTE, LIGHT_PALETTE } from './palette';
import { FONTS } from './typography';

export type AppTheme = MD3Theme & { colors: Palette };

function createTheme(base: MD3Theme, palette: Palette): AppTheme {
  return {
    ...base,
    fonts: configureFonts({
      config: {
        fontFamily: FONTS.regular,
        fontWeight: '400',
        letterSpacing: 0,
      },
    }),
    colors: {
      ...base.colors,
      ...palette,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.onPrimaryContainer,
      surfaceDisabled: palette.surfaceVariant,
      onSurfaceDisabled: palette.onSurfaceVariant,
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_PALETTE);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_PALETTE);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
