import { createContext, use } from 'react';

import type { EntryComponents } from '@/types/entryComponents';

type AdSlot = EntryComponents['AdSlot'];

export const AdSlotContext = createContext<AdSlot | null>(null);

export function useAdSlot(): AdSlot {
  const adSlot = use(AdSlotContext);
  if (!adSlot) {
    throw new Error('useAdSlot requires an AdSlotContext provider');
  }
  return adSlot;
}
