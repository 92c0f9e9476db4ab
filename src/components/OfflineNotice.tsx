import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useIsOffline } from '@/hooks/useIsOffline';

export function OfflineNotice(): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsOffline()) {
    return null;
  }
  return (
    <Notice
      icon="wifi-off"
      title={t('common.offline.title')}
      message={t('common.offline.message')}
    />
  );
}
