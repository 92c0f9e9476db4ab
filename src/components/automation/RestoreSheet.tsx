import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RestrictionNotice } from '@/components/RestrictionNotice';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useRestoreSchedule } from '@/hooks/useRestoreSchedule';
import { useWriteRestriction } from '@/hooks/useWriteRestriction';
import type { ScheduleSlot } from '@/types/schedule';

import { TableSummary } from './TableSummary';

interface RestoreSheetProps {
  slots: ScheduleSlot[];
  /** Given when the owner is turning automation off. */
  onKeepPlan?: () => void;
  onClose: () => void;
}

export function RestoreSheet({
  slots,
  onKeepPlan,
  onClose,
}: RestoreSheetProps): ReactElement {
  const { t } = useTranslation();
  const { restore } = useRestoreSchedule();
  const restriction = useWriteRestriction();
  const question = onKeepPlan
    ? {
        title: t('automation.restore.offTitle'),
        message: t('automation.restore.offMessage'),
        confirmLabel: t('automation.restore.action'),
        cancelLabel: t('automation.restore.leaveOn'),
        alternative: {
          label: t('automation.restore.keepPlan'),
          onPress: onKeepPlan,
        },
      }
    : {
        title: t('automation.restore.title'),
        message: t('automation.restore.message'),
        confirmLabel: t('automation.restore.confirm'),
      };
  return (
    <ConfirmSheet
      {...question}
      isConfirmDisabled={restriction !== undefined}
      onConfirm={() => {
        restore();
        onClose();
      }}
      onCancel={onClose}
    >
      <RestrictionNotice />
      <TableSummary title={t('automation.restore.tableTitle')} slots={slots} />
    </ConfirmSheet>
  );
}
