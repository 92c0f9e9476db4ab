import type { Timestamp } from './time';

/** The Sunsynk Connect region that hosts an account. */
export type CloudRegion = 'region1' | 'region2';

export interface Credentials {
  username: string;
  password: string;
  region: CloudRegion;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
  expiresAt: Timestamp;
}

/** The stored part of an account. Its tokens are in secure storage. */
export interface InverterAccount {
  id: string;
  username: string;
  region: CloudRegion;
  expiresAt: Timestamp;
  /** True after the cloud rejected the session. The records are kept. */
  isSessionExpired: boolean;
}

/** What an authenticated cloud call needs. `signal` aborts on timeout. */
export interface CloudSession {
  username: string;
  region: CloudRegion;
  accessToken: string;
  signal: AbortSignal;
}
