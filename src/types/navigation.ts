import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Rule } from './rule';
import type { CalendarMonth } from './time';

export type TabParamList = {
  Dashboard: undefined;
  Schedule: undefined;
  Statistics: undefined;
  Automation: undefined;
  Settings: undefined;
};

export type StackParamList = {
  LinkAccount: undefined;
  FirstPlantPicker: undefined;
  PlantPicker: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PlantDetails: undefined;
  Tariff: undefined;
  /** Without `supplierCode`, edits a custom tariff. */
  TariffEditor: { supplierCode?: string };
  Rules: undefined;
  /** Without `ruleId`, creates a rule, starting from `template`. */
  RuleEditor: { ruleId?: string; template?: Partial<Rule> };
  Activity: undefined;
  Alerts: undefined;
  Reports: undefined;
  Report: { month: CalendarMonth };
  WidgetSettings: undefined;
  Privacy: undefined;
  Licences: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
