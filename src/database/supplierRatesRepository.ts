import type { SupplierRates } from '@/types/automation';

import { createPlantRepository } from './createRepository';

export const supplierRatesRepository =
  createPlantRepository<SupplierRates>('supplierRates');
