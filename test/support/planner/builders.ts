import { bundledTariffFeed } from '@/adapters/bundledTariffFeed';
import { createPlan } from '@/domain/planner/createPlan';
import { ALL_DAYS } from '@/domain/rules/ruleWindow';
import { findActiveSlot } from '@/domain/schedule/slots';
import type { PlanInput, PlanProposal } from '@/types/plan';
import type { Rule } from '@/types/rule';
import type { ScheduleSlot } from '@/types/schedule';
import type { Band, DispatchSlot, TimeBasis } from '@/types/tariff';
import { toMinuteOfDay } from '@/utils/clockTime';
import { DAY_MS, HALF_HOUR_MS, HOUR_MS } from '@/utils/duration';
import { getMinuteOfDay, toPlantMoment } from '@/utils/plantTime';

export const TIME_ZONE = 'Europe/London';

export function parsePlantTime(text: string) {
  return toPlantMoment(text, TIME_ZONE).valueOf();
}

export function formatPlantTime(at: number | undefined) {
  return at && toPlantMoment(at, TIME_ZONE).format('YYYY-MM-DD HH:mm');
}

/** A Wednesday. */
export const PLAN_TIME = parsePlantTime('2027-01-13 16:00');

/** Each band ends at the next one's start. */
export function createBands(
  rows: [start: string, importP: number, exportP: number][],
  timeBasis: TimeBasis = 'local',
): Band[] {
  return rows.map(([start, importP, exportP], index) => ({
    start,
    end: rows[(index + 1) % rows.length]![0],
    importP,
    exportP,
    timeBasis,
  }));
}

/** Cheap from 23:30 to 05:30, with an export price that never pays for a sale. */
export const NIGHT_BANDS = createBands([
  ['23:30', 8, 4],
  ['05:30', 30, 4],
]);
export const FLUX_BANDS = bundledTariffFeed.getBands('octopus-flux');
export const COSY_BANDS = bundledTariffFeed.getBands('octopus-cosy');

/** The 28 days before `PLAN_TIME`. `dayIndex` counts calendar days. */
export function createHistory(
  getLoadKw: (hour: number, dayIndex: number) => number,
) {
  return Array.from({ length: 28 * 48 }, (_, index) => {
    const start = PLAN_TIME - 28 * DAY_MS + index * HALF_HOUR_MS;
    const hour = getMinuteOfDay(start, TIME_ZONE) / 60;
    const loadKwh = getLoadKw(hour, Math.floor(start / DAY_MS)) / 2;
    return { start, loadKwh, genKwh: 0 };
  });
}

/** Spreads `dailyKwh` over 10:00 to 15:00 on each of the next three days. */
export function createMiddayForecast(dailyKwh: number, from = PLAN_TIME) {
  return Array.from({ length: 72 }, (_, index) => {
    const hour = from + index * HOUR_MS;
    const hourOfDay = getMinuteOfDay(hour, TIME_ZONE) / 60;
    const predictedKwh = hourOfDay >= 10 && hourOfDay < 15 ? dailyKwh / 5 : 0;
    return { hour, predictedKwh, radiationWm2: predictedKwh * 250 };
  });
}

export function createRule(changes: Partial<Rule> = {}): Rule {
  return {
    id: 'rule',
    order: 0,
    days: ALL_DAYS,
    start: '12:00',
    end: '14:00',
    action: 'forceCharge',
    enabled: true,
    ...changes,
  };
}

/** Highest first, with the ids `rule-0`, `rule-1` and so on. */
export function createRules(...changes: Partial<Rule>[]) {
  return changes.map((change, order) =>
    createRule({ id: `rule-${order}`, order, ...change }),
  );
}

export function createDispatchSlot(
  start: string,
  end: string,
  changes: Partial<DispatchSlot> = {},
): DispatchSlot {
  return {
    id: start,
    source: 'bump',
    importP: 8,
    start: parsePlantTime(start),
    end: parsePlantTime(end),
    ...changes,
  };
}

type NestedKey = 'battery' | 'limits' | 'settings' | 'overrides';
export type PlanChanges = Partial<Omit<PlanInput, NestedKey>> & {
  [Key in NestedKey]?: Partial<PlanInput[Key]>;
};

/** By default: a half-full 10 kWh battery, `NIGHT_BANDS` and no history. */
export function createTestPlan(changes: PlanChanges = {}) {
  return createPlan({
    now: PLAN_TIME,
    timeZone: TIME_ZONE,
    bands: NIGHT_BANDS,
    ownerSlots: [],
    dispatchSlots: [],
    rules: [],
    history: [],
    forecast: [],
    ...changes,
    battery: {
      capacityKwh: 10,
      chargePowerW: 3600,
      dischargePowerW: 3600,
      soc: 50,
      ...changes.battery,
    },
    limits: {
      minSoc: 10,
      ratedPowerW: 3600,
      supportsSell: true,
      ...changes.limits,
    },
    settings: {
      isSolarAware: false,
      isSellEnabled: true,
      targetSoc: 100,
      ...changes.settings,
    },
    overrides: {
      chargeOn: true,
      dischargeOn: true,
      exportOn: true,
      ...changes.overrides,
    },
  });
}

export function getSlotAt({ slots }: PlanProposal, time: string) {
  return findActiveSlot(slots, toMinuteOfDay(time));
}

function describeSetting({ gridCharge, sell, targetSoc }: ScheduleSlot) {
  const verb = gridCharge ? 'charge' : sell ? 'sell' : 'floor';
  return `${verb} ${targetSoc}`;
}

/** Returns rows such as `23:30 charge 100`, without those that only pad. */
export function describeTable({ slots }: PlanProposal) {
  const settings = slots.map(describeSetting);
  return slots
    .map((slot, index) => `${slot.start} ${settings[index]}`)
    .filter((_, index) => settings[index] !== settings[index - 1]);
}

export function findWindow({ windows }: PlanProposal, reason: string) {
  return windows.find(window => window.reason === reason);
}
