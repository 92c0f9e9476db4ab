import { selectionAsync } from 'expo-haptics';

import type { Haptics } from '@/types/adapters';
import { ignoreRejection } from '@/utils/ignoreRejection';

export const haptics: Haptics = {
  playSelection: () => void ignoreRejection(selectionAsync()),
};
