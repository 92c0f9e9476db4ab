import type { AutomationState } from '@/types/automation';

import { createPlantRepository } from './createRepository';

export const INITIAL_AUTOMATION_STATE: AutomationState = {
  sourceFailures: [],
  isPlanKept: false,
};

export const automationStateRepository =
  createPlantRepository<AutomationState>('automationState');
