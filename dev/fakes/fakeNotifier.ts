import type { Clock, Notifier } from '@/types/adapters';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationTarget,
} from '@/types/notification';
import type { Timestamp } from '@/types/time';

import type { FakeStore } from './createFakeStore';
import { createFakeStore } from './createFakeStore';
import type { TapSource } from './createTapSource';
import { createTapSource } from './createTapSource';

type TimedNotification = LocalNotification & { at: Timestamp };

interface FakeNotifierState {
  permission: NotificationPermission;
  /** The owner's answer to the system's question, which is asked only once. */
  permissionAnswer: 'granted' | 'denied';
  permissionRequestCount: number;
  settingsOpenCount: number;
  /** Oldest first. */
  fired: TimedNotification[];
  scheduled: TimedNotification[];
}

export interface FakeNotifier
  extends
    Notifier,
    FakeStore<FakeNotifierState>,
    TapSource<NotificationTarget> {
  /** Fires the scheduled notifications whose time has come. */
  deliverDue(): void;
}

export function createFakeNotifier(clock: Clock): FakeNotifier {
  const store = createFakeStore<FakeNotifierState>({
    permission: 'undetermined',
    permissionAnswer: 'granted',
    permissionRequestCount: 0,
    settingsOpenCount: 0,
    fired: [],
    scheduled: [],
  });
  const { getState, setState } = store;

  const fire = (notification: TimedNotification): void => {
    if (getState().permission === 'granted') {
      setState({ fired: [...getState().fired, notification] });
    }
  };
  const unschedule = (id: string): void =>
    setState({
      scheduled: getState().scheduled.filter(entry => entry.id !== id),
    });

  return {
    ...store,
    ...createTapSource<NotificationTarget>(),
    getPermission: async () => getState().permission,
    requestPermission: async () => {
      const { permission, permissionAnswer, permissionRequestCount } =
        getState();
      setState({
        permission:
          permission === 'undetermined' ? permissionAnswer : permission,
        permissionRequestCount: permissionRequestCount + 1,
      });
      return getState().permission;
    },
    openSystemSettings: async () =>
      setState({ settingsOpenCount: getState().settingsOpenCount + 1 }),
    notify: async notification => fire({ ...notification, at: clock.now() }),
    schedule: async (notification, at) => {
      unschedule(notification.id);
      setState({
        scheduled: [...getState().scheduled, { ...notification, at }],
      });
    },
    cancel: async id => unschedule(id),
    cancelAll: async () => setState({ scheduled: [] }),
    deliverDue: () => {
      for (const notification of getState().scheduled) {
        if (notification.at <= clock.now()) {
          unschedule(notification.id);
          fire(notification);
        }
      }
    },
  };
}
