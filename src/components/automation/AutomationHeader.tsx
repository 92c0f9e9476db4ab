import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { AutomationStatus } from '@/domain/automation/getAutomationStatus';
import { getAutomationStatus } from '@/domain/automation/getAutomationStatus';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsPlanning } from '@/hooks/usePlanOperation';
import { useRestoreSchedule } from '@/hooks/useRestoreSchedule';
import type { ColorName } from '@/theme/palette';

import type { AutomationProps } from './AutomationProps';
import { MasterSwitch } from './MasterSwitch';

type HeaderStatus = AutomationStatus | 'restoring';

const STATUS_COLORS: Record<HeaderStatus, ColorName> = {
  needsTariff: 'idle',
  unavailable: 'idle',
  preview: 'idle',
  planning: 'gridImport',
  applying: 'gridImport',
  restoring: 'gridImport',
  paused: 'warning',
  blocked: 'warning',
  failed: 'error',
  applied: 'primary',
};

function useHeaderStatus({ records }: AutomationProps): HeaderStatus {
  const isPlanning = useIsPlanning();
  const { isRestoring } = useRestoreSchedule();
  const status = getAutomationStatus(records);
  if (isRestoring) {
    return 'restoring';
  }
  return isPlanning && status !== 'applying' ? 'planning' : status;
}

export function AutomationHeader({ records }: AutomationProps): ReactElement {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const status = useHeaderStatus({ records });
  const { appliedAt } = records.state;
  return (
    <ScreenHeader
      title={t('automation.title')}
      subtitle={t(`automation.status.${status}`, {
        time: appliedAt && formatRecentTime(appliedAt),
      })}
      statusColor={STATUS_COLORS[status]}
      trailing={<MasterSwitch records={records} />}
    />
  );
}
