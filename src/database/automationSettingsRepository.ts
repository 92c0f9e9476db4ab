import type { AutomationSettings } from '@/types/automation';

import { createPlantRepository } from './createRepository';

export const DEFAULT_AUTOMATION_SETTINGS: AutomationSettings = {
  isEnabled: false,
  isClockConfirmed: false,
  choices: {},
};

export const automationSettingsRepository =
  createPlantRepository<AutomationSettings>('automationSettings');
