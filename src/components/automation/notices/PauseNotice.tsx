import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { getPauseCause } from '@/domain/automation/getAutomationStatus';
import { usePlanOperation } from '@/hooks/usePlanOperation';
import { useWriteRestriction } from '@/hooks/useWriteRestriction';
import { startAutomation } from '@/operations/automation/changeAutomation';

import type { AutomationProps } from '../AutomationProps';

export function PauseNotice({ records }: AutomationProps): ReactElement | null {
  const { t } = useTranslation();
  const restriction = useWriteRestriction();
  const resume = usePlanOperation(startAutomation);
  const cause = getPauseCause(records);
  if (!cause) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="pause-circle-outline"
      title={t('automation.pause.title')}
      message={t(`automation.pause.${cause}`)}
      action={
        restriction
          ? undefined
          : { label: t('automation.pause.resume'), onPress: resume.mutate }
      }
    />
  );
}
