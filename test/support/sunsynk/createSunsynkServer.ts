import type { Fetch, FetchOptions } from '@/api/sunsynk/http/createTransport';
import type { Credentials } from '@/types/account';
import type { Clock } from '@/types/adapters';
import { sleep } from '@/utils/duration';

import { createAuthService } from './createAuthService';
import { createSettingsService } from './createSettingsService';
import type { ServerPlant } from './plantFixtures';
import type { Reply, ServerRequest } from './replies';
import { createRefusal } from './replies';
import { serveData } from './serveData';
import type { Settings } from './settingsFixtures';

/**
 * `hang` never reaches the server. `lostReply` does, and then hangs.
 * `disconnect` fails at once. A reply replaces the server's own.
 */
type Fault = Reply | 'hang' | 'lostReply' | 'disconnect';

type GetFault = (request: ServerRequest) => Fault | undefined;

function parseRequest(url: string, options: FetchOptions): ServerRequest {
  const [, host = '', path = '', queryString = ''] =
    /^https:\/\/([^/]+)([^?]*)\??(.*)$/.exec(url) ?? [];
  return {
    method: options.method,
    host,
    path,
    query: Object.fromEntries(
      queryString
        .split('&')
        .map(pair => pair.split('=').map(decodeURIComponent)),
    ),
    accessToken: options.headers.Authorization?.replace(/^Bearer /, ''),
    body: JSON.parse(options.body ?? '{}'),
  };
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
}

/** An in-memory double of the Sunsynk Connect HTTP API, with its known quirks. */
export function createSunsynkServer(
  clock: Clock,
  account: Credentials,
  plants: ServerPlant[],
) {
  const auth = createAuthService(account);
  const settingsService = createSettingsService(clock);
  const requests: ServerRequest[] = [];
  let getFault: GetFault | undefined;
  let latencyMs = 0;

  function serve(request: ServerRequest): Reply {
    if (request.path === '/anonymous/publicKey') {
      return auth.servePublicKey(request);
    }
    if (request.path === '/oauth/token/new') {
      return auth.serveTokens(request);
    }
    if (!auth.isAuthorized(request)) {
      return createRefusal(401, `Invalid token: ${request.accessToken}`, 401);
    }
    settingsService.applyDueWrites();
    return serveData(plants, request, clock.now(), settingsService.serveWrite);
  }

  const fetch: Fetch = async (url, options) => {
    const request = parseRequest(url, options);
    if (latencyMs > 0) {
      await sleep(latencyMs);
    }
    if (options.signal.aborted) {
      throw new Error('Aborted');
    }
    requests.push(request);
    const fault = getFault?.(request);
    if (fault === 'disconnect') {
      throw new Error('Network request failed');
    }
    if (fault === 'lostReply') {
      serve(request);
    }
    if (fault === 'hang' || fault === 'lostReply') {
      return rejectOnAbort(options.signal);
    }
    const { status, body, headers } = fault ?? serve(request);
    return {
      status,
      headers: { get: name => headers?.[name] ?? null },
      text: async () => body,
    };
  };

  function getFirstSettings(): Settings {
    settingsService.applyDueWrites();
    return plants[0]?.inverters[0]?.settings ?? {};
  }

  return {
    fetch,
    requests,
    /** Returns a copy of what the first inverter holds. */
    getSettings: () => ({ ...getFirstSettings() }),
    /** Changes the first inverter, as its installer or another app would. */
    editSettings: (changes: Settings) => {
      Object.assign(getFirstSettings(), changes);
    },
    listWrites: () => requests.filter(({ path }) => path.endsWith('/set')),
    expireAccessToken: auth.expireAccessToken,
    revokeSession: auth.revokeSession,
    hasQueuedWrites: settingsService.hasQueuedWrites,
    setWriteBehavior: settingsService.setWriteBehavior,
    /** Without an argument, the connection is healthy again. */
    setFault: (fault?: Fault | GetFault) => {
      getFault = typeof fault === 'function' ? fault : () => fault;
    },
    setLatency: (durationMs: number) => {
      latencyMs = durationMs;
    },
  };
}

/** Limits `fault` to the requests whose path contains `pathPart`. */
export function limitToPath(pathPart: string, fault: Fault): GetFault {
  return ({ path }) => (path.includes(pathPart) ? fault : undefined);
}
