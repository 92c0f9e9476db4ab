import { useIsFocused } from '@react-navigation/native';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { useQuery } from '@tanstack/react-query';

import type { Services } from '@/types/services';
import { SECOND_MS } from '@/utils/duration';

import { useServices } from './useServices';

export const CLOUD_QUERY_KEY = 'cloud';

/** Returning to a screen sooner than this after a sync does not repeat it. */
const MIN_SYNC_INTERVAL_MS = 10 * SECOND_MS;

interface CloudSync {
  /** Identifies the sync. Include every parameter of `sync`. */
  key: QueryKey;
  /** An operation that reads the cloud and stores the result. */
  sync: (services: Services) => Promise<unknown>;
  /** Repeats the sync while the app is in the foreground. */
  intervalMs?: number;
  isEnabled?: boolean;
}

/**
 * Runs `sync` on mount, on focus of the screen or the app, and on reconnect.
 * The result holds only its progress: screens read the data from the database.
 */
export function useCloudSync({
  key,
  sync,
  intervalMs,
  isEnabled = true,
}: CloudSync): UseQueryResult<null> {
  const services = useServices();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: [CLOUD_QUERY_KEY, ...key],
    queryFn: async () => {
      await sync(services);
      return null;
    },
    enabled: isEnabled && isFocused,
    staleTime: MIN_SYNC_INTERVAL_MS,
    refetchInterval: intervalMs,
    refetchOnReconnect: 'always',
  });
}
