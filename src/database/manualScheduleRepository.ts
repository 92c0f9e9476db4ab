import type { ManualSchedule } from '@/types/automation';

import { createPlantRepository } from './createRepository';

export const manualScheduleRepository =
  createPlantRepository<ManualSchedule>('manualSchedule');
