import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { recordError } from '@/operations/pro/recordError';
import { ignoreRejection } from '@/utils/ignoreRejection';

import { useServices } from './useServices';

/** Postpones the review prompt whenever an operation fails for the owner. */
export function useErrorRecording(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      queryClient.getMutationCache().subscribe(event => {
        if (event.type === 'updated' && event.action.type === 'error') {
          void ignoreRejection(recordError(services));
        }
      }),
    [services, queryClient],
  );
}
