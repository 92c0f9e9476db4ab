import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { describeError } from '@/translations/describeError';
import { hasErrorCode } from '@/utils/AppError';

interface SyncNoticeProps {
  error: Error | null;
  title?: string;
  onRetry: () => void;
}

/** Reports a failed refresh. `OfflineNotice` covers an unreachable cloud. */
export function SyncNotice({
  error,
  title,
  onRetry,
}: SyncNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  if (!error || hasErrorCode(error, 'unreachable')) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="cloud-alert-outline"
      title={title ?? t('common.refreshFailed')}
      message={describeError(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
