import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnlinkSheet } from '@/components/account/UnlinkSheet';
import { OfflineNotice } from '@/components/OfflineNotice';
import { PlantCard } from '@/components/plants/PlantCard';
import { SyncNotice } from '@/components/SyncNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { accountRepository } from '@/database/accountRepository';
import { useActivePlant } from '@/hooks/useActivePlant';
import { useCloudSync } from '@/hooks/useCloudSync';
import { usePlants } from '@/hooks/usePlants';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useAppRecord } from '@/hooks/useRecord';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';
import { refreshPlants } from '@/operations/plants/refreshPlants';
import type { StackScreenProps } from '@/types/navigation';

export function PlantPickerScreen({
  navigation,
  route,
}: StackScreenProps<'PlantPicker' | 'FirstPlantPicker'>): ReactElement {
  const { t } = useTranslation();
  const account = useAppRecord(accountRepository);
  const plants = usePlants() ?? [];
  const activePlant = useActivePlant();
  const updatePreferences = useUpdatePreferences();
  const pullToRefresh = usePullToRefresh();
  const { error } = useCloudSync({ key: ['plants'], sync: refreshPlants });
  const [isUnlinking, setIsUnlinking] = useState(false);
  const isFirstChoice = route.name === 'FirstPlantPicker';

  function selectPlant(plantId: string): void {
    if (plantId === activePlant?.id) {
      navigation.popTo('Tabs', { screen: 'Dashboard' });
    } else {
      updatePreferences({ activePlantId: plantId });
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('plants.title')}
          subtitle={account?.username}
          hasBackButton={!isFirstChoice}
        />
      }
      footer={
        isFirstChoice && (
          <Button
            variant="text"
            label={t('plants.useAnotherAccount')}
            onPress={() => setIsUnlinking(true)}
          />
        )
      }
      pullToRefresh={pullToRefresh}
    >
      <OfflineNotice />
      <SyncNotice error={error} onRetry={pullToRefresh.refresh} />
      {plants.map(plant => (
        <PlantCard
          key={plant.id}
          plant={plant}
          isActive={plant.id === activePlant?.id}
          onPress={() => selectPlant(plant.id)}
        />
      ))}
      {plants.length === 0 && (
        <EmptyState
          icon="solar-power-variant"
          title={t('plants.empty.title')}
          message={t('plants.empty.message')}
          action={{
            label: t('plants.empty.action'),
            onPress: pullToRefresh.refresh,
          }}
        />
      )}
      {isUnlinking && <UnlinkSheet onClose={() => setIsUnlinking(false)} />}
    </Screen>
  );
}
