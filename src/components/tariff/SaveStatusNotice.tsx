import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { describeError } from '@/translations/describeError';
import { getErrorCode } from '@/utils/AppError';

interface SaveStatusNoticeProps {
  isChecking: boolean;
  error: Error | null;
}

export function SaveStatusNotice({
  isChecking,
  error,
}: SaveStatusNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  if (isChecking) {
    return <Notice tone="info" message={t('tariff.account.checking')} />;
  }
  if (!error) {
    return null;
  }
  const code = getErrorCode(error);
  const remedy =
    code === 'supplierRejected' || code === 'supplierUnreachable'
      ? t(`tariff.account.${code}`)
      : undefined;
  return (
    <Notice
      tone="error"
      message={[describeError(error), remedy].filter(Boolean).join(' ')}
    />
  );
}
