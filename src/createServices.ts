import type { AppStore } from '@/store';
import { loadStore } from '@/store';
import { initializeTranslations } from '@/translations';
import type { Adapters } from '@/types/adapters';
import type { Database } from '@/types/database';
import type { Services } from '@/types/services';
import { createKeyedMutex } from '@/utils/createKeyedMutex';

export interface AppServices extends Services {
  store: AppStore;
}

/** Prepares everything that screens and background work need, without any UI. */
export async function createServices(
  database: Database,
  adapters: Adapters,
): Promise<AppServices> {
  const [store] = await Promise.all([
    loadStore(adapters.preferenceStorage),
    initializeTranslations(),
  ]);
  return {
    ...adapters,
    database,
    store,
    runExclusive: createKeyedMutex(),
    getPreferences: () => store.getState().preferences,
  };
}
