import { purchasePro, restorePro } from '@/operations/pro/purchases';
import type { Services } from '@/types/services';

import { useOperation } from './useOperation';

type StoreAction = 'purchase' | 'restore';

export interface StoreRequest {
  start: (action: StoreAction) => void;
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

/** A purchase or a restore. The caller shows its failure. */
export function useStoreRequest(onGranted?: () => void): StoreRequest {
  const { mutate, isPending, variables, error, data } = useOperation(
    requestPro,
    {
      onSuccess: hasPro => hasPro && onGranted?.(),
      onError: undefined,
    },
  );
  return {
    start: mutate,
    pendingAction: isPending ? variables : undefined,
    error,
    hasNothingToRestore: data === false,
  };
}
