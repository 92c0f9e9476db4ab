import type { Adapters } from './adapters';
import type { Database } from './database';
import type { Preferences } from './preferences';

/** The first parameter of every operation. */
export interface Services extends Adapters {
  database: Database;
  /** Runs the tasks of one `key` one at a time, in order. */
  runExclusive<Result>(
    key: string,
    task: () => Promise<Result>,
  ): Promise<Result>;
  getPreferences(): Preferences;
}
