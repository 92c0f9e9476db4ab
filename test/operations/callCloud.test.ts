import { accountRepository } from '@/database/accountRepository';
import { reachabilityRepository } from '@/database/reachabilityRepository';
import { refreshPlants } from '@/operations/plants/refreshPlants';
import { callCloud } from '@/operations/session/callCloud';
import { saveTokens } from '@/operations/session/secrets';
import { AppError } from '@/utils/AppError';

import { runWithTimers } from '../support/runWithTimers';
import type { SunsynkContext } from '../support/sunsynk/createSunsynkContext';
import { createSunsynkContext } from '../support/sunsynk/createSunsynkContext';
import { limitToPath } from '../support/sunsynk/createSunsynkServer';
import {
  CAPTIVE_PORTAL,
  createHttpError,
  createRefusal,
  NO_PERMISSION,
} from '../support/sunsynk/replies';

let context: SunsynkContext;

const readPlants = () => runWithTimers(refreshPlants(context.services));

function countRefreshes() {
  return context.server.requests.filter(
    ({ body }) => body.grant_type === 'refresh_token',
  ).length;
}

async function getSessionState() {
  const account = await accountRepository.get(context.services.database);
  const secrets = context.fakes.secureStorage.getState().items;
  return {
    isExpired: account?.isSessionExpired,
    tokenCount: Object.keys(secrets).length,
  };
}

const KEPT = { isExpired: false, tokenCount: 2 };
const ENDED = { isExpired: true, tokenCount: 0 };

beforeEach(async () => {
  context = await createSunsynkContext();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

describe('callCloud', () => {
  it('times out after 15 s', async () => {
    context.server.setFault('hang');
    const startedAt = Date.now();

    await expect(readPlants()).rejects.toMatchObject({ code: 'timeout' });
    expect(Date.now() - startedAt).toBe(15_000);
  });

  it('sends nothing while the phone is offline', async () => {
    context.fakes.network.setOnline(false);
    context.server.requests.length = 0;

    await expect(readPlants()).rejects.toMatchObject({ code: 'unreachable' });
    expect(context.server.requests).toEqual([]);
  });

  it('marks the cloud unreachable behind captive Wi-Fi, until a call succeeds', async () => {
    const { server, services } = context;
    server.setFault(CAPTIVE_PORTAL);
    await readPlants().catch(() => {});
    expect(await reachabilityRepository.get(services.database)).toBe(false);

    server.setFault();
    await readPlants();

    expect(await reachabilityRepository.get(services.database)).toBe(true);
  });

  it('marks the cloud reachable again when it answers with an error', async () => {
    const { server, services } = context;
    server.setFault(CAPTIVE_PORTAL);
    await readPlants().catch(() => {});

    server.setFault(createHttpError(502));
    await readPlants().catch(() => {});

    expect(await reachabilityRepository.get(services.database)).toBe(true);
  });

  it('refreshes once after a 401, and retries', async () => {
    context.server.expireAccessToken();

    await readPlants();
    await readPlants();

    expect(countRefreshes()).toBe(1);
  });

  it('shares one refresh between concurrent calls', async () => {
    const { server, services } = context;
    server.expireAccessToken();

    await Promise.all([1, 2, 3].map(() => refreshPlants(services)));

    expect(countRefreshes()).toBe(1);
  });

  it('stores the rotated refresh token', async () => {
    context.server.expireAccessToken();
    await readPlants();
    await context.restart();
    context.server.expireAccessToken();

    await expect(readPlants()).resolves.toBeUndefined();
  });

  it('does not refresh after No Permissions', async () => {
    context.server.setFault(NO_PERMISSION);

    await expect(readPlants()).rejects.toMatchObject({ code: 'notPermitted' });
    expect(countRefreshes()).toBe(0);
  });

  it('ends the session when the refresh is rejected', async () => {
    context.server.revokeSession();

    await expect(readPlants()).rejects.toMatchObject({
      code: 'sessionExpired',
    });
    expect(await getSessionState()).toEqual(ENDED);
  });

  it('ends the session at a second 401', async () => {
    context.server.setFault(limitToPath('/api/', createRefusal(401, '')));

    await expect(readPlants()).rejects.toMatchObject({
      code: 'sessionExpired',
    });
    expect(countRefreshes()).toBe(1);
  });

  it('keeps a session that was linked while the second 401 was in flight', async () => {
    const { services } = context;
    let callCount = 0;
    const rejectCall = async () => {
      if (++callCount === 2) {
        await saveTokens(services, {
          accessToken: 'new',
          refreshToken: 'new',
          expiresAt: 0,
        });
      }
      throw new AppError('unauthorized', 'The token was rejected');
    };

    await runWithTimers(callCloud(services, rejectCall)).catch(() => {});

    expect(await getSessionState()).toEqual(KEPT);
  });

  it.each([
    ['serverError', '/oauth/', createHttpError(502)],
    ['serverError', '/oauth/', createHttpError(404)],
    ['serverError', '/anonymous/', createRefusal(401, 'Unauthorized', 401)],
    ['rateLimited', '/oauth/', { status: 429, body: '' }],
    ['unreachable', '/oauth/', CAPTIVE_PORTAL],
    ['unreachable', '/oauth/', 'disconnect' as const],
    ['timeout', '/oauth/', 'hang' as const],
  ])(
    'keeps the session when a refresh meets %s at %s',
    async (code, path, fault) => {
      context.server.expireAccessToken();
      context.server.setFault(limitToPath(path, fault));

      await expect(readPlants()).rejects.toMatchObject({ code });
      expect(await getSessionState()).toEqual(KEPT);
    },
  );

  it('keeps the session behind captive Wi-Fi', async () => {
    context.server.setFault(CAPTIVE_PORTAL);

    await expect(readPlants()).rejects.toMatchObject({ code: 'unreachable' });
    expect(await getSessionState()).toEqual(KEPT);
  });

  it('keeps the session while the keychain is locked', async () => {
    context.fakes.secureStorage.setState({ isLocked: true });

    await expect(readPlants()).rejects.toMatchObject({
      code: 'secureStorageLocked',
    });
    expect(await getSessionState()).toEqual(KEPT);
  });
});
