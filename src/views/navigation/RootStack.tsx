import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { use } from 'react';

import { accountRepository } from '@/database/accountRepository';
import { ActivePlantContext } from '@/hooks/usePlant';
import { usePlants } from '@/hooks/usePlants';
import { useAppRecord } from '@/hooks/useRecord';
import type { StackParamList } from '@/types/navigation';

import { renderScreenLayout } from './layouts';
import { MainTabs } from './MainTabs';
import { ActivityScreen } from './screens/ActivityScreen';
import { AlertsScreen } from './screens/AlertsScreen';
import { LicencesScreen } from './screens/LicencesScreen';
import { LinkAccountScreen } from './screens/LinkAccountScreen';
import { PlantDetailsScreen } from './screens/PlantDetailsScreen';
import { PlantPickerScreen } from './screens/PlantPickerScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';
import { ReportScreen } from './screens/ReportScreen';
import { ReportsScreen } from './screens/ReportsScreen';
import { RuleEditorScreen } from './screens/RuleEditorScreen';
import { RulesScreen } from './screens/RulesScreen';
import { TariffEditorScreen } from './screens/TariffEditorScreen';
import { TariffScreen } from './screens/TariffScreen';
import { WidgetSettingsScreen } from './screens/WidgetSettingsScreen';

const Stack = createNativeStackNavigator<StackParamList>();

/** The set of screens follows from the account and the active plant. */
export function RootStack(): ReactElement | null {
  const account = useAppRecord(accountRepository);
  const plants = usePlants();
  const plant = use(ActivePlantContext);
  if (account === undefined || plants === undefined) {
    return null;
  }
  const isLinked = account !== null && !account.isSessionExpired;
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
    >
      {!isLinked && (
        <Stack.Screen name="LinkAccount" component={LinkAccountScreen} />
      )}
      {isLinked && !plant && (
        <Stack.Screen name="FirstPlantPicker" component={PlantPickerScreen} />
      )}
      {isLinked && plant && (
        // A change of plant closes every screen, with its unsaved state.
        <Stack.Group navigationKey={plant.id}>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="PlantPicker" component={PlantPickerScreen} />
          <Stack.Screen name="PlantDetails" component={PlantDetailsScreen} />
          <Stack.Screen name="Tariff" component={TariffScreen} />
          <Stack.Screen name="TariffEditor" component={TariffEditorScreen} />
          <Stack.Screen name="Rules" component={RulesScreen} />
          <Stack.Screen name="RuleEditor" component={RuleEditorScreen} />
          <Stack.Screen name="Activity" component={ActivityScreen} />
          <Stack.Screen name="Alerts" component={AlertsScreen} />
          <Stack.Screen name="Reports" component={ReportsScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen
            name="WidgetSettings"
            component={WidgetSettingsScreen}
          />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Licences" component={LicencesScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
