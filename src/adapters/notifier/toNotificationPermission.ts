import type { NotificationPermission } from '@/types/notification';

interface SystemPermission {
  status: string;
  canAskAgain: boolean;
}

/**
 * Android 13 reports the status `denied` before it has ever asked, so only
 * `canAskAgain` tells a refusal from an open question.
 */
export function toNotificationPermission({
  status,
  canAskAgain,
}: SystemPermission): NotificationPermission {
  if (status === 'granted') {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}
