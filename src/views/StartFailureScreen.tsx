import type { ReactElement } from 'react';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { DARK_THEME, LIGHT_THEME } from '@/theme/themes';
import common from '@/translations/en/common.json';

/** Shown when the services cannot start, so i18next may be uninitialised. */
export function StartFailureScreen({
  onReady,
}: {
  onReady?: () => void;
}): ReactElement {
  const isDark = useColorScheme() === 'dark';
  useEffect(() => onReady?.(), [onReady]);
  return (
    <ThemeProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
      <Screen>
        <EmptyState icon="lifebuoy" color="warning" {...common.startFailure} />
      </Screen>
    </ThemeProvider>
  );
}
