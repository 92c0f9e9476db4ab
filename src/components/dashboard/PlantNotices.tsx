import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { PlantSnapshot } from '@/types/reading';

/** What the inverters say about their own health. */
export function PlantNotices({
  snapshot,
}: {
  snapshot: PlantSnapshot;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {snapshot.status === 'offline' && (
        <Notice
          tone="warning"
          icon="access-point-off"
          title={t('dashboard.notices.plantOffline.title')}
          message={t('dashboard.notices.plantOffline.message')}
        />
      )}
      {snapshot.status === 'fault' && (
        <Notice
          tone="error"
          title={t('dashboard.notices.fault.title')}
          message={t('dashboard.notices.fault.message')}
        />
      )}
      {snapshot.reading?.isPartial && (
        <Notice
          tone="warning"
          title={t('dashboard.notices.partial.title')}
          message={t('dashboard.notices.partial.message')}
        />
      )}
    </>
  );
}
