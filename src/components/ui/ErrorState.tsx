import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/translations/describeError';
import { hasErrorCode } from '@/utils/AppError';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** For a failed load when there is nothing stored to show instead. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = hasErrorCode(error, 'unreachable');
  return (
    <EmptyState
      icon={isOffline ? 'wifi-off' : 'cloud-alert-outline'}
      color={isOffline ? 'onSurfaceVariant' : 'warning'}
      title={t(isOffline ? 'common.offline.title' : 'common.loadFailed')}
      message={describeError(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
