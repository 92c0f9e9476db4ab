import isEqual from 'fast-deep-equal';

import { listBandHalfHours } from '@/domain/tariff/listBandHalfHours';
import type { Band } from '@/types/tariff';

function listExportPrices(bands: Band[]): number[] {
  return bands.map(band => band.exportP);
}

/**
 * Returns the bands to store after the supplier's rates changed. Export prices
 * that the owner has edited stay, because export is often a separate contract.
 */
export function mergeSupplierRates(
  ownerBands: Band[],
  previousRates: Band[],
  rates: Band[],
): Band[] {
  if (isEqual(listExportPrices(ownerBands), listExportPrices(previousRates))) {
    return rates;
  }
  return rates.map(rate => {
    const [firstHalfHour = 0] = listBandHalfHours(rate);
    const ownerBand = ownerBands.find(band =>
      listBandHalfHours(band).includes(firstHalfHour),
    );
    return { ...rate, exportP: (ownerBand ?? rate).exportP };
  });
}
