import type { OverrideKind } from '@/types/control';
import type { Timestamp } from '@/types/time';

import { createPlantRepository } from './createRepository';

export type OverrideReminders = Partial<Record<OverrideKind, Timestamp>>;

/** The delivery time of each reminder that was handed to the system. */
export const overrideReminderRepository =
  createPlantRepository<OverrideReminders>('overrideReminders');
