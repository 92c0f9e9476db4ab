import { openDatabaseAsync } from 'expo-sqlite';

import type { AppServices } from '@/createServices';
import { createServices } from '@/createServices';
import { openDatabase } from '@/database/openDatabase';
import { REALISTIC_TIMING } from '@dev/fakes/cloud/cloudState';
import { createFakeAdapters } from '@dev/fakes/createFakeAdapters';

import { persistFakes } from './persistFakes';
import { runtime } from './runtime';
import { operations } from './testHandle';

export const fakes = createFakeAdapters();

export async function startServices(): Promise<AppServices> {
  await runtime.waitForDatabaseAccess();
  const database = await openDatabase(await openDatabaseAsync('sunslot.db'));
  const fakeDatabase = await openDatabase(await openDatabaseAsync('fakes.db'));

  fakes.cloud.setState(REALISTIC_TIMING);
  await persistFakes(fakeDatabase, fakes);

  const adapters = { ...fakes, ...runtime.createAdapters(fakes) };
  const services = await createServices(database, adapters);
  await globalThis.onSunslotStart?.({ services, fakes, operations });
  return services;
}
