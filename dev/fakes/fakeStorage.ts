import type { SecureStorage } from '@/types/adapters';

import type { FakeStore } from './createFakeStore';
import { createFakeStore } from './createFakeStore';

interface FakeStorageState {
  items: Record<string, string>;
  isLocked: boolean;
}

/** Serves as secure storage and as preference storage. */
export type FakeStorage = SecureStorage & FakeStore<FakeStorageState>;

export function createFakeStorage(): FakeStorage {
  const store = createFakeStore<FakeStorageState>({
    items: {},
    isLocked: false,
  });
  const readItems = (): Record<string, string> => {
    const { items, isLocked } = store.getState();
    if (isLocked) {
      throw new Error('Storage is not accessible while isLocked is true');
    }
    return items;
  };

  return {
    ...store,
    getItem: async key => readItems()[key] ?? null,
    setItem: async (key, value) =>
      store.setState({ items: { ...readItems(), [key]: value } }),
    removeItem: async key => {
      const items = { ...readItems() };
      delete items[key];
      store.setState({ items });
    },
  };
}
