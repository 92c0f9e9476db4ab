import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import type { GatedFeature } from '@/types/entitlement';

interface WelcomeSheetProps {
  feature: GatedFeature;
  onClose: () => void;
  onContinue: () => void;
}

/** Pro turns alerts on, so each way out of this sheet asks for permission. */
export function WelcomeSheet({
  feature,
  onClose,
  onContinue,
}: WelcomeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();

  function leaveSheet(onLeave: () => void): void {
    requestPermission();
    onLeave();
  }

  return (
    <Sheet
      title={t('pro.name')}
      onClose={() => leaveSheet(onClose)}
      footer={
        <Button
          label={t('pro.welcome.continue', {
            feature: t(`pro.features.${feature}.name`),
          })}
          onPress={() => leaveSheet(onContinue)}
        />
      }
    >
      <EmptyState
        icon="check-decagram"
        title={t('pro.welcome.title')}
        message={t('pro.welcome.message')}
      />
      {permission === 'undetermined' && (
        <Notice icon="bell-outline" message={t('pro.welcome.permission')} />
      )}
    </Sheet>
  );
}
