import mitt from 'mitt';

import type { Unsubscribe } from '@/types/adapters';

/** The controls that every fake has. `State` is JSON, so it can be persisted. */
export interface FakeStore<State> {
  getState(): State;
  setState(patch: Partial<State>): void;
  subscribeToState(listener: () => void): Unsubscribe;
}

export function createFakeStore<State extends object>(
  initialState: State,
): FakeStore<State> {
  const emitter = mitt<{ change: undefined }>();
  let state = initialState;
  return {
    getState: () => state,
    setState: patch => {
      state = { ...state, ...patch };
      emitter.emit('change');
    },
    subscribeToState: listener => {
      emitter.on('change', listener);
      return () => emitter.off('change', listener);
    },
  };
}

export function waitForState<State>(
  store: FakeStore<State>,
  isReady: (state: State) => boolean,
): Promise<void> {
  return new Promise(resolve => {
    const resolveWhenReady = (): void => {
      if (isReady(store.getState())) {
        unsubscribe();
        resolve();
      }
    };
    const unsubscribe = store.subscribeToState(resolveWhenReady);
    resolveWhenReady();
  });
}
