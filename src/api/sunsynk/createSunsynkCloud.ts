import type { CloudSession } from '@/types/account';
import type { Clock } from '@/types/adapters';
import type { Database } from '@/types/database';
import type { InverterCloud } from '@/types/inverterCloud';

import type { GetRandomValues } from './auth/cryptography';
import { refreshTokens, signIn } from './auth/requestTokens';
import type { SessionContext } from './context';
import { readControls } from './controls/readControls';
import { CONFIRMATION_TIMEOUT_MS } from './controls/timing';
import { writeOverride, writeSchedule } from './controls/writeControls';
import { readDailyStats } from './energy/readDailyStats';
import { readEnergyIntervals } from './energy/readEnergyIntervals';
import { createApi } from './http/createApi';
import type { Fetch } from './http/createTransport';
import { createTransport } from './http/createTransport';
import { createInverterCache } from './plants/createInverterCache';
import { listPlants } from './plants/listPlants';
import { readProfile } from './plants/readProfile';
import { readInverters } from './readings/readInverters';

interface SunsynkCloudOptions {
  fetch: Fetch;
  /** Holds the override baselines. A plant must be stored before it is controlled. */
  database: Database;
  clock: Clock;
  getRandomValues: GetRandomValues;
}

/** The client of Sunsynk Connect. See docs/sunsynk.md. */
export function createSunsynkCloud({
  fetch,
  database,
  clock,
  getRandomValues,
}: SunsynkCloudOptions): InverterCloud {
  const transport = createTransport(fetch, clock);
  const authContext = { transport, clock, getRandomValues };
  const inverterCache = createInverterCache();
  const createContext = (session: CloudSession): SessionContext => ({
    api: createApi(transport, session),
    clock,
    database,
    inverterCache,
  });

  return {
    confirmationTimeoutMs: CONFIRMATION_TIMEOUT_MS,
    signIn: (credentials, signal) => signIn(authContext, credentials, signal),
    refreshTokens: (session, refreshToken) =>
      refreshTokens(authContext, session, refreshToken),
    listPlants: session => listPlants(createApi(transport, session)),
    readProfile: (session, plant) => readProfile(createContext(session), plant),
    readInverters: (session, target) =>
      readInverters(createContext(session), target),
    readControls: (session, target) =>
      readControls(createContext(session), target),
    writeSchedule: (session, target, change) =>
      writeSchedule(createContext(session), target, change),
    writeOverride: (session, target, change) =>
      writeOverride(createContext(session), target, change),
    readDailyStats: (session, plant, month) =>
      readDailyStats(createContext(session), plant, month),
    readEnergyIntervals: (session, plant, date) =>
      readEnergyIntervals(createContext(session), plant, date),
  };
}
