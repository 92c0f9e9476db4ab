import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DashboardHeader } from '@/components/dashboard/DashboardHeader';
import { IndependentInverterNotice } from '@/components/dashboard/IndependentInverterNotice';
import { OverridePanel } from '@/components/dashboard/OverridePanel';
import { PlantNotices } from '@/components/dashboard/PlantNotices';
import { FlowScene } from '@/components/dashboard/scene/FlowScene';
import { SummaryCard } from '@/components/dashboard/SummaryCard';
import { DashboardAd } from '@/components/pro/DashboardAd';
import { RestrictionNotice } from '@/components/RestrictionNotice';
import { SyncNotice } from '@/components/SyncNotice';
import { Screen } from '@/components/ui/Screen';
import { useControls } from '@/hooks/useControls';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useReading } from '@/hooks/useReading';

export function DashboardTab(): ReactElement {
  const { t } = useTranslation();
  const readingView = useReading();
  const controlsView = useControls();
  const pullToRefresh = usePullToRefresh();
  const inverters = readingView.snapshot?.inverters ?? [];
  return (
    <>
      <Screen
        header={<DashboardHeader view={readingView} />}
        pullToRefresh={pullToRefresh}
      >
        <RestrictionNotice />
        <SyncNotice
          error={readingView.error ?? controlsView.error}
          title={
            readingView.error
              ? undefined
              : t('dashboard.notices.controlsFailed')
          }
          onRetry={pullToRefresh.refresh}
        />
        {readingView.snapshot && (
          <PlantNotices snapshot={readingView.snapshot} />
        )}
        <FlowScene view={readingView} />
        <OverridePanel {...controlsView} />
        <IndependentInverterNotice inverters={inverters} />
        <SummaryCard
          state={controlsView.controls?.state}
          inverters={inverters}
        />
      </Screen>
      <DashboardAd />
    </>
  );
}
