import type { CloudSession } from '@/types/account';
import type { Clock } from '@/types/adapters';
import type { InverterCloud } from '@/types/inverterCloud';
import { AppError } from '@/utils/AppError';

import { createFakeStore } from '../createFakeStore';
import type { CloudMethod, CloudStore } from './cloudState';
import { createInitialCloudState } from './cloudState';
import { createDailyStats, createEnergyIntervals } from './history';
import type { FakePlantControls } from './plantControls';
import { createFakePlantControls } from './plantControls';
import type { FakePlant } from './plants';
import { createInverterSnapshots, toPlant, toProfile } from './readings';
import {
  createTokens,
  getAccess,
  receiveCall,
  requireTestLogin,
  requireToken,
} from './session';
import {
  createOverridePatch,
  createSchedulePatch,
  getRestoreValues,
} from './writes';

export interface FakeCloud
  extends InverterCloud, CloudStore, FakePlantControls {
  /** The next call gets a 401, and the refresh succeeds. */
  expireAccessToken(): void;
  /** The next call gets a 401, and so does the refresh. */
  revokeSession(): void;
  /** Counts schedule and override writes, including the failed ones. */
  getWriteCount(): number;
}

export function createFakeCloud(clock: Clock): FakeCloud {
  const store = createFakeStore(createInitialCloudState());
  const plantControls = createFakePlantControls(store, clock);
  const { getState, setState } = store;
  const { getPlant } = plantControls;

  const authorize = async (
    method: CloudMethod,
    { signal, accessToken }: CloudSession,
  ): Promise<void> => {
    await receiveCall(store, method, signal);
    requireToken(
      accessToken,
      createTokens(getState(), clock.now()).accessToken,
    );
  };

  const queueWrite = (
    session: CloudSession,
    plantId: string,
    createPatch: (plant: FakePlant) => Partial<FakePlant>,
  ): void => {
    const plant = getPlant(plantId);
    const { writeFault, writeDelayMs, queuedWrites } = getState();
    const access = getAccess(getState(), session);
    if (access !== 'write') {
      throw new AppError('notPermitted', `access is ${access}`);
    }
    const expectedPlant = queuedWrites
      .filter(write => write.plantId === plantId)
      .reduce((result, write) => ({ ...result, ...write.patch }), plant);
    const patch = createPatch(expectedPlant);
    if (writeFault === 'refused' || plant.status === 'offline') {
      throw new AppError('writeRefused', `Plant ${plantId} refused the write`);
    }
    if (writeFault !== 'lost') {
      const appliesAt = clock.now() + writeDelayMs;
      setState({
        queuedWrites: [...queuedWrites, { plantId, patch, appliesAt }],
      });
    }
  };

  const cloud: FakeCloud = {
    ...store,
    ...plantControls,
    expireAccessToken: () =>
      setState({ accessTokenVersion: getState().accessTokenVersion + 1 }),
    revokeSession: () =>
      setState({
        accessTokenVersion: getState().accessTokenVersion + 1,
        refreshTokenVersion: getState().refreshTokenVersion + 1,
      }),
    getWriteCount: () => {
      const { writeSchedule = 0, writeOverride = 0 } = getState().callCounts;
      return writeSchedule + writeOverride;
    },

    confirmationTimeoutMs: getState().confirmationTimeoutMs,
    signIn: async (credentials, signal) => {
      await receiveCall(store, 'signIn', signal);
      requireTestLogin(credentials);
      return createTokens(getState(), clock.now());
    },
    refreshTokens: async (session, refreshToken) => {
      await receiveCall(store, 'refreshTokens', session.signal);
      const tokens = createTokens(getState(), clock.now());
      requireToken(refreshToken, tokens.refreshToken);
      return tokens;
    },
    listPlants: async session => {
      await authorize('listPlants', session);
      return getState().plants.map(toPlant);
    },
    readProfile: async (session, { id }) => {
      await authorize('readProfile', session);
      const plant = getPlant(id);
      const [master] = plant.inverters;
      if (!master) {
        throw new AppError('noInverters', `Plant ${id} has no inverters`);
      }
      return toProfile(plant, master);
    },
    readInverters: async (session, { plant }) => {
      await authorize('readInverters', session);
      const at = clock.now() - getState().readingAgeMs;
      return createInverterSnapshots(getPlant(plant.id), at);
    },
    readControls: async (session, { plant }) => {
      await authorize('readControls', session);
      const access = getAccess(getState(), session);
      const { slots, overrides, missingBaselines, limits, mode } = getPlant(
        plant.id,
      );
      return {
        access: access === 'deniedOnWrite' ? 'write' : access,
        slots,
        overrides,
        missingBaselines,
        restoreValues: getRestoreValues(getPlant(plant.id)),
        limits,
        mode,
      };
    },
    writeSchedule: async (session, target, change) => {
      await authorize('writeSchedule', session);
      queueWrite(session, target.plant.id, plant =>
        createSchedulePatch(plant, change, getState().writeFault),
      );
    },
    writeOverride: async (session, target, change) => {
      await authorize('writeOverride', session);
      queueWrite(session, target.plant.id, plant =>
        createOverridePatch(plant, change),
      );
    },
    readDailyStats: async (session, { id }, month) => {
      await authorize('readDailyStats', session);
      return createDailyStats(getState(), getPlant(id), month, clock.now());
    },
    readEnergyIntervals: async (session, { id }, date) => {
      await authorize('readEnergyIntervals', session);
      return createEnergyIntervals(getState(), getPlant(id), date, clock.now());
    },
  };
  store.subscribeToState(() => {
    cloud.confirmationTimeoutMs = getState().confirmationTimeoutMs;
  });
  return cloud;
}
