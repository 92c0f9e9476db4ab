import { accountRepository } from '@/database/accountRepository';
import { reachabilityRepository } from '@/database/reachabilityRepository';
import type { CloudSession, InverterAccount } from '@/types/account';
import type { Services } from '@/types/services';
import { AppError, hasErrorCode } from '@/utils/AppError';

import { runCloudRequest } from './runCloudRequest';
import { deleteTokens, readSecret, saveTokens } from './secrets';

type CloudCall<Result> = (session: CloudSession) => Promise<Result>;

/** Serialises every change of the stored tokens. */
export const SESSION_LOCK = 'session';

async function getActiveAccount(services: Services): Promise<InverterAccount> {
  const account = await accountRepository.get(services.database);
  if (!account || account.isSessionExpired) {
    throw new AppError('sessionExpired', 'No account has an active session');
  }
  return account;
}

async function endSession(services: Services): Promise<never> {
  const account = await getActiveAccount(services);
  await accountRepository.set(services.database, {
    ...account,
    isSessionExpired: true,
  });
  await deleteTokens(services);
  throw new AppError('sessionExpired', 'The cloud rejected the session');
}

/** A restored backup has the account record but not the device-bound tokens. */
async function readToken(
  services: Services,
  key: 'accessToken' | 'refreshToken',
): Promise<string> {
  return (await readSecret(services, key)) ?? endSession(services);
}

async function callWithToken<Result>(
  services: Services,
  accessToken: string,
  call: CloudCall<Result>,
): Promise<Result> {
  const { username, region } = await getActiveAccount(services);
  try {
    const result = await runCloudRequest(services, signal =>
      call({ username, region, accessToken, signal }),
    );
    await reachabilityRepository.set(services.database, true);
    return result;
  } catch (error) {
    // A timeout does not show whether the cloud is reachable.
    if (!hasErrorCode(error, 'timeout')) {
      const isReachable = !hasErrorCode(error, 'unreachable');
      await reachabilityRepository.set(services.database, isReachable);
    }
    throw error;
  }
}

/** Ends the session for a 401, unless `accessToken` has been replaced since. */
async function handleFinalError(
  services: Services,
  accessToken: string,
  error: unknown,
): Promise<never> {
  if (
    hasErrorCode(error, 'unauthorized') &&
    (await readToken(services, 'accessToken')) === accessToken
  ) {
    return endSession(services);
  }
  throw error;
}

/** Concurrent callers that were rejected with one token share one refresh. */
function refreshAccessToken(
  services: Services,
  rejectedToken: string,
): Promise<string> {
  return services.runExclusive(SESSION_LOCK, async () => {
    const storedToken = await readToken(services, 'accessToken');
    if (storedToken !== rejectedToken) {
      return storedToken;
    }
    const refreshToken = await readToken(services, 'refreshToken');
    const tokens = await callWithToken(services, rejectedToken, session =>
      services.cloud.refreshTokens(session, refreshToken),
    ).catch(error => handleFinalError(services, rejectedToken, error));
    await saveTokens(services, tokens);
    await accountRepository.set(services.database, {
      ...(await getActiveAccount(services)),
      expiresAt: tokens.expiresAt,
    });
    return tokens.accessToken;
  });
}

/**
 * Runs an authenticated cloud call. A 401 causes one refresh and one retry.
 * Only a rejected refresh or a second 401 ends the session.
 */
export async function callCloud<Result>(
  services: Services,
  call: CloudCall<Result>,
): Promise<Result> {
  const accessToken = await readToken(services, 'accessToken');
  try {
    return await callWithToken(services, accessToken, call);
  } catch (error) {
    if (!hasErrorCode(error, 'unauthorized')) {
      throw error;
    }
  }
  const refreshedToken = await refreshAccessToken(services, accessToken);
  return callWithToken(services, refreshedToken, call).catch(error =>
    services.runExclusive(SESSION_LOCK, () =>
      handleFinalError(services, refreshedToken, error),
    ),
  );
}
