import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { Sheet } from '@/components/ui/Sheet';
import { createSlotForm, parseSlotForm } from '@/domain/schedule/parseSlotForm';
import type { ScheduleSlot } from '@/types/schedule';

import { describeSlot } from './describeSlot';
import type { SlotEditorProps } from './SlotFields';
import { SlotFields } from './SlotFields';

interface SlotSheetProps extends SlotEditorProps {
  onApply: (slot: ScheduleSlot) => void;
  onClose: () => void;
}

/** Done needs readable text only: a value out of range then blocks Save. */
export function SlotSheet({
  onApply,
  onClose,
  ...editorProps
}: SlotSheetProps): ReactElement {
  const { t } = useTranslation();
  const { initialSlot } = editorProps;
  const [form, setForm] = useState(() => createSlotForm(initialSlot));
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const { slot, inputFaults } = parseSlotForm(form, initialSlot);
  const hasInputFault = Object.values(inputFaults).some(Boolean);
  const hasChanges = hasInputFault || !isEqual(slot, initialSlot);

  return (
    <>
      <Sheet
        title={t('schedule.slot.title', { index: slot.index })}
        subtitle={describeSlot(slot).title}
        onClose={hasChanges ? () => setIsAskingToDiscard(true) : onClose}
        footer={
          <Button
            label={t('common.done')}
            isDisabled={hasInputFault}
            onPress={() => {
              onApply(slot);
              onClose();
            }}
          />
        }
      >
        <SlotFields {...editorProps} onChange={setForm} />
      </Sheet>
      {isAskingToDiscard && (
        <DiscardSheet
          onDiscard={onClose}
          onKeep={() => setIsAskingToDiscard(false)}
        />
      )}
    </>
  );
}
