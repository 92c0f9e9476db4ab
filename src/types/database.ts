import type { RunExclusive } from './runExclusive';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's connection that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

/** A migrated connection that announces changes by record type. */
export interface Database {
  sql: SqlConnection;
  /** `recordType` is omitted when every type may have changed. */
  notifyChange(recordType?: string): void;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (recordType?: string) => void): () => void;
  runExclusive: RunExclusive;
}
