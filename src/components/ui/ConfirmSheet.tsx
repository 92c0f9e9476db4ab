import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  cancelLabel?: string;
  /** A third choice, between confirming and cancelling. */
  alternative?: { label: string; onPress: () => void };
  isDestructive?: boolean;
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
  children?: ReactNode;
}

/** Asks one question. It is open while it is mounted. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  cancelLabel,
  alternative,
  isDestructive = false,
  isBusy = false,
  isConfirmDisabled = false,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'filled'}
            isBusy={isBusy}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
          />
          {alternative && (
            <Button {...alternative} variant="outlined" isDisabled={isBusy} />
          )}
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="text"
            onPress={onCancel}
          />
        </>
      }
    >
      <Text color="onSurfaceVariant" style={styles.message}>
        {message}
      </Text>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginHorizontal: SPACING / 2, marginBottom: SPACING / 2 },
});
