import {
  AndroidImportance,
  setNotificationChannelAsync,
} from 'expo-notifications';
import i18next from 'i18next';
import { Platform } from 'react-native';

import type { NotificationChannel } from '@/types/notification';

const CHANNEL_IMPORTANCE: Record<NotificationChannel, AndroidImportance> = {
  battery: AndroidImportance.HIGH,
  load: AndroidImportance.HIGH,
  system: AndroidImportance.HIGH,
  automation: AndroidImportance.HIGH,
  reminders: AndroidImportance.DEFAULT,
};

/** Safe to repeat: Android keeps the owner's settings for an existing channel. */
export async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  const channels = Object.keys(CHANNEL_IMPORTANCE) as NotificationChannel[];
  await Promise.all(
    channels.map(channel =>
      setNotificationChannelAsync(channel, {
        name: i18next.t(`notifications.channels.${channel}`),
        importance: CHANNEL_IMPORTANCE[channel],
      }),
    ),
  );
}
