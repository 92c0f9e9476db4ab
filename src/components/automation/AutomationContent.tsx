import type { ReactElement } from 'react';

import { OfflineNotice } from '@/components/OfflineNotice';
import { findPlanningBlocker } from '@/domain/automation/blockers';
import { getAutomationStatus } from '@/domain/automation/getAutomationStatus';

import { AutomationLinks } from './AutomationLinks';
import type { AutomationProps } from './AutomationProps';
import { CheckFootnote } from './CheckFootnote';
import { ExtraSlotList } from './extraSlots/ExtraSlotList';
import { AutomationNotices } from './notices/AutomationNotices';
import { ExpiryNotice } from './notices/ExpiryNotice';
import { PlanCard } from './PlanCard';
import { PlannerSettingsList } from './PlannerSettingsList';
import { PlanSkeleton } from './PlanSkeleton';
import { PlanWindowList } from './PlanWindowList';
import { UnplannedState } from './UnplannedState';

export function AutomationContent({ records }: AutomationProps): ReactElement {
  const { plan } = records.state;
  const status = getAutomationStatus(records);
  if (status === 'needsTariff' || status === 'unavailable') {
    const isExplained =
      status === 'needsTariff' || findPlanningBlocker(records);
    return (
      <>
        {isExplained && <OfflineNotice />}
        <UnplannedState records={records} />
        <AutomationLinks records={records} />
      </>
    );
  }
  if (!plan) {
    return <PlanSkeleton />;
  }
  return (
    <>
      <AutomationNotices records={records} />
      <PlanCard plan={plan} />
      <PlanWindowList records={records} plan={plan} />
      <ExpiryNotice records={records} />
      {records.tariff && <PlannerSettingsList records={records} />}
      {records.tariff && <ExtraSlotList slots={records.dispatchSlots} />}
      <AutomationLinks records={records} />
      <CheckFootnote records={records} />
    </>
  );
}
