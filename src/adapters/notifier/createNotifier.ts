import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { Clock, Notifier, Unsubscribe } from '@/types/adapters';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationTarget,
} from '@/types/notification';
import type { Timestamp } from '@/types/time';
import { SECOND_MS } from '@/utils/duration';

import { createChannels } from './createChannels';
import { toNotificationPermission } from './toNotificationPermission';

/** iOS rejects a date trigger that has passed, and Android drops it. */
const MIN_SCHEDULE_DELAY_MS = 5 * SECOND_MS;

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function getPermission(): Promise<NotificationPermission> {
  return toNotificationPermission(await Notifications.getPermissionsAsync());
}

async function requestPermission(): Promise<NotificationPermission> {
  // Android shows its prompt only once a channel exists.
  await createChannels();
  const { status } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true, allowBadge: false },
  });
  return status === 'granted' ? 'granted' : 'denied';
}

/** Without `at`, the notification is delivered at once. */
async function submitNotification(
  { id, channel, title, body, target }: LocalNotification,
  at?: Timestamp,
): Promise<void> {
  await createChannels();
  try {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { target } },
      trigger:
        at === undefined
          ? { channelId: channel }
          : {
              type: Notifications.SchedulableTriggerInputTypes.DATE,
              date: at,
              channelId: channel,
            },
    });
  } catch (error) {
    // iOS may reject a request while permission is missing, which is no fault.
    if ((await getPermission()) === 'granted') {
      throw error;
    }
  }
}

function subscribeToTaps(
  listener: (target: NotificationTarget) => void,
): Unsubscribe {
  function reportTap(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const target = response.notification.request.content.data?.target;
    if (target) {
      listener(target as NotificationTarget);
    }
  }

  const subscription =
    Notifications.addNotificationResponseReceivedListener(reportTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    reportTap(launchResponse);
  }
  return () => subscription.remove();
}

export function createNotifier(clock: Clock): Notifier {
  // Without a handler, a notification is discarded while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
  });

  return {
    getPermission,
    requestPermission,
    subscribeToTaps,
    openSystemSettings: () => Linking.openSettings(),
    notify: notification => submitNotification(notification),
    schedule: (notification, at) =>
      submitNotification(
        notification,
        Math.max(at, clock.now() + MIN_SCHEDULE_DELAY_MS),
      ),
    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}
