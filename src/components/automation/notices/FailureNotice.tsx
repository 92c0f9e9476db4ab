import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { getAutomationStatus } from '@/domain/automation/getAutomationStatus';
import { usePlanOperation } from '@/hooks/usePlanOperation';
import { replan } from '@/operations/automation/replan';

import type { AutomationProps } from '../AutomationProps';

export function FailureNotice({
  records,
}: AutomationProps): ReactElement | null {
  const { t } = useTranslation();
  const { writeFailure, checkFailure } = records.state;
  const hasWriteFailed =
    writeFailure !== undefined && getAutomationStatus(records) === 'failed';
  const retry = usePlanOperation((services, plantId) =>
    replan(services, plantId, hasWriteFailed ? 'retry' : undefined),
  );
  const retryProps = {
    isBusy: retry.isPending,
    action: { label: t('common.retry'), onPress: retry.mutate },
  };

  if (hasWriteFailed) {
    const { code } = writeFailure;
    const isFromInverter =
      code === 'writeRefused' || code === 'writeNotConfirmed';
    return (
      <Notice
        {...retryProps}
        tone="error"
        title={t(`automation.failure.${isFromInverter ? code : 'unsent'}`)}
        message={
          isFromInverter ? t('automation.failure.message') : t(`errors.${code}`)
        }
      />
    );
  }
  if (checkFailure) {
    return (
      <Notice
        {...retryProps}
        tone="warning"
        title={t('automation.failure.check')}
        message={t(`errors.${checkFailure}`)}
      />
    );
  }
  return null;
}
