import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreScheduleRow } from '@/components/automation/RestoreScheduleRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { manualScheduleRepository } from '@/database/manualScheduleRepository';
import { usePlant } from '@/hooks/usePlant';
import { usePlantRecord } from '@/hooks/useRecord';

export function PlantSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plant = usePlant();
  const manualSchedule = usePlantRecord(manualScheduleRepository);
  return (
    <ListGroup title={t('settings.plant')}>
      <ListRow
        icon="solar-power-variant"
        iconColor="solar"
        title={plant.name}
        description={t('settings.changePlant')}
        onPress={() => navigation.navigate('PlantPicker')}
      />
      <ListRow
        icon="tune-variant"
        title={t('plants.details.title')}
        description={t('settings.detailsDescription')}
        onPress={() => navigation.navigate('PlantDetails')}
      />
      {manualSchedule && <RestoreScheduleRow />}
    </ListGroup>
  );
}
