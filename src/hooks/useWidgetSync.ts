import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { accountRepository } from '@/database/accountRepository';
import { listPlants } from '@/database/plantRepository';
import { updateWidget } from '@/operations/widget/updateWidget';

import { usePreference } from './usePreference';
import { useAppRecord } from './useRecord';
import { useServices } from './useServices';
import { useUpdatePreferences } from './useUpdatePreferences';

function useWidgetUpdates(): void {
  const services = useServices();
  const account = useAppRecord(accountRepository);
  const widgetPlantId = usePreference('widgetPlantId');
  const activePlantId = usePreference('activePlantId');
  const powerUnit = usePreference('powerUnit');
  useEffect(() => {
    void updateWidget(services);
  }, [services, account, widgetPlantId, activePlantId, powerUnit]);
}

function useWidgetTaps(): void {
  const services = useServices();
  const navigation = use(NavigationContainerRefContext);
  const updatePreferences = useUpdatePreferences();
  useEffect(() => {
    async function openPlant(plantId: string): Promise<void> {
      const plants = await listPlants(services.database);
      if (!plants.some(({ id }) => id === plantId)) {
        return;
      }
      if (plantId !== services.getPreferences().activePlantId) {
        // A change of plant opens its dashboard.
        updatePreferences({ activePlantId: plantId });
      } else if (navigation?.getRootState()?.routeNames.includes('Tabs')) {
        navigation.navigate('Tabs', { screen: 'Dashboard' }, { pop: true });
      }
    }
    return services.widget.subscribeToTaps(plantId => void openPlant(plantId));
  }, [services, navigation, updatePreferences]);
}

/** Keeps the widget in step with the account and preferences, and handles its taps. */
export function useWidgetSync(): void {
  useWidgetUpdates();
  useWidgetTaps();
}
