import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import type { AutomationStatus } from '@/domain/automation/getAutomationStatus';
import { getAutomationStatus } from '@/domain/automation/getAutomationStatus';
import { useNow } from '@/hooks/useNow';
import type { Plan } from '@/types/plan';

import type { AutomationProps } from './AutomationProps';
import { describeDatedRange, describeRange } from './describeTime';
import { PlanWindowRow } from './PlanWindowRow';
import { TableSummary } from './TableSummary';

const TITLE_KEYS: Partial<
  Record<AutomationStatus, 'previewTitle' | 'pausedTitle' | 'unsentTitle'>
> = {
  preview: 'previewTitle',
  paused: 'pausedTitle',
  blocked: 'unsentTitle',
  failed: 'unsentTitle',
};

export function PlanWindowList({
  records,
  plan,
}: AutomationProps & { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  // The ticking time can lag behind a plan that was just made.
  const now = Math.max(useNow(), plan.createdAt);
  const { timeZone } = records.plant;
  const titleKey = TITLE_KEYS[getAutomationStatus(records)] ?? 'title';
  const windows = plan.windows.filter(({ end }) => end > now);
  if (windows.length === 0) {
    return (
      <TableSummary
        title={t('automation.plan.repeatingTitle')}
        slots={plan.slots}
      />
    );
  }
  return (
    <>
      <ListGroup title={t(`automation.plan.${titleKey}`)}>
        {windows.map(window => (
          <PlanWindowRow
            key={window.start}
            window={window}
            times={describeRange(window, now, timeZone)}
            rules={records.rules}
          />
        ))}
      </ListGroup>
      {plan.droppedWindows.length > 0 && (
        <ListGroup title={t('automation.plan.droppedTitle')}>
          {plan.droppedWindows.map(window => (
            <PlanWindowRow
              key={`${window.start} ${window.reason} ${window.ruleId}`}
              window={window}
              times={describeDatedRange(window, now, timeZone)}
              rules={records.rules}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
