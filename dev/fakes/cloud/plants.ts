import { ALL_OVERRIDES_ON } from '@/domain/control/overrides';
import type { ControlState } from '@/types/control';
import type {
  PlantDetails,
  PlantLocation,
  PlantStatus,
  PlantTopology,
} from '@/types/plant';
import type { PowerFlow } from '@/types/reading';
import type { ScheduleSlot } from '@/types/schedule';
import type { ClockTime, Timestamp } from '@/types/time';

export interface FakeInverter {
  serial: string;
  name: string;
  /** 0 for an inverter without a battery of its own. */
  batteryKwh: number;
  /** Defaults to the plant's status. */
  status?: PlantStatus;
  /** True when the inverter reports no values. */
  isSilent?: boolean;
  /** Replaces this inverter's simulated values. */
  reading?: Partial<PowerFlow>;
}

export interface BatteryLevel {
  soc: number;
  at: Timestamp;
}

export interface FakePlant extends Omit<
  ControlState,
  'access' | 'restoreValues'
> {
  id: string;
  name: string;
  timeZone: string;
  status: PlantStatus;
  topology: PlantTopology;
  hasCompetingController: boolean;
  /** The first one is the master. */
  inverters: FakeInverter[];
  location: PlantLocation;
  chargePowerW: number;
  dailyLoadKwh: number;
  /** A constant load on top of the usual one. */
  extraLoadW: number;
  /** Replaces the true details in the profile: `{}` reports none. */
  reportedDetails?: PlantDetails;
  /** Replaces the simulated values of the whole plant. */
  reading?: Partial<PowerFlow>;
  /** The SOC from which the simulation continues. */
  batteryLevel?: BatteryLevel;
}

export const PLANT_IDS = {
  single: 'maple-cottage',
  parallel: 'orchard-farm',
  offline: 'harbour-view',
  empty: 'mill-lane',
};

const USUAL_TABLE: [ClockTime, number, ('charge' | 'sell')?][] = [
  ['00:00', 20],
  ['00:30', 80, 'charge'],
  ['05:30', 20],
  ['12:00', 50],
  ['16:00', 45, 'sell'],
  ['19:00', 15],
];

export function createUsualSlots(
  powerW: number,
  supportsSell: boolean,
): ScheduleSlot[] {
  return USUAL_TABLE.map(([start, targetSoc, action], arrayIndex) => ({
    index: arrayIndex + 1,
    start,
    targetSoc,
    powerW,
    gridCharge: action === 'charge',
    sell: supportsSell && action === 'sell',
  }));
}

/** Returns Maple Cottage with `overrides` on top. */
export function createFakePlant(overrides: Partial<FakePlant> = {}): FakePlant {
  const limits = overrides.limits ?? {
    minSoc: 10,
    ratedPowerW: 3600,
    supportsSell: true,
  };
  return {
    id: PLANT_IDS.single,
    name: 'Maple Cottage',
    timeZone: 'Europe/London',
    status: 'online',
    topology: 'single',
    hasCompetingController: false,
    inverters: [{ serial: '2304100001', name: 'Garage', batteryKwh: 10 }],
    location: { lat: 51.75, lon: -1.26, arrayKwp: 5.6 },
    chargePowerW: 2500,
    dailyLoadKwh: 11,
    extraLoadW: 0,
    limits,
    slots: createUsualSlots(limits.ratedPowerW, limits.supportsSell),
    overrides: ALL_OVERRIDES_ON,
    missingBaselines: [],
    mode: {
      workMode: 'limitedToHome',
      isTimerOn: true,
      isGridChargeEnabled: true,
      isBatterySocControlled: true,
    },
    ...overrides,
  };
}

export function createDefaultPlants(): FakePlant[] {
  return [
    createFakePlant(),
    createFakePlant({
      id: PLANT_IDS.parallel,
      name: 'Orchard Farm',
      topology: 'parallel',
      inverters: [
        { serial: '2304100002', name: 'Barn east', batteryKwh: 20 },
        { serial: '2304100003', name: 'Barn west', batteryKwh: 10 },
      ],
      location: { lat: 52.06, lon: -2.72, arrayKwp: 18.4 },
      chargePowerW: 9000,
      dailyLoadKwh: 42,
      limits: { minSoc: 10, ratedPowerW: 8000, supportsSell: false },
    }),
    createFakePlant({
      id: PLANT_IDS.offline,
      name: 'Harbour View',
      status: 'offline',
      inverters: [{ serial: '2304100004', name: 'Loft', batteryKwh: 5 }],
      location: { lat: 50.15, lon: -5.07, arrayKwp: 3.2 },
      dailyLoadKwh: 6,
    }),
    createFakePlant({
      id: PLANT_IDS.empty,
      name: 'Mill Lane',
      status: 'offline',
      inverters: [],
      location: { lat: 53.96, lon: -1.08, arrayKwp: 4 },
    }),
  ];
}
