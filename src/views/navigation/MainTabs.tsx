import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/TabBar';
import { usePlantPoll } from '@/hooks/usePlantPoll';
import type { TabParamList } from '@/types/navigation';

import { renderScreenLayout } from './layouts';
import { AutomationTab } from './tabs/AutomationTab';
import { DashboardTab } from './tabs/DashboardTab';
import { ScheduleTab } from './tabs/ScheduleTab';
import { SettingsTab } from './tabs/SettingsTab';
import { StatisticsTab } from './tabs/StatisticsTab';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function MainTabs(): ReactElement {
  // On every tab, because the poll also finds out when the cloud is back.
  usePlantPoll();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={renderTabBar}
    >
      <Tabs.Screen name="Dashboard" component={DashboardTab} />
      <Tabs.Screen name="Schedule" component={ScheduleTab} />
      <Tabs.Screen name="Statistics" component={StatisticsTab} />
      <Tabs.Screen name="Automation" component={AutomationTab} />
      <Tabs.Screen name="Settings" component={SettingsTab} />
    </Tabs.Navigator>
  );
}
