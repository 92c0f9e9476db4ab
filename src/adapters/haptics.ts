import { ignoreRejection } from '@/utils/ignoreRejection';
import { selectionAsync } from 'expo-haptics';

import type { Haptics } from '@/types/adapters';

export const haptics: Haptics = {
  playSelection: () => void ignoreRejection(selectionAsync()),
};
