import type { NotificationPermission } from '@/types/notification';
import type { Services } from '@/types/services';

/** Shows the system's question only while the owner has not answered it. */
export async function requestNotificationPermission({
  notifier,
}: Services): Promise<NotificationPermission> {
  const permission = await notifier.getPermission();
  return permission === 'undetermined'
    ? notifier.requestPermission()
    : permission;
}
