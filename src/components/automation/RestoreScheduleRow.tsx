import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { manualScheduleRepository } from '@/database/manualScheduleRepository';
import { useFormatters } from '@/hooks/useFormatters';
import { usePlantRecord } from '@/hooks/useRecord';
import { useRestoreSchedule } from '@/hooks/useRestoreSchedule';

import { RestoreSheet } from './RestoreSheet';

/** Works on any tier. Renders nothing unless the owner's table is stored. */
export function RestoreScheduleRow(): ReactElement | null {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const manualSchedule = usePlantRecord(manualScheduleRepository);
  const { isRestoring } = useRestoreSchedule();
  const [isAsking, setIsAsking] = useState(false);
  if (!manualSchedule) {
    return null;
  }
  return (
    <>
      <ListRow
        icon="backup-restore"
        title={t('automation.restore.action')}
        description={
          isRestoring
            ? t('automation.status.restoring')
            : t('automation.restore.savedAt', {
                time: formatRecentTime(manualSchedule.savedAt),
              })
        }
        trailing={isRestoring ? <Spinner /> : undefined}
        isDisabled={isRestoring}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <RestoreSheet
          slots={manualSchedule.slots}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
