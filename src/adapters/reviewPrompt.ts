import { isAvailableAsync, requestReview } from 'expo-store-review';

import type { ReviewPrompt } from '@/types/adapters';

export const reviewPrompt: ReviewPrompt = {
  async requestReview() {
    if (await isAvailableAsync()) {
      await requestReview();
    }
  },
};
