import type { Clock } from '@/types/adapters';
import type { Database } from '@/types/database';

import type { Api } from './http/createApi';
import type { InverterCache } from './plants/createInverterCache';

/** What one authenticated call of the client works with. */
export interface SessionContext {
  api: Api;
  clock: Clock;
  database: Database;
  inverterCache: InverterCache;
}
