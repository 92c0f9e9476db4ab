import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScheduleEditor } from '@/components/schedule/ScheduleEditor';
import { ScheduleHeader } from '@/components/schedule/ScheduleHeader';
import { ChartSkeleton, ListSkeleton } from '@/components/ui/CardSkeletons';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { scheduleDraftRepository } from '@/database/scheduleDraftRepository';
import { useControls } from '@/hooks/useControls';
import { usePlantRecord } from '@/hooks/useRecord';

export function ScheduleTab(): ReactElement {
  const { t } = useTranslation();
  const { controls, error, retry } = useControls();
  const draft = usePlantRecord(scheduleDraftRepository);

  if (controls?.state.access === 'unsupported') {
    return (
      <Screen header={<ScheduleHeader />}>
        <EmptyState
          icon="clock-remove-outline"
          title={t('common.unsupported.title')}
          message={t('common.unsupported.message')}
        />
      </Screen>
    );
  }
  if (controls && draft !== undefined) {
    return (
      <ScheduleEditor controls={controls} draft={draft} readError={error} />
    );
  }
  return (
    <Screen header={<ScheduleHeader />}>
      {error ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        <>
          <ChartSkeleton height={250} />
          <ListSkeleton rowCount={6} />
        </>
      )}
    </Screen>
  );
}
