import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { PaperProvider, Portal } from 'react-native-paper';

import { RecoveryBoundary } from '@/components/RecoveryBoundary';
import { ToastHost } from '@/components/ui/ToastHost';
import { useActivePlant } from '@/hooks/useActivePlant';
import { ActivePlantContext } from '@/hooks/usePlant';
import { usePreferredTheme } from '@/hooks/usePreferredTheme';
import { useQuerySubscriptions } from '@/hooks/useQuerySubscriptions';
import { getNavigationTheme } from '@/theme/getNavigationTheme';
import { useAppTheme } from '@/theme/themes';
import type { EntryComponents } from '@/types/entryComponents';

import { AppEffects } from './AppEffects';
import { RootStack } from './navigation/RootStack';

interface NavigationProps {
  onReady?: () => void;
  children: ReactNode;
}

function Navigation({ onReady, children }: NavigationProps): ReactElement {
  const theme = useAppTheme();
  const plant = useActivePlant();
  return (
    <ActivePlantContext value={plant}>
      <NavigationContainer
        theme={getNavigationTheme(theme)}
        documentTitle={{ enabled: false }}
        onReady={onReady}
      >
        {/* Sheets render here, so that they can navigate and see the plant. */}
        <Portal.Host>
          <RootStack />
          <AppEffects />
          {children}
        </Portal.Host>
      </NavigationContainer>
    </ActivePlantContext>
  );
}

export function AppShell({
  SystemBars,
  onReady,
  children,
}: NavigationProps & Pick<EntryComponents, 'SystemBars'>): ReactElement {
  const theme = usePreferredTheme();
  useQuerySubscriptions();
  return (
    <PaperProvider theme={theme}>
      <SystemBars style={theme.dark ? 'light' : 'dark'} />
      <RecoveryBoundary onError={onReady}>
        <Navigation onReady={onReady}>{children}</Navigation>
      </RecoveryBoundary>
      <ToastHost />
    </PaperProvider>
  );
}
