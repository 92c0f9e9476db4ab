import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  onDiscard: () => void;
  onKeep: () => void;
}

/** Asks before unsaved changes are dropped. */
export function DiscardSheet({
  onDiscard,
  onKeep,
}: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isDestructive
      title={t('common.unsaved.title')}
      message={t('common.unsaved.message')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.unsaved.keep')}
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}
