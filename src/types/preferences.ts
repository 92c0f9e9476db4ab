export type ThemePreference = 'system' | 'light' | 'dark';

export type PowerUnit = 'W' | 'kW';

export interface Preferences {
  activePlantId: string | null;
  /** `null` follows the active plant. */
  widgetPlantId: string | null;
  theme: ThemePreference;
  powerUnit: PowerUnit;
}
