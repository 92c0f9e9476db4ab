import type { Billing, Clock } from '@/types/adapters';
import type { Entitlement } from '@/types/entitlement';
import type { ErrorCode } from '@/utils/AppError';
import { AppError } from '@/utils/AppError';
import { DAY_MS } from '@/utils/duration';

import type { FakeStore } from './createFakeStore';
import { createFakeStore, waitForState } from './createFakeStore';

const BILLING_PERIOD_MS = 30 * DAY_MS;

/** `hang` waits until another outcome is set, and then has that outcome. */
export type PurchaseOutcome =
  'succeed' | 'fail' | 'cancel' | 'unavailable' | 'unreachable' | 'hang';

const OUTCOME_ERROR_CODES: Partial<Record<PurchaseOutcome, ErrorCode>> = {
  fail: 'purchaseFailed',
  cancel: 'purchaseCancelled',
  unavailable: 'storeUnavailable',
  unreachable: 'unreachable',
};

interface FakeBillingState {
  entitlement: Entitlement;
  /** Applies to `purchasePro` and `restore`. */
  outcome: PurchaseOutcome;
  hasPurchaseToRestore: boolean;
  /** Makes `getEntitlement` reject with `unreachable`. */
  isRefreshFailing: boolean;
}

export interface FakeBilling extends Billing, FakeStore<FakeBillingState> {
  /** Changes the store's record. The app sees it at its next refresh. */
  setPro(isPro: boolean): void;
}

export function createFakeBilling(clock: Clock): FakeBilling {
  const store = createFakeStore<FakeBillingState>({
    entitlement: { pro: false },
    outcome: 'succeed',
    hasPurchaseToRestore: false,
    isRefreshFailing: false,
  });

  const setPro = (isPro: boolean): void =>
    store.setState({
      entitlement: isPro
        ? { pro: true, renewsAt: clock.now() + BILLING_PERIOD_MS }
        : { pro: false },
    });

  const readRenewedEntitlement = (): Entitlement => {
    const { renewsAt = Infinity } = store.getState().entitlement;
    if (renewsAt <= clock.now()) {
      setPro(true);
    }
    return store.getState().entitlement;
  };

  const waitForSuccess = async (): Promise<void> => {
    await waitForState(store, ({ outcome }) => outcome !== 'hang');
    const { outcome } = store.getState();
    const errorCode = OUTCOME_ERROR_CODES[outcome];
    if (errorCode) {
      throw new AppError(errorCode, `The simulated outcome is ${outcome}`);
    }
  };

  return {
    ...store,
    setPro,
    getEntitlement: async () => {
      if (store.getState().isRefreshFailing) {
        throw new AppError('unreachable', 'isRefreshFailing is true');
      }
      return readRenewedEntitlement();
    },
    purchasePro: async () => {
      await waitForSuccess();
      setPro(true);
      return readRenewedEntitlement();
    },
    restore: async () => {
      await waitForSuccess();
      if (store.getState().hasPurchaseToRestore) {
        setPro(true);
      }
      return readRenewedEntitlement();
    },
  };
}
