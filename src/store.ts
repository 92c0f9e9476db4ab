import type { Store } from '@reduxjs/toolkit';
import { configureStore } from '@reduxjs/toolkit';
import {
  PERSIST,
  persistReducer,
  persistStore,
  REGISTER,
  REHYDRATE,
} from 'redux-persist';

import { preferencesSlice } from '@/slices/preferences';
import type { PreferenceStorage } from '@/types/adapters';
import type { Preferences } from '@/types/preferences';

export interface AppState {
  preferences: Preferences;
}

export type AppStore = Store<AppState>;

/** Resolves once the stored preferences are in the store. */
export function loadStore(storage: PreferenceStorage): Promise<AppStore> {
  const store = configureStore({
    reducer: {
      preferences: persistReducer(
        { key: preferencesSlice.name, version: 1, storage, timeout: 0 },
        preferencesSlice.reducer,
      ),
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        serializableCheck: { ignoredActions: [PERSIST, REGISTER, REHYDRATE] },
      }),
  });
  return new Promise(resolve => {
    persistStore(store, null, () => resolve(store));
  });
}
