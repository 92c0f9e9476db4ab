export type Settings = Record<string, unknown>;

/** `En` and `on` are the two spellings of the sell flag. */
export type SellFlagStyle = 'En' | 'on' | 'none';

export interface SettingsOptions {
  sellFlagStyle?: SellFlagStyle;
  /** Reports some values as JSON numbers and booleans, and `5:30` unpadded. */
  hasMixedTypes?: boolean;
  changes?: Settings;
}

export const OWNER_TABLE = [
  { start: '00:00', soc: 20, powerW: 3000 },
  { start: '00:30', soc: 100, powerW: 3600, isCharge: true },
  { start: '05:30', soc: 25, powerW: 2800 },
  { start: '12:00', soc: 60, powerW: 2000, isCharge: true },
  { start: '16:00', soc: 45, powerW: 3400, isSell: true },
  { start: '19:00', soc: 15, powerW: 2500 },
];

const WEEKDAYS = ['mon', 'tues', 'wednes', 'thurs', 'fri', 'satur', 'sun'];

const SHARED_SETTINGS = { safetyType: '0', battMode: '-1' };

const SYSTEM_SETTINGS = {
  solarSell: '1',
  pvMaxLimit: '3680',
  energyMode: '1',
  peakAndVallery: '1',
  sysWorkMode: '2',
  zeroExportPower: '20',
  solarMaxSellPower: '6500',
  ...Object.fromEntries(WEEKDAYS.map(day => [`${day}dayOn`, 'true'])),
};

const BATTERY_SETTINGS = {
  batteryCap: '200',
  batteryMaxCurrentCharge: '70',
  batteryMaxCurrentDischarge: '90',
  batteryEmptyV: '44',
  batteryImpedance: '25',
  batteryEfficiency: '98',
  batteryShutdownCap: '5',
  batteryLowCap: '10',
  batteryRestartCap: '30',
  floatVolt: '56.4',
  absorptionVolt: '56.8',
  lithiumMode: '0',
  sdChargeOn: '1',
  sdBatteryCurrent: '50',
  gridSignal: '1',
  genChargeOn: '0',
  lowNoiseMode: null,
};

/** In neither write group. */
const OTHER_SETTINGS = {
  parallel: '0',
  equipMode: '0',
  chargeCurrent: '100',
  dischargeCurrent: '100',
  time1On: '0',
  vacHighProtect: '262',
  beep: '1',
};

/** What each toggle changes in the default settings when it is turned off. */
export const BLOCKED_SETTINGS = {
  charge: { batteryMaxCurrentCharge: '0' },
  discharge: {
    sellTime1Pac: '0',
    sellTime3Pac: '0',
    sellTime4Pac: '0',
    sellTime5Pac: '0',
    sellTime6Pac: '0',
  },
  export: { solarSell: '0', sellTime5En: '0' },
};

/** The keys that each write must have all of, and no others. */
export function listWriteGroups(settings: Settings): string[][] {
  const slotKeys = Object.keys(settings).filter(key =>
    /^(sellTime\d|cap\d|(genT|t)ime\don)/.test(key),
  );
  return [
    [...Object.keys({ ...SHARED_SETTINGS, ...SYSTEM_SETTINGS }), ...slotKeys],
    Object.keys({ ...SHARED_SETTINGS, ...BATTERY_SETTINGS }),
  ];
}

function createSlotSettings(
  sellFlagStyle: SellFlagStyle,
  hasMixedTypes: boolean,
): Settings {
  const settings: Settings = {};
  OWNER_TABLE.forEach(
    ({ start, soc, powerW, isCharge, isSell }, arrayIndex) => {
      const index = arrayIndex + 1;
      const isNative = hasMixedTypes && index % 2 === 1;
      const encode = (value: number | boolean) =>
        isNative ? value : `${value}`;
      settings[`sellTime${index}`] = isNative ? start.replace(/^0/, '') : start;
      settings[`sellTime${index}Pac`] = encode(powerW);
      settings[`sellTime${index}Volt`] = '49';
      settings[`cap${index}`] = encode(soc);
      settings[`time${index}on`] = encode(isCharge ?? false);
      settings[`genTime${index}on`] = encode(false);
      if (sellFlagStyle === 'En') {
        settings[`sellTime${index}En`] = encode(isSell ? 1 : 0);
      } else if (sellFlagStyle === 'on') {
        settings[`sellTime${index}on`] = encode(isSell ?? false);
      }
    },
  );
  return settings;
}

export function createSettings({
  sellFlagStyle = 'En',
  hasMixedTypes = false,
  changes,
}: SettingsOptions = {}): Settings {
  return {
    ...SHARED_SETTINGS,
    ...SYSTEM_SETTINGS,
    ...BATTERY_SETTINGS,
    ...OTHER_SETTINGS,
    ...createSlotSettings(sellFlagStyle, hasMixedTypes),
    ...(hasMixedTypes && {
      peakAndVallery: 1,
      solarSell: 1,
      batteryMaxCurrentCharge: 70,
    }),
    ...changes,
  };
}
