import type { OverrideBaseline } from '@/types/overrideBaseline';

import { createPlantRepository } from './createRepository';

/** By inverter serial. Only the Sunsynk client uses it. */
export const overrideBaselineRepository =
  createPlantRepository<Record<string, OverrideBaseline>>('overrideBaseline');
