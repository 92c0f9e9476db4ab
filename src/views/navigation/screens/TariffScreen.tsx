import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingScreen } from '@/components/LoadingScreen';
import { OfflineNotice } from '@/components/OfflineNotice';
import { CurrentTariffCard } from '@/components/tariff/CurrentTariffCard';
import { TariffChoices } from '@/components/tariff/TariffChoices';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { tariffRepository } from '@/database/tariffRepository';
import { usePlant } from '@/hooks/usePlant';
import { usePlantRecord } from '@/hooks/useRecord';

export function TariffScreen(): ReactElement {
  const { t } = useTranslation();
  const plant = usePlant();
  const tariff = usePlantRecord(tariffRepository);
  const title = t('tariff.title');
  if (tariff === undefined) {
    return <LoadingScreen title={title} />;
  }
  return (
    <Screen
      // A newly saved tariff is at the top, so the list starts there again.
      key={tariff?.id}
      header={
        <ScreenHeader hasBackButton title={title} subtitle={plant.name} />
      }
    >
      <OfflineNotice />
      {tariff ? (
        <CurrentTariffCard tariff={tariff} />
      ) : (
        <EmptyState
          icon="tag-outline"
          color="gridImport"
          title={t('tariff.empty.title')}
          message={t('tariff.empty.message')}
        />
      )}
      <TariffChoices currentTariff={tariff} />
    </Screen>
  );
}
