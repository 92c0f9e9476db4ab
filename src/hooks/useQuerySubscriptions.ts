import type { QueryFilters } from '@tanstack/react-query';
import {
  focusManager,
  onlineManager,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { ignoreRejection } from '@/utils/ignoreRejection';

import { DATABASE_QUERY_KEY } from './useDatabaseQuery';
import { useServices } from './useServices';

/** Tells React Query about database changes, the network and the foreground. */
export function useQuerySubscriptions(): void {
  const { database, network } = useServices();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      database.subscribe(recordType => {
        const filters: QueryFilters = {
          queryKey: [DATABASE_QUERY_KEY],
          predicate: ({ meta }) =>
            !recordType || (meta?.recordTypes.includes(recordType) ?? false),
        };
        // Invalidation alone would reuse a first read that began before the change.
        void queryClient.cancelQueries(filters);
        void queryClient.invalidateQueries(filters);
      }),
    [database, queryClient],
  );

  useEffect(() => {
    const setOnline = (isOnline: boolean): void =>
      onlineManager.setOnline(isOnline);
    void ignoreRejection(network.isOnline().then(setOnline));
    return network.subscribe(setOnline);
  }, [network]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
