import { useSyncExternalStore } from 'react';

import type { FakeStore } from '@dev/fakes/createFakeStore';

export function useFakeState<State>(store: FakeStore<State>): State {
  return useSyncExternalStore(store.subscribeToState, store.getState);
}
