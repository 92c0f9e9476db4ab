import { object, string } from 'yup';

import type {
  CloudRegion,
  CloudSession,
  Credentials,
  Tokens,
} from '@/types/account';
import type { Clock } from '@/types/adapters';
import { SECOND_MS } from '@/utils/duration';

import { classifySignInRefusal } from '../http/classifyRefusal';
import type { Transport } from '../http/createTransport';
import type { ClassifyRefusal } from '../http/parseEnvelope';
import { optionalNumber, optionalText, parseData } from '../http/schemas';
import type { GetRandomValues } from './cryptography';
import { encryptPassword, getMd5Digest } from './cryptography';

const PUBLIC_KEY_PATH = '/anonymous/publicKey';
const TOKEN_PATH = '/oauth/token/new';
const SIGNED_KEY_LENGTH = 10;
const SOURCES: Record<CloudRegion, string> = {
  region1: 'elinter',
  region2: 'sunsynk',
};

const tokenSchema = object({
  access_token: string().required(),
  refresh_token: optionalText(),
  expires_in: optionalNumber().required(),
}).required();

interface AuthContext {
  transport: Transport;
  clock: Clock;
  getRandomValues: GetRandomValues;
}

interface TokenRequest {
  region: CloudRegion;
  username: string;
  signal: AbortSignal;
  createGrant(publicKey: string): Record<string, string>;
  classifyRefusal: ClassifyRefusal;
}

/** Returns the base64 key, without a PEM header. */
async function readPublicKey(
  { transport, clock }: AuthContext,
  { region, signal }: TokenRequest,
): Promise<string> {
  const nonce = clock.now();
  const source = SOURCES[region];
  const sign = getMd5Digest(`nonce=${nonce}&source=${source}POWER_VIEW`);
  const data = await transport({
    region,
    signal,
    path: PUBLIC_KEY_PATH,
    query: { nonce, source, sign },
    classifyRefusal: () => 'serverError',
  });
  const key = parseData(string().required(), data, PUBLIC_KEY_PATH);
  return key.replace(/-----[A-Z ]+-----|\s/g, '');
}

/** `refreshToken` is empty when the response has none. */
async function requestTokens(
  context: AuthContext,
  request: TokenRequest,
): Promise<Tokens> {
  const { region, username, signal, classifyRefusal } = request;
  const publicKey = await readPublicKey(context, request);
  const nonce = context.clock.now();
  // This signature names the source `sunsynk` in both regions.
  const sign = getMd5Digest(
    `nonce=${nonce}&source=sunsynk${publicKey.slice(0, SIGNED_KEY_LENGTH)}`,
  );
  const data = await context.transport({
    region,
    signal,
    path: TOKEN_PATH,
    body: {
      ...request.createGrant(publicKey),
      username,
      client_id: 'csp-web',
      source: SOURCES[region],
      nonce,
      sign,
    },
    classifyRefusal,
  });
  const tokens = parseData(tokenSchema, data, TOKEN_PATH);
  return {
    accessToken: tokens.access_token,
    refreshToken: tokens.refresh_token ?? '',
    expiresAt: nonce + tokens.expires_in * SECOND_MS,
  };
}

export function signIn(
  context: AuthContext,
  { username, password, region }: Credentials,
  signal: AbortSignal,
): Promise<Tokens> {
  return requestTokens(context, {
    region,
    username,
    signal,
    createGrant: publicKey => ({
      grant_type: 'password',
      password: encryptPassword(password, publicKey, context.getRandomValues),
    }),
    classifyRefusal: classifySignInRefusal,
  });
}

export async function refreshTokens(
  context: AuthContext,
  { username, region, signal }: CloudSession,
  refreshToken: string,
): Promise<Tokens> {
  const tokens = await requestTokens(context, {
    region,
    username,
    signal,
    createGrant: () => ({
      grant_type: 'refresh_token',
      refresh_token: refreshToken,
    }),
    classifyRefusal: () => 'unauthorized',
  });
  return { ...tokens, refreshToken: tokens.refreshToken || refreshToken };
}
