import type { QueryKey } from '@tanstack/react-query';

import type { Services } from '@/types/services';
import { MINUTE_MS } from '@/utils/duration';

import { useCloudSync } from './useCloudSync';
import { usePlant } from './usePlant';

/** The logger's default upload interval. */
const SYNC_INTERVAL_MS = 5 * MINUTE_MS;

interface HistorySync {
  /** True once an attempt has succeeded or failed. */
  isSettled: boolean;
  /** The failure of the latest attempt. */
  error: Error | null;
  retry: () => void;
}

export interface HistoryView<Data> {
  /** What is stored. Undefined until the database has answered. */
  data: Data | undefined;
  sync: HistorySync;
}

/** Syncs part of the active plant's history on focus and every 5 minutes. */
export function useHistorySync(
  key: QueryKey,
  sync: (services: Services) => Promise<void>,
): HistorySync {
  const plantId = usePlant().id;
  const { isFetched, error, refetch } = useCloudSync({
    key: ['history', plantId, ...key],
    sync,
    intervalMs: SYNC_INTERVAL_MS,
  });
  return { isSettled: isFetched, error, retry: () => void refetch() };
}
