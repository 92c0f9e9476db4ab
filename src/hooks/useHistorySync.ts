import type { QueryKey, UseQueryResult } from '@tanstack/react-query';

import type { Services } from '@/types/services';
import { MINUTE_MS } from '@/utils/duration';

import { useCloudSync } from './useCloudSync';
import { usePlant } from './usePlant';

/** The logger's default upload interval. */
const SYNC_INTERVAL_MS = 5 * MINUTE_MS;

/** Syncs part of the active plant's history on focus and every 5 minutes. */
export function useHistorySync(
  key: QueryKey,
  sync: (services: Services) => Promise<void>,
): UseQueryResult<null> {
  const plantId = usePlant().id;
  return useCloudSync({
    key: ['history', plantId, ...key],
    sync,
    intervalMs: SYNC_INTERVAL_MS,
  });
}
