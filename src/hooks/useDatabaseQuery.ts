import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { useQuery } from '@tanstack/react-query';

import type { Services } from '@/types/services';

import { useServices } from './useServices';

export const DATABASE_QUERY_KEY = 'database';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { recordTypes: string[] };
  }
}

interface DatabaseQuery<Value> {
  /** Identifies the view. Include every parameter of `read`. */
  key: QueryKey;
  /** The view is read again when a record of one of these types changes. */
  recordTypes: string[];
  read: (services: Services) => Promise<Value | undefined>;
}

/** `data` is undefined while loading, and null when `read` finds nothing. */
export function useDatabaseQuery<Value>({
  key,
  recordTypes,
  read,
}: DatabaseQuery<Value>): UseQueryResult<Value | null> {
  const services = useServices();
  return useQuery({
    queryKey: [DATABASE_QUERY_KEY, ...key],
    queryFn: async () => (await read(services)) ?? null,
    meta: { recordTypes },
    staleTime: Infinity,
    throwOnError: true,
  });
}
