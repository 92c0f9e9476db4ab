import { bundledTariffFeed } from '@/adapters/bundledTariffFeed';
import type { SupplierAccountFeed, TariffFeed } from '@/types/adapters';
import type { Band, DispatchSlot, SupplierAccount } from '@/types/tariff';
import type { TimeRange } from '@/types/time';
import { AppError } from '@/utils/AppError';
import { TEST_SUPPLIER_ACCOUNT } from '@dev/testLogins';

import type { FakeStore } from './createFakeStore';
import { createFakeStore, waitForState } from './createFakeStore';

const DEFAULT_BUMP_PRICE_P = 7;

/** `hang` waits until another fault, or `none`, is set. */
type SupplierFault = 'none' | 'unreachable' | 'rejected' | 'hang';

interface FakeTariffFeedState {
  fault: SupplierFault;
  /** The account's rates. `null` is the bundled table of its tariff. */
  rates: Band[] | null;
  bumpSlots: DispatchSlot[];
}

export interface FakeTariffFeed
  extends TariffFeed, FakeStore<FakeTariffFeedState> {
  accounts: SupplierAccountFeed;
  announceBumpSlot(range: TimeRange, importP?: number): void;
  withdrawBumpSlots(): void;
}

export function createFakeTariffFeed(): FakeTariffFeed {
  const store = createFakeStore<FakeTariffFeedState>({
    fault: 'none',
    rates: null,
    bumpSlots: [],
  });

  const checkAccount = async (account: SupplierAccount): Promise<void> => {
    await waitForState(store, ({ fault }) => fault !== 'hang');
    const { fault } = store.getState();
    if (fault === 'unreachable') {
      throw new AppError('supplierUnreachable', 'fault is unreachable');
    }
    if (
      fault === 'rejected' ||
      account.apiKey !== TEST_SUPPLIER_ACCOUNT.apiKey ||
      account.accountNumber !== TEST_SUPPLIER_ACCOUNT.accountNumber
    ) {
      throw new AppError(
        'supplierRejected',
        `apiKey is not valid for accountNumber ${account.accountNumber}`,
      );
    }
  };

  return {
    ...bundledTariffFeed,
    ...store,
    accounts: {
      readRates: async account => {
        await checkAccount(account);
        const { rates } = store.getState();
        return rates ?? bundledTariffFeed.getBands(account.supplierCode);
      },
      readBumpSlots: async account => {
        await checkAccount(account);
        return store.getState().bumpSlots;
      },
    },
    announceBumpSlot: ({ start, end }, importP = DEFAULT_BUMP_PRICE_P) => {
      const id = `bump-${start}`;
      const others = store.getState().bumpSlots.filter(slot => slot.id !== id);
      store.setState({
        bumpSlots: [...others, { id, source: 'bump', start, end, importP }],
      });
    },
    withdrawBumpSlots: () => store.setState({ bumpSlots: [] }),
  };
}
