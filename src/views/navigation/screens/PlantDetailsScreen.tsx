import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlantDetailsForm } from '@/components/plants/PlantDetailsForm';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { correctionRepository } from '@/database/correctionRepository';
import { profileRepository } from '@/database/profileRepository';
import { useCloudSync } from '@/hooks/useCloudSync';
import { usePlant } from '@/hooks/usePlant';
import { usePlantRecord } from '@/hooks/useRecord';
import { refreshProfile } from '@/operations/plants/refreshProfile';

export function PlantDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const plant = usePlant();
  const profile = usePlantRecord(profileRepository);
  const corrections = usePlantRecord(correctionRepository);
  useCloudSync({
    key: ['profile', plant.id],
    sync: services => refreshProfile(services, plant.id),
  });
  return (
    <PlantDetailsForm
      header={
        <ScreenHeader
          hasBackButton
          title={t('plants.details.title')}
          subtitle={plant.name}
        />
      }
      reported={profile?.details ?? {}}
      corrections={corrections ?? {}}
    />
  );
}
