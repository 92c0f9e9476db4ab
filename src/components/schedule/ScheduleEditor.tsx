import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ManagedScheduleNotice } from '@/components/automation/ManagedScheduleNotice';
import { RestrictionNotice } from '@/components/RestrictionNotice';
import { SyncNotice } from '@/components/SyncNotice';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Footnote } from '@/components/ui/Footnote';
import { Screen } from '@/components/ui/Screen';
import { profileRepository } from '@/database/profileRepository';
import { moveSlotStart } from '@/domain/schedule/moveSlotStart';
import { replaceSlot } from '@/domain/schedule/slots';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { usePlant } from '@/hooks/usePlant';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { usePlantRecord } from '@/hooks/useRecord';
import { useScheduleEditor } from '@/hooks/useScheduleEditor';
import { useWriteRestriction } from '@/hooks/useWriteRestriction';
import type { PlantControls } from '@/types/control';
import type { ScheduleDraft, ScheduleSlot } from '@/types/schedule';
import { getMinuteOfDay } from '@/utils/plantTime';

import { SaveBar } from './SaveBar';
import { ScheduleHeader } from './ScheduleHeader';
import { ScheduleNotices } from './ScheduleNotices';
import { SlotList } from './SlotList';
import { SlotSheet } from './SlotSheet';
import { ScheduleTimeline } from './timeline/ScheduleTimeline';

interface ScheduleEditorProps {
  controls: PlantControls;
  draft: ScheduleDraft | null;
  /** The failure of the latest read. */
  readError: Error | null;
}

export function ScheduleEditor({
  controls,
  draft,
  readError,
}: ScheduleEditorProps): ReactElement {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const { state } = controls;
  const { timeZone, inverterSerials } = usePlant();
  const isParallel = usePlantRecord(profileRepository)?.topology === 'parallel';
  const restriction = useWriteRestriction();
  const pullToRefresh = usePullToRefresh();
  const editor = useScheduleEditor(state, draft);
  const [openSlot, setOpenSlot] = useState<ScheduleSlot>();

  const tableProps = {
    slots: editor.slots,
    faults: editor.faults,
    minuteOfDay: getMinuteOfDay(useNow(), timeZone),
    isReadOnly: restriction === 'viewOnly',
    onOpenSlot: setOpenSlot,
  };
  const inverterProps = {
    limits: state.limits,
    inverterCount: isParallel ? inverterSerials.length : 1,
  };

  return (
    <Screen
      header={<ScheduleHeader />}
      footer={
        (editor.hasEdits || editor.isSaving || editor.saveError) && (
          <SaveBar editor={editor} controls={controls} />
        )
      }
      pullToRefresh={pullToRefresh}
    >
      <RestrictionNotice />
      <SyncNotice
        error={readError}
        title={t('schedule.refreshFailed')}
        onRetry={pullToRefresh.refresh}
      />
      <ManagedScheduleNotice />
      <ScheduleNotices editor={editor} state={state} />
      <ScheduleTimeline
        {...tableProps}
        onMoveStart={(slotIndex, deltaMinutes) =>
          editor.edit(slots => moveSlotStart(slots, slotIndex, deltaMinutes))
        }
      />
      <SlotList {...tableProps} {...inverterProps} />
      <Footnote
        text={t('schedule.readAt', {
          time: formatRecentTime(controls.updatedAt),
        })}
      />
      {openSlot && (
        <SlotSheet
          {...inverterProps}
          initialSlots={editor.slots}
          initialSlot={openSlot}
          onApply={slot => editor.edit(slots => replaceSlot(slots, slot))}
          onClose={() => setOpenSlot(undefined)}
        />
      )}
      {editor.isAskingAboutTimer && (
        <ConfirmSheet
          title={t('schedule.timer.question')}
          message={t('schedule.timer.consequence')}
          confirmLabel={t('schedule.timer.confirm')}
          onConfirm={() => editor.answerTimerQuestion(true)}
          onCancel={() => editor.answerTimerQuestion(false)}
        />
      )}
    </Screen>
  );
}
