import {
  constants,
  createHash,
  generateKeyPairSync,
  privateDecrypt,
} from 'node:crypto';

import type { Credentials } from '@/types/account';

import type { Reply, ServerRequest } from './replies';
import { createRefusal, createSuccess } from './replies';

const HOSTS = { region1: 'pv.inteless.com', region2: 'api.sunsynk.net' };
const SOURCES = { [HOSTS.region1]: 'elinter', [HOSTS.region2]: 'sunsynk' };
const INVALID_SIGNATURE = createRefusal(1, 'Sign check failed');

const keyPair = generateKeyPairSync('rsa', { modulusLength: 2048 });

export const PUBLIC_KEY = keyPair.publicKey
  .export({ type: 'spki', format: 'der' })
  .toString('base64');

/** Every token that the server issues contains this text. */
export const TOKEN_MARKER = 'secret-token';

function getMd5Digest(text: string): string {
  return createHash('md5').update(text).digest('hex');
}

/** Node refuses to remove PKCS #1 v1.5 padding itself. */
function decryptPassword(ciphertext: unknown): string | undefined {
  const block = privateDecrypt(
    { key: keyPair.privateKey, padding: constants.RSA_NO_PADDING },
    Buffer.from(String(ciphertext), 'base64'),
  );
  const separatorIndex = block.indexOf(0, 2);
  const isPadded = block[0] === 0 && block[1] === 2 && separatorIndex >= 10;
  return isPadded ? block.subarray(separatorIndex + 1).toString() : undefined;
}

/** A refresh replaces both tokens, and the earlier ones stop working. */
export function createAuthService(account: Credentials) {
  let accessVersion = 0;
  let refreshVersion = 0;
  const getAccessToken = () => `${TOKEN_MARKER}-access-${accessVersion}`;
  const getRefreshToken = () => `${TOKEN_MARKER}-refresh-${refreshVersion}`;

  function revokeSession() {
    accessVersion += 1;
    refreshVersion += 1;
  }

  function issueTokens(): Reply {
    revokeSession();
    return createSuccess({
      access_token: getAccessToken(),
      refresh_token: getRefreshToken(),
      token_type: 'bearer',
      expires_in: 604799,
    });
  }

  function servePublicKey({ host, query }: ServerRequest): Reply {
    const { nonce, source, sign } = query;
    const isValid =
      source === SOURCES[host] &&
      sign === getMd5Digest(`nonce=${nonce}&source=${source}POWER_VIEW`);
    return isValid ? createSuccess(PUBLIC_KEY) : INVALID_SIGNATURE;
  }

  function serveTokens({ host, body }: ServerRequest): Reply {
    const signedText = `nonce=${body.nonce}&source=sunsynk${PUBLIC_KEY.slice(0, 10)}`;
    const isValid =
      typeof body.nonce === 'number' &&
      body.client_id === 'csp-web' &&
      body.source === SOURCES[host] &&
      body.sign === getMd5Digest(signedText);
    if (!isValid) {
      return INVALID_SIGNATURE;
    }
    if (body.grant_type === 'refresh_token') {
      return body.refresh_token === getRefreshToken()
        ? issueTokens()
        : createRefusal(1, `Invalid refresh token: ${body.refresh_token}`);
    }
    const isOwner =
      body.grant_type === 'password' &&
      host === HOSTS[account.region] &&
      body.username === account.username &&
      decryptPassword(body.password) === account.password;
    return isOwner
      ? issueTokens()
      : createRefusal(102, 'Account or password error');
  }

  return {
    servePublicKey,
    serveTokens,
    revokeSession,
    expireAccessToken: () => {
      accessVersion += 1;
    },
    isAuthorized: (request: ServerRequest) =>
      request.accessToken === getAccessToken(),
  };
}
