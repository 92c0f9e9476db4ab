import { useQuery, useQueryClient } from '@tanstack/react-query';

import { requestNotificationPermission } from '@/operations/alerts/requestNotificationPermission';
import type { NotificationPermission } from '@/types/notification';

import { useOperation } from './useOperation';
import { useServices } from './useServices';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

interface NotificationPermissionView {
  /** Undefined while loading. */
  permission: NotificationPermission | undefined;
  /** Returns at once, and asks only while the owner has not answered. */
  requestPermission: (options?: { onGranted: () => void }) => void;
}

/** The permission is read again on each return to the foreground. */
export function useNotificationPermission(): NotificationPermissionView {
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifier.getPermission(),
  });
  const { mutate } = useOperation(requestNotificationPermission, {
    onSuccess: answer => queryClient.setQueryData(PERMISSION_QUERY_KEY, answer),
  });
  return {
    permission,
    requestPermission: options =>
      mutate(undefined, {
        onSuccess: answer => answer === 'granted' && options?.onGranted(),
      }),
  };
}
