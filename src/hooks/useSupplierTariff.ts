import type { SupplierTariff } from '@/types/tariff';

import { useServices } from './useServices';

/** Undefined for a custom tariff, and for one that the feed no longer offers. */
export function useSupplierTariff(
  supplierCode: string | undefined,
): SupplierTariff | undefined {
  const { tariffFeed } = useServices();
  return tariffFeed.tariffs.find(({ code }) => code === supplierCode);
}
