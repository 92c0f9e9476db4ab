import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { controlsRepository } from '@/database/controlsRepository';
import { manualScheduleRepository } from '@/database/manualScheduleRepository';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useOperation } from '@/hooks/useOperation';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';
import {
  listPlantChanges,
  restoreOwnerSettings,
} from '@/operations/session/restoreOwnerSettings';
import { unlinkAccount } from '@/operations/session/unlinkAccount';
import { describeError } from '@/translations/describeError';

import { PlantChangesCard } from './PlantChangesCard';

/** Offers to undo the app's changes on each inverter before anything is deleted. */
export function UnlinkSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const updatePreferences = useUpdatePreferences();
  const { data: changes } = useDatabaseQuery({
    key: ['plantChanges'],
    recordTypes: [
      controlsRepository.recordType,
      manualScheduleRepository.recordType,
    ],
    read: listPlantChanges,
  });
  const unlink = useOperation(unlinkAccount, {
    onSuccess: () =>
      updatePreferences({ activePlantId: null, widgetPlantId: null }),
  });
  const restore = useOperation(restoreOwnerSettings, { onError: undefined });

  if (!changes) {
    return null;
  }
  if (changes.length === 0 && restore.isIdle) {
    return (
      <ConfirmSheet
        isDestructive
        title={t('account.unlink.title')}
        message={t('account.unlink.message')}
        confirmLabel={t('account.unlink.confirm')}
        isBusy={unlink.isPending}
        onConfirm={unlink.mutate}
        onCancel={onClose}
      />
    );
  }

  const step = restore.isError ? 'failed' : 'offer';
  return (
    <ConfirmSheet
      title={t(`account.unlink.${step}.title`)}
      message={t(`account.unlink.${step}.message`)}
      confirmLabel={t('account.unlink.restore')}
      alternative={{
        label: t('account.unlink.withoutRestoring'),
        onPress: unlink.mutate,
      }}
      isBusy={restore.isPending || unlink.isPending}
      // This callback is dropped if the sheet closes, which cancels the unlink.
      onConfirm={() =>
        restore.mutate(undefined, { onSuccess: () => unlink.mutate() })
      }
      onCancel={onClose}
    >
      {restore.error && (
        <Notice tone="error" message={describeError(restore.error)} />
      )}
      {changes.map(plantChanges => (
        <PlantChangesCard
          key={plantChanges.plant.id}
          changes={plantChanges}
          showsValues={restore.isError}
        />
      ))}
    </ConfirmSheet>
  );
}
