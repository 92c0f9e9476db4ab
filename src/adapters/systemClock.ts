import type { Clock } from '@/types/adapters';

export const systemClock: Clock = { now: () => Date.now() };
