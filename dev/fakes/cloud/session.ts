import type { CloudSession, Credentials, Tokens } from '@/types/account';
import type { Timestamp } from '@/types/time';
import { AppError } from '@/utils/AppError';
import { DAY_MS, sleep } from '@/utils/duration';
import { TEST_LOGIN, VIEW_ONLY_LOGIN } from '@dev/testLogins';

import { waitForState } from '../createFakeStore';
import type {
  CloudMethod,
  CloudStore,
  ConnectionFault,
  FakeAccess,
  FakeCloudState,
} from './cloudState';

const TOKEN_LIFETIME_MS = 7 * DAY_MS;

function getFault(state: FakeCloudState, method: CloudMethod): ConnectionFault {
  const { connectionFault, faultyMethods } = state;
  const isTokenRequest = method === 'signIn' || method === 'refreshTokens';
  const isExempt = faultyMethods
    ? !faultyMethods.includes(method)
    : isTokenRequest && connectionFault === 'unauthorized';
  return isExempt ? 'none' : connectionFault;
}

/** Counts the call, and applies the latency and the connection fault. */
export async function receiveCall(
  store: CloudStore,
  method: CloudMethod,
  signal: AbortSignal,
): Promise<void> {
  const { callCounts, latencyMs } = store.getState();
  store.setState({
    callCounts: { ...callCounts, [method]: (callCounts[method] ?? 0) + 1 },
  });
  if (latencyMs > 0) {
    await sleep(latencyMs);
  }
  await waitForState(store, state => getFault(state, method) !== 'hang');
  if (signal.aborted) {
    throw new AppError('timeout', `The ${method} call was aborted`);
  }
  const fault = getFault(store.getState(), method);
  if (fault !== 'none' && fault !== 'hang') {
    throw new AppError(fault, `connectionFault is ${fault} for ${method}`);
  }
}

export function createTokens(state: FakeCloudState, now: Timestamp): Tokens {
  return {
    accessToken: `fake-access-${state.accessTokenVersion}`,
    refreshToken: `fake-refresh-${state.refreshTokenVersion}`,
    expiresAt: now + TOKEN_LIFETIME_MS,
  };
}

export function requireToken(token: string, expectedToken: string): void {
  if (token !== expectedToken) {
    throw new AppError('unauthorized', 'The token is not the current one');
  }
}

export function requireTestLogin(credentials: Credentials): void {
  const isKnown = [TEST_LOGIN, VIEW_ONLY_LOGIN].some(
    ({ username, password, region }) =>
      username === credentials.username.toLowerCase() &&
      password === credentials.password &&
      region === credentials.region,
  );
  if (!isKnown) {
    throw new AppError('wrongCredentials', 'credentials match no test login');
  }
}

export function getAccess(
  state: FakeCloudState,
  session: CloudSession,
): FakeAccess {
  return session.username.toLowerCase() === VIEW_ONLY_LOGIN.username
    ? 'viewOnly'
    : state.access;
}
