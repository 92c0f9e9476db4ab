import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingScreen } from '@/components/LoadingScreen';
import { TariffForm } from '@/components/tariff/TariffForm';
import { tariffRepository } from '@/database/tariffRepository';
import { getInitialTariff } from '@/domain/tariff/getInitialTariff';
import { usePlantRecord } from '@/hooks/useRecord';
import { useServices } from '@/hooks/useServices';
import type { StackScreenProps } from '@/types/navigation';

export function TariffEditorScreen({
  route,
}: StackScreenProps<'TariffEditor'>): ReactElement {
  const { t } = useTranslation();
  const { tariffFeed } = useServices();
  const storedTariff = usePlantRecord(tariffRepository);
  if (storedTariff === undefined) {
    return <LoadingScreen title={t('tariff.title')} />;
  }
  return (
    <TariffForm
      initialTariff={getInitialTariff(
        tariffFeed,
        route.params.supplierCode,
        storedTariff ?? undefined,
      )}
    />
  );
}
