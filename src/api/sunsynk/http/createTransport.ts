import type { CloudRegion } from '@/types/account';
import type { Clock } from '@/types/adapters';
import { AppError } from '@/utils/AppError';

import { createBackOff } from './createBackOff';
import type { ClassifyRefusal } from './parseEnvelope';
import { parseEnvelope } from './parseEnvelope';

const BASE_URLS: Record<CloudRegion, string> = {
  region1: 'https://pv.inteless.com',
  region2: 'https://api.sunsynk.net',
};

export interface FetchOptions {
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
  redirect: 'error';
  credentials: 'omit';
}

/** Must honour `redirect`. `expo/fetch` does; React Native's `fetch` does not. */
export type Fetch = (
  url: string,
  options: FetchOptions,
) => Promise<{
  status: number;
  headers: { get(name: string): string | null };
  text(): Promise<string>;
}>;

export type Query = Record<string, string | number>;

export interface ApiRequest {
  region: CloudRegion;
  signal: AbortSignal;
  path: string;
  query?: Query;
  /** Makes the request a POST. */
  body?: object;
  accessToken?: string;
  classifyRefusal: ClassifyRefusal;
}

/** Resolves with the `data` of a successful response, not yet validated. */
export type Transport = (request: ApiRequest) => Promise<unknown>;

interface HttpResponse {
  status: number;
  text: string;
  retryAfter: string | null;
}

function getUrl({ region, path, query = {} }: ApiRequest): string {
  const queryString = Object.entries(query)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return `${BASE_URLS[region]}${path}${queryString && `?${queryString}`}`;
}

async function fetchResponse(
  fetch: Fetch,
  request: ApiRequest,
): Promise<HttpResponse> {
  const { accessToken, body, path, signal } = request;
  try {
    const response = await fetch(getUrl(request), {
      method: body ? 'POST' : 'GET',
      headers: {
        Accept: 'application/json',
        ...(body && { 'Content-Type': 'application/json' }),
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      },
      body: body && JSON.stringify(body),
      signal,
      redirect: 'error',
      credentials: 'omit',
    });
    return {
      status: response.status,
      text: await response.text(),
      retryAfter: response.headers.get('Retry-After'),
    };
  } catch (cause) {
    const code = signal.aborted ? 'timeout' : 'unreachable';
    throw new AppError(code, `No response for ${path}`, { cause });
  }
}

export function createTransport(fetch: Fetch, clock: Clock): Transport {
  const backOff = createBackOff(clock);
  return async request => {
    if (backOff.isActive()) {
      throw new AppError('rateLimited', `Back-off withheld ${request.path}`);
    }
    const { status, text, retryAfter } = await fetchResponse(fetch, request);
    if (status === 429) {
      backOff.start(retryAfter);
      throw new AppError('rateLimited', `${request.path} returned HTTP 429`);
    }
    backOff.reset();
    return parseEnvelope(request.path, status, text, request.classifyRefusal);
  };
}
