import type { TariffFeed } from '@/types/adapters';

import { OCTOPUS_REGIONS } from './bundledTariffs/octopusRegions';
import {
  createBands,
  TARIFF_DEFINITIONS,
} from './bundledTariffs/tariffDefinitions';

const LONDON_REGION_CODE = 'C';

/** Dated price tables that ship with the app. It connects to no supplier. */
export const bundledTariffFeed: TariffFeed = {
  tariffs: TARIFF_DEFINITIONS.map(
    ({ listRows, timeBasis, ...tariff }) => tariff,
  ),
  regions: OCTOPUS_REGIONS.map(({ code, name }) => ({ code, name })),
  getBands(supplierCode, regionCode = LONDON_REGION_CODE) {
    const definition = TARIFF_DEFINITIONS.find(
      ({ code }) => code === supplierCode,
    );
    const region = OCTOPUS_REGIONS.find(({ code }) => code === regionCode);
    if (!definition || !region) {
      throw new RangeError(
        `supplierCode and regionCode must be bundled, received ${supplierCode} and ${regionCode}`,
      );
    }
    return createBands(definition, region);
  },
};
