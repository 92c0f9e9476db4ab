import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useOperation } from '@/hooks/useOperation';
import { usePlant } from '@/hooks/usePlant';
import { exportReport } from '@/operations/reports/exportReport';
import { describeError } from '@/translations/describeError';
import type { CalendarMonth } from '@/types/time';
import { AppError } from '@/utils/AppError';
import { showToast } from '@/utils/showToast';

export function ExportButton({
  month,
}: {
  month: CalendarMonth;
}): ReactElement {
  const { t } = useTranslation();
  const plantId = usePlant().id;
  const { mutate, isPending } = useOperation(
    services => exportReport(services, plantId, month),
    {
      onError: error =>
        showToast(
          'error',
          error instanceof AppError
            ? describeError(error)
            : t('reports.exportFailed'),
        ),
    },
  );
  return (
    <Button
      icon="export-variant"
      label={t('reports.export')}
      isBusy={isPending}
      onPress={mutate}
    />
  );
}
