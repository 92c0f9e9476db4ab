import type { Unsubscribe } from '@/types/adapters';

export interface TapSource<Target> {
  /** A tap without a listener launched the app: the first listener gets it. */
  tap(target: Target): void;
  subscribeToTaps(listener: (target: Target) => void): Unsubscribe;
}

export function createTapSource<Target>(): TapSource<Target> {
  const listeners = new Set<(target: Target) => void>();
  const launchTargets: Target[] = [];
  return {
    tap: target => {
      if (listeners.size === 0) {
        launchTargets.push(target);
      }
      listeners.forEach(listener => listener(target));
    },
    subscribeToTaps: listener => {
      listeners.add(listener);
      launchTargets.splice(0).forEach(target => listener(target));
      return () => listeners.delete(listener);
    },
  };
}
