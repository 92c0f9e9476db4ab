import { randomFillSync } from 'node:crypto';

import { createSunsynkCloud } from '@/api/sunsynk/createSunsynkCloud';
import type { Credentials } from '@/types/account';
import { TEST_LOGIN } from '@dev/testLogins';

import { createCloudCalls } from '../createCloudCalls';
import type { TestServicesOptions } from '../createTestServices';
import { createTestServices } from '../createTestServices';
import type { ProcessGate } from './createProcessGate';
import { createProcessGate } from './createProcessGate';
import { createSunsynkServer } from './createSunsynkServer';
import type { ServerPlant } from './plantFixtures';
import { createInverter, createPlant, SUNSYNK_PLANT_ID } from './plantFixtures';
import type { SettingsOptions } from './settingsFixtures';
import { createSettings } from './settingsFixtures';

interface SunsynkOptions extends TestServicesOptions {
  /** Defaults to one plant whose inverter has `settings`. */
  plants?: ServerPlant[];
  settings?: SettingsOptions;
  account?: Credentials;
}

/** The app's services with the real client, over the HTTP double. */
export async function createSunsynkContext({
  settings,
  plants = [
    createPlant({
      inverters: [createInverter({ settings: createSettings(settings) })],
    }),
  ],
  account = TEST_LOGIN,
  ...options
}: SunsynkOptions = {}) {
  let now: () => number;
  let gate: ProcessGate;
  const server = createSunsynkServer({ now: () => now() }, account, plants);

  let process = await createTestServices({
    plantId: SUNSYNK_PLANT_ID,
    credentials: account,
    ...options,
    createAdapters: (database, { clock, secureStorage }) => {
      now = clock.now;
      gate = createProcessGate();
      const { sql } = database;
      database.sql = {
        ...sql,
        runAsync: gate.guard(sql.runAsync),
      };
      return {
        secureStorage: {
          ...secureStorage,
          setItem: gate.guard(secureStorage.setItem),
          removeItem: gate.guard(secureStorage.removeItem),
        },
        cloud: createSunsynkCloud({
          fetch: gate.guard(server.fetch),
          database,
          clock,
          getRandomValues: randomFillSync,
        }),
      };
    },
  });

  return {
    server,
    fakes: process.fakes,
    client: createCloudCalls(() => process.services, SUNSYNK_PLANT_ID),
    /** Those of the current process. */
    get services() {
      return process.services;
    },
    /** Ends the process after `stepCount` more steps of I/O, and then resolves. */
    endProcessAfter: (stepCount: number) => {
      gate.endAfter(stepCount);
      return gate.ended;
    },
    restart: async () => {
      gate.endAfter(0);
      process = await process.restart();
    },
  };
}

export type SunsynkContext = Awaited<ReturnType<typeof createSunsynkContext>>;
