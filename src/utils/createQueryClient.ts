import { QueryClient } from '@tanstack/react-query';

import { SECOND_MS } from './duration';

/**
 * Operations handle being offline and own every retry, so React Query neither
 * pauses nor repeats them. The cache holds a bounded set of small views.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      // A mutation's input can hold a password or an API key.
      mutations: { networkMode: 'always', gcTime: SECOND_MS },
    },
  });
}
