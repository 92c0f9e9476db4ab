import { useIsFocused } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScheduleFault } from '@/domain/schedule/validateSchedule';
import { validateSchedule } from '@/domain/schedule/validateSchedule';
import type { ScheduleEdit } from '@/operations/schedule/draft';
import {
  discardDraft,
  editDraft,
  rebaseDraft,
} from '@/operations/schedule/draft';
import { saveSchedule } from '@/operations/schedule/saveSchedule';
import type { ControlState, ScheduleChange } from '@/types/control';
import type { ScheduleDraft, ScheduleSlot } from '@/types/schedule';
import { hasErrorCode } from '@/utils/AppError';
import { showToast } from '@/utils/showToast';

import { useOperation } from './useOperation';
import { usePlant } from './usePlant';

export interface ScheduleEditorState {
  /** The draft, or else the inverter's table. */
  slots: ScheduleSlot[];
  faults: ScheduleFault[];
  hasEdits: boolean;
  /** True when the inverter's table changed after the draft began. */
  isDraftOutdated: boolean;
  isSaving: boolean;
  /** Why the latest save failed, until the next edit. */
  saveError: Error | null;
  isAskingAboutTimer: boolean;
  edit: (edit: ScheduleEdit) => void;
  discard: () => void;
  /** Asks first if the inverter's timer is off. */
  save: () => void;
  answerTimerQuestion: (enableTimer: boolean) => void;
}

export function useScheduleEditor(
  state: ControlState,
  draft: ScheduleDraft | null,
): ScheduleEditorState {
  const { t } = useTranslation();
  const plantId = usePlant().id;
  const isFocused = useIsFocused();
  const [isAskingAboutTimer, setIsAskingAboutTimer] = useState(false);
  const slots = draft?.slots ?? state.slots;
  const hasEdits = !isEqual(slots, state.slots);

  // The key finds a save that began before a visit to another plant.
  const mutationKey = ['saveSchedule', plantId];
  const isSaving = useIsMutating({ mutationKey }) > 0;
  const saveMutation = useOperation(
    (services, change: ScheduleChange) =>
      saveSchedule(services, plantId, change),
    {
      mutationKey,
      onSuccess: () => showToast('success', t('schedule.save.done')),
      onError: error => {
        if (hasErrorCode(error, 'timerOff')) {
          setIsAskingAboutTimer(true);
        } else if (!isFocused) {
          showToast('error', t('schedule.save.failed'));
        }
      },
    },
  );
  const editMutation = useOperation((services, edit: ScheduleEdit) =>
    editDraft(services, plantId, edit),
  );
  const discardMutation = useOperation(services =>
    discardDraft(services, plantId),
  );
  const { mutate: rebase } = useOperation(services =>
    rebaseDraft(services, plantId),
  );

  // An edit was undone, or a write arrived after its confirmation timed out.
  const isDraftRedundant = draft !== null && !hasEdits && !isSaving;
  useEffect(() => {
    if (isDraftRedundant) {
      rebase();
    }
  }, [isDraftRedundant, rebase]);

  const isErrorCurrent =
    (hasEdits || !state.mode.isTimerOn) &&
    !hasErrorCode(saveMutation.error, 'timerOff');

  return {
    slots,
    faults: validateSchedule(slots, state.limits),
    hasEdits,
    isDraftOutdated:
      hasEdits && !isSaving && !isEqual(draft?.baseSlots, state.slots),
    isSaving,
    saveError: isErrorCurrent ? saveMutation.error : null,
    isAskingAboutTimer,
    edit: edit => {
      if (saveMutation.isError) {
        saveMutation.reset();
      }
      editMutation.mutate(edit);
    },
    discard: () => {
      saveMutation.reset();
      discardMutation.mutate();
    },
    save: () =>
      state.mode.isTimerOn
        ? saveMutation.mutate({ slots })
        : setIsAskingAboutTimer(true),
    answerTimerQuestion: enableTimer => {
      setIsAskingAboutTimer(false);
      if (enableTimer) {
        saveMutation.mutate({ slots, enableTimer });
      }
    },
  };
}
