import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { RadioRow } from '@/components/ui/RadioRow';
import { hasInverters } from '@/domain/plant/hasInverters';
import { usePlant } from '@/hooks/usePlant';
import { usePlants } from '@/hooks/usePlants';
import { usePreference } from '@/hooks/usePreference';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';

export function WidgetPlantChoice(): ReactElement {
  const { t } = useTranslation();
  const activePlant = usePlant();
  const plants = usePlants() ?? [];
  const widgetPlantId = usePreference('widgetPlantId');
  const updatePreferences = useUpdatePreferences();
  return (
    <ListGroup title={t('widget.settings.plant')}>
      <RadioRow
        icon="cellphone"
        title={t('widget.settings.followApp')}
        description={t('widget.settings.followAppDescription', {
          plant: activePlant.name,
        })}
        isSelected={!plants.some(({ id }) => id === widgetPlantId)}
        onPress={() => updatePreferences({ widgetPlantId: null })}
      />
      {plants.map(plant => {
        const { id, name } = plant;
        const isSelectable = hasInverters(plant);
        return (
          <RadioRow
            key={id}
            icon={
              isSelectable ? 'solar-power-variant' : 'power-plug-off-outline'
            }
            iconColor="solar"
            title={name}
            description={isSelectable ? undefined : t('errors.noInverters')}
            isDisabled={!isSelectable}
            isSelected={id === widgetPlantId}
            onPress={() => updatePreferences({ widgetPlantId: id })}
          />
        );
      })}
    </ListGroup>
  );
}
