import { createFakeStore } from '@dev/fakes/createFakeStore';

const LOCK_NAME = 'sunslot-database';

export const tabLockStore = createFakeStore({ isWaiting: false });

/**
 * The browser's SQLite file admits one tab. Resolves when this tab has it, and
 * keeps the lock until the tab closes.
 */
export async function acquireTabLock(): Promise<void> {
  const { held = [] } = await navigator.locks.query();
  tabLockStore.setState({
    isWaiting: held.some(lock => lock.name === LOCK_NAME),
  });
  await new Promise<void>(resolve => {
    void navigator.locks.request(LOCK_NAME, () => {
      resolve();
      return new Promise(() => {});
    });
  });
  tabLockStore.setState({ isWaiting: false });
}
