import type { AppServices } from '@/createServices';
import { createServices } from '@/createServices';
import { openDatabase } from '@/database/openDatabase';
import { updatePreferences } from '@/slices/preferences';
import type { Adapters } from '@/types/adapters';
import type { Database } from '@/types/database';
import type { Scenario } from '@dev/applyScenario';
import { applyScenario } from '@dev/applyScenario';
import type { FakeAdapters } from '@dev/fakes/createFakeAdapters';
import { createFakeAdapters } from '@dev/fakes/createFakeAdapters';

import { createSqlConnection } from './createSqlConnection';

export interface TestServicesOptions extends Scenario {
  /** Runs before the account is linked. */
  prepareFakes?: (fakes: FakeAdapters) => void;
  /** Replaces fakes, and may use the database, as the Sunsynk client does. */
  createAdapters?: (
    database: Database,
    fakes: FakeAdapters,
  ) => Partial<Adapters>;
}

export interface TestContext {
  services: AppServices;
  fakes: FakeAdapters;
  /** Starts a new process on the same database, secrets and fakes. */
  restart(): Promise<TestContext>;
}

export async function createTestServices({
  prepareFakes,
  createAdapters,
  ...scenario
}: TestServicesOptions = {}): Promise<TestContext> {
  const sql = await createSqlConnection();
  const fakes = createFakeAdapters();

  async function startProcess(): Promise<TestContext> {
    const database = await openDatabase(sql);
    const adapters = { ...fakes, ...createAdapters?.(database, fakes) };
    const services = await createServices(database, adapters);
    const restart = async (): Promise<TestContext> => {
      const context = await startProcess();
      // redux-persist writes on a timer, which may not have fired yet.
      context.services.store.dispatch(
        updatePreferences(services.getPreferences()),
      );
      return context;
    };
    return { services, fakes, restart };
  }

  const context = await startProcess();
  await applyScenario(context.services, fakes, scenario, prepareFakes);
  return context;
}
