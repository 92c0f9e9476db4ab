import { object, string } from 'yup';

import type { SystemMode } from '@/types/overrideBaseline';
import type { ScheduleSlot } from '@/types/schedule';
import { toClockTime, toMinuteOfDay } from '@/utils/clockTime';

import { optionalFlag, optionalNumber, parseData } from '../http/schemas';
import { getSellKeys, SLOT_INDEXES } from './settingGroups';
import type { WireSettings } from './settingsApi';

/** The `battMode` values for control by voltage and for no battery. */
const BATTERY_MODES_WITHOUT_SOC = [0, 2];

const slotSchema = object({
  start: string()
    .matches(/^\d{1,2}:\d{2}$/)
    .required(),
  targetSoc: optionalNumber().required(),
  powerW: optionalNumber().required(),
  gridCharge: optionalFlag().required(),
  sell: optionalFlag().default(false),
});

const settingsSchema = object({
  peakAndVallery: optionalFlag().required(),
  solarSell: optionalFlag().required(),
  sysWorkMode: optionalNumber().required(),
  batteryMaxCurrentCharge: optionalNumber(),
  batteryLowCap: optionalNumber().default(0),
  battMode: optionalNumber().default(-1),
  sdChargeOn: optionalFlag().default(true),
  gridSignal: optionalFlag().default(true),
});

export interface InverterSettings {
  wire: WireSettings;
  systemMode: SystemMode;
  /** Absent on a model that has no such setting. */
  chargeCurrentA?: number;
  minSoc: number;
  supportsSell: boolean;
  isGridChargeEnabled: boolean;
  isBatterySocControlled: boolean;
}

function findSellFlag(wire: WireSettings, index: number): unknown {
  return getSellKeys(index)
    .map(key => wire[key])
    .find(value => value !== undefined && value !== null);
}

function parseSlot(wire: WireSettings, index: number): ScheduleSlot {
  const fields = {
    start: wire[`sellTime${index}`],
    targetSoc: wire[`cap${index}`],
    powerW: wire[`sellTime${index}Pac`],
    gridCharge: wire[`time${index}on`],
    sell: findSellFlag(wire, index),
  };
  const slot = parseData(slotSchema, fields, `Slot ${index} of the settings`);
  return { ...slot, index, start: toClockTime(toMinuteOfDay(slot.start)) };
}

/** Returns nothing for a model without a time-of-use table. */
export function parseSettings(
  wire: WireSettings,
): InverterSettings | undefined {
  if (!('sellTime1' in wire)) {
    return undefined;
  }
  const fields = parseData(settingsSchema, wire, 'The settings read');
  return {
    wire,
    systemMode: {
      slots: SLOT_INDEXES.map(index => parseSlot(wire, index)),
      isTimerOn: fields.peakAndVallery,
      isSolarSellOn: fields.solarSell,
      workMode: fields.sysWorkMode,
    },
    chargeCurrentA: fields.batteryMaxCurrentCharge,
    minSoc: fields.batteryLowCap,
    supportsSell: findSellFlag(wire, 1) !== undefined,
    isGridChargeEnabled: fields.sdChargeOn && fields.gridSignal,
    isBatterySocControlled: !BATTERY_MODES_WITHOUT_SOC.includes(
      fields.battMode,
    ),
  };
}
