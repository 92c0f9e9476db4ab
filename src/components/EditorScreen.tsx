import { useNavigation } from '@react-navigation/native';
import type { MutationStatus } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { useIsOffline } from '@/hooks/useIsOffline';

interface EditorScreenProps {
  title: string;
  subtitle?: string;
  hasChanges: boolean;
  /** Disables Save, and is shown above it. */
  blockedReason?: string;
  /** Stays in view above Save while nothing blocks it. */
  summary?: ReactNode;
  saveLabel: string;
  saveStatus: MutationStatus;
  onSave: () => void;
  children: ReactNode;
}

/** A form that closes once it is saved, and asks before it drops changes. */
export function EditorScreen({
  title,
  subtitle,
  hasChanges,
  blockedReason,
  summary,
  saveLabel,
  saveStatus,
  onSave,
  children,
}: EditorScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const reason = isOffline ? t('common.offline.saveBlocked') : blockedReason;
  const isSaved = saveStatus === 'success';

  // An effect, so that the guard is released before the screen closes.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <Screen
      header={<ScreenHeader hasBackButton title={title} subtitle={subtitle} />}
      footer={
        <>
          {reason ? (
            <Text role="status" variant="caption" align="center">
              {reason}
            </Text>
          ) : (
            summary
          )}
          <Button
            label={saveLabel}
            isDisabled={reason !== undefined}
            isBusy={saveStatus === 'pending' || isSaved}
            onPress={onSave}
          />
        </>
      }
    >
      {children}
      <UnsavedChangesGuard hasChanges={hasChanges && !isSaved} />
    </Screen>
  );
}
