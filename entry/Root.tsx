import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { SystemBars } from 'react-native-edge-to-edge';

import { App } from '@/App';
import { ProAdBanner } from '@/components/pro/ProAdBanner';

import type { ServicesLoader } from './createServicesLoader';

interface RootProps {
  loadServices: ServicesLoader;
}

export function Root({ loadServices }: RootProps): ReactElement {
  const [servicesPromise, setServicesPromise] = useState(loadServices);

  // iOS also mounts the app for a background start, in which loading can fail.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setServicesPromise(loadServices()),
    );
    return () => subscription.remove();
  }, [loadServices]);

  return (
    <App
      servicesPromise={servicesPromise}
      AdSlot={ProAdBanner}
      SystemBars={SystemBars}
      onReady={SplashScreen.hide}
    />
  );
}
