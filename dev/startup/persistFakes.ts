import { createAppRepository } from '@/database/createRepository';
import type { Database } from '@/types/database';
import type { FakeAdapters } from '@dev/fakes/createFakeAdapters';
import type { FakeStore } from '@dev/fakes/createFakeStore';

const PERSISTED_FAKES = [
  'billing',
  'clock',
  'cloud',
  'forecastSource',
  'network',
  'notifier',
  'preferenceStorage',
  'secureStorage',
  'tariffFeed',
] as const;

/** Restores each fake's state from `database`, and stores every later change. */
export async function persistFakes(
  database: Database,
  fakes: FakeAdapters,
): Promise<void> {
  for (const name of PERSISTED_FAKES) {
    const store: FakeStore<object> = fakes[name];
    const repository = createAppRepository<object>(name);
    store.setState((await repository.get(database)) ?? {});
    store.subscribeToState(
      () => void repository.update(database, store.getState),
    );
  }
}
