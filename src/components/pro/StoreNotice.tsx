import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useHasNetwork } from '@/hooks/useHasNetwork';
import type { StoreRequest } from '@/hooks/useStoreRequest';
import { describeError } from '@/translations/describeError';
import { hasErrorCode } from '@/utils/AppError';

/** Says why the store cannot be used, or why a request did not give Pro. */
export function StoreNotice({
  request: { error, hasNothingToRestore },
}: {
  request: StoreRequest;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!useHasNetwork()) {
    return <Notice icon="wifi-off" message={t('pro.store.offline')} />;
  }
  if (hasErrorCode(error, 'purchaseCancelled', 'storeUnavailable')) {
    return <Notice message={describeError(error)} />;
  }
  if (error) {
    return <Notice tone="error" message={describeError(error)} />;
  }
  return hasNothingToRestore ? (
    <Notice message={t('pro.store.nothingToRestore')} />
  ) : null;
}
