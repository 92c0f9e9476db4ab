import { fetch } from 'expo/fetch';
import { getRandomValues } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import preferenceStorage from 'expo-sqlite/kv-store';

import { bundledTariffFeed } from '@/adapters/bundledTariffFeed';
import { createNetwork } from '@/adapters/createNetwork';
import { haptics } from '@/adapters/haptics';
import { createNotifier } from '@/adapters/notifier/createNotifier';
import { onDeviceForecast } from '@/adapters/onDeviceForecast';
import { pdfExporter } from '@/adapters/pdfExporter';
import { reviewPrompt } from '@/adapters/reviewPrompt';
import { secureStorage } from '@/adapters/secureStorage';
import { systemClock as clock } from '@/adapters/systemClock';
import { createHomeScreenWidget } from '@/adapters/widget/createHomeScreenWidget';
import { createSunsynkCloud } from '@/api/sunsynk/createSunsynkCloud';
import type { AppServices } from '@/createServices';
import { createServices } from '@/createServices';
import { openDatabase } from '@/database/openDatabase';
import type { Billing } from '@/types/adapters';

import { memoizeUntilRejected } from './memoizeUntilRejected';

export type ServicesLoader = () => Promise<AppServices>;

/**
 * Loading reads no secret, so a locked keychain cannot fail it. The database is
 * unreadable until the first unlock after a restart; the next call tries again.
 */
export function createServicesLoader(billing: Billing): ServicesLoader {
  const adapters = {
    billing,
    clock,
    forecastSource: onDeviceForecast,
    haptics,
    network: createNetwork(),
    notifier: createNotifier(clock),
    pdfExporter,
    preferenceStorage,
    reviewPrompt,
    secureStorage,
    tariffFeed: bundledTariffFeed,
    widget: createHomeScreenWidget(clock),
  };
  return memoizeUntilRejected(async () => {
    const database = await openDatabase(await openDatabaseAsync('sunslot.db'));
    // Unlike React Native's fetch, Expo's can refuse a redirect.
    const cloud = createSunsynkCloud({
      fetch,
      database,
      clock,
      getRandomValues,
    });
    return createServices(database, { ...adapters, cloud });
  });
}
