import type { Theme } from '@react-navigation/native';
import { DefaultTheme } from '@react-navigation/native';

import type { AppTheme } from './themes';

export function getNavigationTheme({ dark, colors }: AppTheme): Theme {
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}
