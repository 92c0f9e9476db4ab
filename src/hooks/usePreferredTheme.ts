import { useColorScheme } from 'react-native';

import type { AppTheme } from '@/theme/themes';
import { DARK_THEME, LIGHT_THEME } from '@/theme/themes';

import { usePreference } from './usePreference';

export function usePreferredTheme(): AppTheme {
  const systemScheme = useColorScheme();
  const preference = usePreference('theme');
  const scheme = preference === 'system' ? systemScheme : preference;
  return scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}
