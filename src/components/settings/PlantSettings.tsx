import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { usePlant } from '@/hooks/usePlant';

export function PlantSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plant = usePlant();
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
        icon="home-battery"
        title={t('plants.details.title')}
        description={t('settings.detailsDescription')}
        onPress={() => navigation.navigate('PlantDetails')}
      />
    </ListGroup>
  );
}
