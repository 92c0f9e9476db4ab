import type { ReactElement } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { EmptyState } from '@/components/ui/EmptyState';
import { DARK_THEME, LIGHT_THEME } from '@/theme/themes';
import { tabLockStore } from '@dev/startup/tabLock';

import { useFakeState } from './useFakeState';

/** Covers the app, which cannot start while another tab has the database. */
export function SecondTabScreen(): ReactElement | null {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const { isWaiting } = useFakeState(tabLockStore);
  if (!isWaiting) {
    return null;
  }
  const backgroundColor = theme.colors.background;
  return (
    <ThemeProvider theme={theme}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>
        <EmptyState
          icon="tab"
          title="Sunslot is open in another tab"
          message="The browser preview runs in one tab at a time. Close the other tab, and this one starts by itself."
        />
      </View>
    </ThemeProvider>
  );
}
