import type { Rule } from '@/types/rule';

import { createPlantRepository } from './createRepository';

/** The plant's rules, highest priority first. */
export const ruleRepository = createPlantRepository<Rule[]>('rules');
