import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Sheet } from '@/components/ui/Sheet';
import type { ExtraSlotEntry } from '@/domain/automation/extraSlots';

import { ExtraSlotForm } from './ExtraSlotForm';

interface ExtraSlotSheetProps {
  onSubmit: (entry: ExtraSlotEntry) => void;
  onClose: () => void;
}

export function ExtraSlotSheet({
  onSubmit,
  onClose,
}: ExtraSlotSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isEdited, setIsEdited] = useState(false);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Sheet
        title={t('automation.extraSlots.sheetTitle')}
        subtitle={t('automation.extraSlots.sheetSubtitle')}
        onClose={isEdited ? () => setIsAsking(true) : onClose}
      >
        <ExtraSlotForm
          onEdit={() => setIsEdited(true)}
          onSubmit={entry => {
            onSubmit(entry);
            onClose();
          }}
        />
      </Sheet>
      {isAsking && (
        <ConfirmSheet
          isDestructive
          title={t('common.unsaved.title')}
          message={t('common.unsaved.message')}
          confirmLabel={t('common.discard')}
          cancelLabel={t('common.unsaved.keep')}
          onConfirm={onClose}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
