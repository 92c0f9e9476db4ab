import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useOperation } from '@/hooks/useOperation';
import { usePlant } from '@/hooks/usePlant';
import { useWriteRestriction } from '@/hooks/useWriteRestriction';
import { recheckWriteAccess } from '@/operations/plants/recheckWriteAccess';

import { OfflineNotice } from './OfflineNotice';

/** Says why the controls are disabled: offline, view-only or unsupported. */
export function RestrictionNotice(): ReactElement {
  const { t } = useTranslation();
  const plantId = usePlant().id;
  const restriction = useWriteRestriction();
  const recheck = useOperation(services =>
    recheckWriteAccess(services, plantId),
  );
  if (restriction !== 'viewOnly' && restriction !== 'unsupported') {
    return <OfflineNotice />;
  }
  return (
    <Notice
      tone="info"
      icon="eye-outline"
      title={t(`common.${restriction}.title`)}
      message={t(`common.${restriction}.message`)}
      isBusy={recheck.isPending}
      action={
        restriction === 'viewOnly'
          ? { label: t('common.viewOnly.action'), onPress: recheck.mutate }
          : undefined
      }
    />
  );
}
