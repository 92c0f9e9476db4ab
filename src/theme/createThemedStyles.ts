import { StyleSheet } from 'react-native';

import type { Palette } from './palette';
import { DARK_PALETTE, LIGHT_PALETTE } from './palette';
import { useAppTheme } from './themes';

/** Returns a hook that gives the style sheet of the current theme. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(getStyles: (colors: Palette) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(getStyles(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(getStyles(DARK_PALETTE));
  return function useStyles(): Styles {
    return useAppTheme().dark ? darkStyles : lightStyles;
  };
}
