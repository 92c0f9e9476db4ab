import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as ReduxProvider } from 'react-redux';

import type { AppServices } from '@/createServices';
import { AdSlotContext } from '@/hooks/useAdSlot';
import { useAppFonts } from '@/hooks/useAppFonts';
import { ServicesContext } from '@/hooks/useServices';
import type { EntryComponents } from '@/types/entryComponents';
import { createQueryClient } from '@/utils/createQueryClient';
import { AppShell } from '@/views/AppShell';
import { StartFailureScreen } from '@/views/StartFailureScreen';

interface AppProps extends EntryComponents {
  servicesPromise: Promise<AppServices>;
  /** Called when the first screen is on show. */
  onReady?: () => void;
  /** Drawn above the screens, inside every provider. */
  children?: ReactNode;
}

export function App({
  servicesPromise,
  AdSlot,
  SystemBars,
  onReady,
  children,
}: AppProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [services, setServices] = useState<AppServices>();
  const [hasFailed, setHasFailed] = useState(false);
  const areFontsReady = useAppFonts();

  useEffect(() => {
    servicesPromise.then(setServices, () => setHasFailed(true));
  }, [servicesPromise]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {areFontsReady && hasFailed && !services && (
          <StartFailureScreen onReady={onReady} />
        )}
        {areFontsReady && services && (
          <ServicesContext value={services}>
            <ReduxProvider store={services.store}>
              <QueryClientProvider client={queryClient}>
                <AdSlotContext value={AdSlot}>
                  <AppShell SystemBars={SystemBars} onReady={onReady}>
                    {children}
                  </AppShell>
                </AdSlotContext>
              </QueryClientProvider>
            </ReduxProvider>
          </ServicesContext>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
