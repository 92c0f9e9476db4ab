import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { profileRepository } from '@/database/profileRepository';
import { snapshotRepository } from '@/database/snapshotRepository';
import { listScheduleWarnings } from '@/domain/schedule/listScheduleWarnings';
import {
  needsOnlySorting,
  repairSchedule,
} from '@/domain/schedule/repairSchedule';
import { validateSchedule } from '@/domain/schedule/validateSchedule';
import { usePlantRecord } from '@/hooks/useRecord';
import type { ScheduleEditorState } from '@/hooks/useScheduleEditor';
import { useWriteRestriction } from '@/hooks/useWriteRestriction';
import type { ControlState } from '@/types/control';

interface NoticeProps {
  editor: ScheduleEditorState;
  state: ControlState;
}

/** The owner's own faults get an offer only when sorting fixes them. */
function RepairNotice({ editor, state }: NoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const isViewOnly = useWriteRestriction() === 'viewOnly';
  const { limits } = state;
  if (editor.faults.length === 0) {
    return null;
  }
  const remedy = needsOnlySorting(editor.slots, limits) ? 'sort' : 'repair';
  if (
    remedy === 'repair' &&
    validateSchedule(state.slots, limits).length === 0
  ) {
    return null;
  }
  const action = {
    label: t(`schedule.${remedy}.action`),
    onPress: () => editor.edit(slots => repairSchedule(slots, limits)),
  };
  return (
    <Notice
      tone="warning"
      title={t(`schedule.${remedy}.title`)}
      message={t(`schedule.${remedy}.message`)}
      action={isViewOnly ? undefined : action}
    />
  );
}

function TimerNotice({ editor, state }: NoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const isRestricted = useWriteRestriction() !== undefined;
  if (state.mode.isTimerOn) {
    return null;
  }
  const canSave =
    !isRestricted && !editor.isSaving && editor.faults.length === 0;
  return (
    <Notice
      tone="warning"
      icon="timer-off-outline"
      title={t('schedule.timer.title')}
      message={t('schedule.timer.message')}
      action={
        canSave
          ? { label: t('schedule.timer.action'), onPress: editor.save }
          : undefined
      }
    />
  );
}

/** Everything that keeps the inverter from following the table on show. */
export function ScheduleNotices({ editor, state }: NoticeProps): ReactElement {
  const { t } = useTranslation();
  const profile = usePlantRecord(profileRepository);
  const snapshot = usePlantRecord(snapshotRepository);
  const warnings = [
    snapshot?.status === 'offline' && ('inverterOffline' as const),
    profile?.hasCompetingController && ('competingController' as const),
    editor.isDraftOutdated && ('outdated' as const),
    ...listScheduleWarnings(editor.slots, state),
  ];
  return (
    <>
      <TimerNotice editor={editor} state={state} />
      <RepairNotice editor={editor} state={state} />
      {warnings.map(
        warning =>
          warning && (
            <Notice
              key={warning}
              tone={warning.endsWith('Off') ? 'info' : 'warning'}
              title={t(`schedule.warning.${warning}.title`)}
              message={t(`schedule.warning.${warning}.message`)}
            />
          ),
      )}
    </>
  );
}
