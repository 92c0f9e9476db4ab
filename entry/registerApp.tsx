import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Billing } from '@/types/adapters';

import { createServicesLoader } from './createServicesLoader';
import { registerPeriodicCheck } from './registerPeriodicCheck';
import { registerWidgetHandler } from './registerWidgetHandler';
import { Root } from './Root';

/** Call at module scope: the system may start the app for a task, with no UI. */
export function registerApp(billing: Billing): void {
  void preventAutoHideAsync();
  const loadServices = createServicesLoader(billing);
  registerPeriodicCheck(loadServices);
  registerWidgetHandler(loadServices);
  registerRootComponent(() => <Root loadServices={loadServices} />);
}
