import { useMutationState } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { purchasePro, restorePro } from '@/operations/pro/purchases';
import type { Services } from '@/types/services';

import { showErrorToast, useOperation } from './useOperation';

const STORE_MUTATION_KEY = ['store'];

type StoreAction = 'purchase' | 'restore';

export interface StoreRequest {
  start: (action: StoreAction) => void;
  /** Includes a request that another screen or a closed sheet started. */
  pendingAction: StoreAction | undefined;
  /** The failure of the latest request. */
  error: Error | null;
  hasNothingToRestore: boolean;
}

/** Resolves to whether the owner has Pro afterwards. */
async function requestPro(
  services: Services,
  action: StoreAction,
): Promise<boolean> {
  if (action === 'restore') {
    return restorePro(services);
  }
  await purchasePro(services);
  return true;
}

/**
 * A purchase or a restore. The caller shows its failure, unless the caller has
 * closed by then: a toast shows it instead.
 */
export function useStoreRequest(onGranted?: () => void): StoreRequest {
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  const { mutate, error, data } = useOperation(requestPro, {
    mutationKey: STORE_MUTATION_KEY,
    onSuccess: hasPro => hasPro && onGranted?.(),
    onError: failure => !isMounted.current && showErrorToast(failure),
  });
  const [pendingAction] = useMutationState({
    filters: { mutationKey: STORE_MUTATION_KEY, status: 'pending' },
    select: ({ state }) => state.variables as StoreAction,
  });
  return {
    start: mutate,
    pendingAction,
    error,
    hasNothingToRestore: data === false,
  };
}
