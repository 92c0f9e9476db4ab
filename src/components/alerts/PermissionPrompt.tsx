import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useOperation } from '@/hooks/useOperation';

interface PermissionPromptProps {
  /** What the owner would miss. Defaults to alerts. */
  message?: string;
}

/** Renders nothing while notifications are allowed. */
export function PermissionPrompt({
  message,
}: PermissionPromptProps): ReactElement | null {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  const openSettings = useOperation(({ notifier }) =>
    notifier.openSystemSettings(),
  );
  if (permission === undefined || permission === 'granted') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      title={t('alerts.permission.title')}
      message={message ?? t('alerts.permission.message')}
      action={{
        label: t(`alerts.permission.actions.${permission}`),
        onPress:
          permission === 'denied' ? openSettings.mutate : requestPermission,
      }}
    />
  );
}
