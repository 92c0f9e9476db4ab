import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineNotice } from '@/components/OfflineNotice';
import { Notice } from '@/components/ui/Notice';
import type { HistorySync } from '@/hooks/useHistorySync';
import { useIsOffline } from '@/hooks/useIsOffline';
import { describeError } from '@/translations/describeError';

/** Says why the stored figures on screen may be out of date. */
export function SyncNotice({ sync }: { sync: HistorySync }): ReactElement {
  const { t } = useTranslation();
  if (useIsOffline() || !sync.error) {
    return <OfflineNotice />;
  }
  return (
    <Notice
      tone="warning"
      title={t('statistics.refreshFailed')}
      message={describeError(sync.error)}
      action={{ label: t('common.retry'), onPress: sync.retry }}
    />
  );
}
