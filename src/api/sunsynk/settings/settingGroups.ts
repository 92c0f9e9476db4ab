import type { WireSettings } from './settingsApi';

/** New values by key, before they take the type of the value that was read. */
export type SettingValues = Record<string, string | number | boolean>;

export const SLOT_INDEXES = [1, 2, 3, 4, 5, 6];

/** The name of the flag depends on the model, and some models have none. */
export function getSellKeys(index: number): string[] {
  return [`sellTime${index}En`, `sellTime${index}on`];
}

export const SYSTEM_MODE_KEYS = [
  'safetyType',
  'battMode',
  'solarSell',
  'pvMaxLimit',
  'energyMode',
  'peakAndVallery',
  'sysWorkMode',
  'zeroExportPower',
  'solarMaxSellPower',
  'mondayOn',
  'tuesdayOn',
  'wednesdayOn',
  'thursdayOn',
  'fridayOn',
  'saturdayOn',
  'sundayOn',
  ...SLOT_INDEXES.flatMap(index => [
    `sellTime${index}`,
    `sellTime${index}Pac`,
    `sellTime${index}Volt`,
    `cap${index}`,
    `time${index}on`,
    `genTime${index}on`,
    ...getSellKeys(index),
  ]),
];

export const BATTERY_KEYS = [
  'safetyType',
  'battMode',
  'batteryCap',
  'batteryMaxCurrentCharge',
  'batteryMaxCurrentDischarge',
  'batteryEmptyV',
  'batteryImpedance',
  'batteryEfficiency',
  'batteryOn',
  'batteryShutdownCap',
  'batteryShutdownVolt',
  'batteryLowCap',
  'batteryLowVolt',
  'batteryRestartCap',
  'batteryRestartVolt',
  'floatVolt',
  'absorptionVolt',
  'equVoltCharge',
  'equChargeCycle',
  'equChargeTime',
  'tempco',
  'lithiumMode',
  'sdChargeOn',
  'sdStartCap',
  'sdStartVolt',
  'sdBatteryCurrent',
  'gridSignal',
  'genSignal',
  'genChargeOn',
  'generatorStartCap',
  'generatorStartVolt',
  'generatorBatteryCurrent',
  'generatorForcedStart',
  'bmsErrStop',
  'signalIslandModeEnable',
  'lowPowerMode',
  'disableFloatCharge',
  'lowNoiseMode',
];

/** The cloud silently drops a value whose type differs from the one it reported. */
function encodeValue(
  value: SettingValues[string],
  readValue: unknown,
): unknown {
  if (typeof readValue === 'boolean') {
    return value;
  }
  if (typeof readValue === 'number') {
    return Number(value);
  }
  const isDigitFlag = typeof value === 'boolean' && /^\d$/.test(`${readValue}`);
  return String(isDigitFlag ? Number(value) : value);
}

/**
 * Returns every key of the group that the inverter has, because the cloud
 * drops a partial write. A key that `changes` lacks is echoed as it was read.
 */
export function createGroupBody(
  groupKeys: string[],
  settings: WireSettings,
  changes: SettingValues,
): WireSettings {
  return Object.fromEntries(
    groupKeys
      .filter(key => key in settings)
      .map(key => {
        const value = changes[key];
        const readValue = settings[key];
        return [
          key,
          value === undefined ? readValue : encodeValue(value, readValue),
        ];
      }),
  );
}
