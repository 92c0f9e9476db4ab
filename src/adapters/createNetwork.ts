import type { NetInfoState } from '@react-native-community/netinfo';
import NetInfo from '@react-native-community/netinfo';

import type { Network } from '@/types/adapters';

/** An unknown state counts as online, so that the request itself decides. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createNetwork(): Network {
  // By default NetInfo polls a Google server on iOS. The app contacts only the
  // inverter cloud.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // The cached state misses changes made while the app was suspended.
    isOnline: async () => isConnected(await NetInfo.refresh()),
    subscribe: listener => {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(state => {
        const isOnline = isConnected(state);
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
