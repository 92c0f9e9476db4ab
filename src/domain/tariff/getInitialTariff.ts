import type { TariffFeed } from '@/types/adapters';
import type { Tariff } from '@/types/tariff';

import type { TariffInput } from './tariffDraft';

/**
 * Returns what the editor opens with: the stored tariff if that is the chosen
 * one, or else the feed's prices. Without `supplierCode` the choice is custom.
 */
export function getInitialTariff(
  feed: TariffFeed,
  supplierCode: string | undefined,
  storedTariff: Tariff | undefined,
): TariffInput {
  const supplierTariff = feed.tariffs.find(({ code }) => code === supplierCode);
  if (!supplierTariff) {
    const isStoredListed = feed.tariffs.some(
      ({ code }) => code === storedTariff?.supplierCode,
    );
    return { bands: storedTariff && !isStoredListed ? storedTariff.bands : [] };
  }
  if (storedTariff?.supplierCode === supplierTariff.code) {
    return storedTariff;
  }
  const regionCode = supplierTariff.isRegional
    ? storedTariff?.regionCode
    : undefined;
  return {
    supplierCode,
    regionCode,
    bands: feed.getBands(supplierTariff.code, regionCode),
  };
}
