import type { ReactElement } from 'react';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { AutomationContent } from '@/components/automation/AutomationContent';
import { AutomationHeader } from '@/components/automation/AutomationHeader';
import { PlanSkeleton } from '@/components/automation/PlanSkeleton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAutomationRecords } from '@/hooks/useAutomationRecords';
import { useCloudSync } from '@/hooks/useCloudSync';
import { usePlant } from '@/hooks/usePlant';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { refreshPlan } from '@/operations/automation/replan';

export function AutomationTab(): ReactElement {
  const { t } = useTranslation();
  const plantId = usePlant().id;
  const records = useAutomationRecords();
  const pullToRefresh = usePullToRefresh();
  useCloudSync({
    key: ['plan', plantId],
    sync: services => refreshPlan(services, plantId),
  });

  // The plan takes several frames to render, so the skeleton answers the tap.
  const hasPainted = useDeferredValue(true, false);
  if (!records || !hasPainted) {
    return (
      <Screen header={<ScreenHeader title={t('automation.title')} />}>
        <PlanSkeleton />
      </Screen>
    );
  }
  return (
    <Screen
      header={<AutomationHeader records={records} />}
      pullToRefresh={pullToRefresh}
    >
      <AutomationContent records={records} />
    </Screen>
  );
}
