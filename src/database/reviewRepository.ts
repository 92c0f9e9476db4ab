import type { ReviewProgress } from '@/types/review';

import { createAppRepository } from './createRepository';

export const reviewRepository = createAppRepository<ReviewProgress>('review');
