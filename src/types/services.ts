import type { Adapters } from './adapters';
import type { Database } from './database';
import type { Preferences } from './preferences';
import type { RunExclusive } from './runExclusive';

/** The first parameter of every operation. */
export interface Services extends Adapters {
  database: Database;
  runExclusive: RunExclusive;
  getPreferences(): Preferences;
}
