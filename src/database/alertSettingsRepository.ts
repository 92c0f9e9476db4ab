import type { AlertSettings } from '@/types/alert';

import { createAppRepository } from './createRepository';

export const alertSettingsRepository =
  createAppRepository<AlertSettings>('alertSettings');
