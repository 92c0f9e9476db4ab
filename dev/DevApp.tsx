import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';

import { App } from '@/App';
import { ProAdBanner } from '@/components/pro/ProAdBanner';
import { useAppTheme } from '@/theme/themes';

import { DevOverlay } from './overlay/DevOverlay';
import { SecondTabScreen } from './overlay/SecondTabScreen';
import { fakes, startServices } from './startup/startServices';

const servicesPromise = startServices();

/** Expo Go lacks the native module of the release's `SystemBars`. */
function ThemedStatusBar(): ReactElement {
  const { dark } = useAppTheme();
  return <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />;
}

export function DevApp(): ReactElement {
  return (
    <>
      <App
        servicesPromise={servicesPromise}
        AdSlot={ProAdBanner}
        SystemBars={ThemedStatusBar}
      >
        <DevOverlay fakes={fakes} />
      </App>
      <SecondTabScreen />
    </>
  );
}
