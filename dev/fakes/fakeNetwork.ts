import type { Network } from '@/types/adapters';

import type { FakeStore } from './createFakeStore';
import { createFakeStore } from './createFakeStore';

export interface FakeNetwork extends Network, FakeStore<{ isOnline: boolean }> {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const store = createFakeStore({ isOnline: true });
  return {
    ...store,
    setOnline: isOnline => store.setState({ isOnline }),
    isOnline: async () => store.getState().isOnline,
    subscribe: listener => {
      const reportState = (): void => listener(store.getState().isOnline);
      // NetInfo also reports the current state to each new listener.
      reportState();
      return store.subscribeToState(reportState);
    },
  };
}
