import { useMutation, useQueryClient } from '@tanstack/react-query';

import { CLOUD_QUERY_KEY } from './useCloudSync';

export interface PullToRefresh {
  isRefreshing: boolean;
  refresh: () => void;
}

/** Repeats every cloud sync of the focused screen. */
export function usePullToRefresh(): PullToRefresh {
  const queryClient = useQueryClient();
  const { isPending, mutate } = useMutation({
    mutationFn: () =>
      queryClient.refetchQueries(
        { queryKey: [CLOUD_QUERY_KEY], type: 'active' },
        { cancelRefetch: false },
      ),
  });
  return { isRefreshing: isPending, refresh: () => mutate() };
}
