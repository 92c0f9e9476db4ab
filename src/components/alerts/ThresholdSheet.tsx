import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { Sheet } from '@/components/ui/Sheet';

import type { ThresholdFormProps } from './ThresholdForm';
import { ThresholdForm } from './ThresholdForm';

interface ThresholdSheetProps extends Omit<ThresholdFormProps, 'onEdit'> {
  onClose: () => void;
}

export function ThresholdSheet({
  onClose,
  ...formProps
}: ThresholdSheetProps): ReactElement {
  const { t } = useTranslation();
  const [hasChanges, setHasChanges] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Sheet
        title={t(`alerts.settings.${formProps.threshold}.title`)}
        subtitle={t('alerts.settings.scope')}
        onClose={hasChanges ? () => setIsConfirming(true) : onClose}
      >
        <ThresholdForm {...formProps} onEdit={setHasChanges} />
      </Sheet>
      {isConfirming && (
        <DiscardSheet
          onDiscard={onClose}
          onKeep={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
