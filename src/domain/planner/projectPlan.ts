import type { Overrides } from '@/types/control';
import type {
  PlanAction,
  PlanInput,
  PlanPoint,
  PlanProposal,
  PlanWindow,
} from '@/types/plan';
import { toClockMinute } from '@/utils/clockMinute';
import { DAY_MS, HALF_HOUR_MS } from '@/utils/duration';
import { HALF_HOURS_PER_DAY } from '@/utils/halfHours';
import { sum } from '@/utils/math';

import type { PeriodFactory } from './createPeriodFactory';
import { createSelfUseDirective } from './directives';
import { getDatedDirective, listBoundaries, listBumpsAt } from './layers';
import {
  createBatteryModel,
  getStoredValueP,
  simulateBattery,
} from './simulateBattery';
import { splitTimeRange } from './splitTimeRange';
import type { Directive, Layers, Period } from './types';

interface PlannedPeriod extends Period {
  directive: Directive;
}

interface Step extends PlannedPeriod {
  soc: number;
  /** What the battery bought from the grid, less what it sold. */
  tradeP: number;
}

const TOGGLES_BY_ACTION: Record<PlanAction, (keyof Overrides)[]> = {
  charge: ['chargeOn'],
  sell: ['exportOn', 'dischargeOn', 'chargeOn'],
  hold: [],
  selfUse: ['dischargeOn'],
};

function listPlannedPeriods(
  input: PlanInput,
  layers: Layers,
  createPeriod: PeriodFactory,
): PlannedPeriod[] {
  const { now, timeZone } = input;
  const day = { start: now, end: now + DAY_MS };
  return splitTimeRange(day, timeZone, listBoundaries(layers)).map(range => {
    const period = createPeriod(range);
    const minute = toClockMinute(range.start, timeZone);
    const bumpPrices = listBumpsAt(layers.bumps, minute).map(
      bump => bump.importP,
    );
    return {
      ...period,
      importP: bumpPrices.length > 0 ? Math.min(...bumpPrices) : period.importP,
      directive: getDatedDirective(input, layers, minute),
    };
  });
}

function getTradeP(
  period: Period,
  batteryKwh: number,
  gridKwh: number,
): number {
  return batteryKwh > 0
    ? Math.max(0, Math.min(batteryKwh, gridKwh)) * period.importP
    : Math.min(0, Math.max(batteryKwh, gridKwh)) * period.exportP;
}

/** Splits `steps` wherever `getKey` changes. */
function groupSteps(
  steps: Step[],
  getKey: (step: Step) => string | number,
): [Step, ...Step[]][] {
  const groups: [Step, ...Step[]][] = [];
  for (const step of steps) {
    const group = groups.at(-1);
    if (group && getKey(group[0]) === getKey(step)) {
      group.push(step);
    } else {
      groups.push([step]);
    }
  }
  return groups;
}

function listWindows(input: PlanInput, steps: Step[]): PlanWindow[] {
  const getKey = ({ directive }: Step): string =>
    `${directive.action} ${directive.reason} ${directive.ruleId} ${directive.setting.targetSoc}`;
  return groupSteps(steps, getKey).map(group => {
    const { setting, ...directive } = group[0].directive;
    const { action } = directive;
    const window: PlanWindow = {
      ...directive,
      start: group[0].start,
      end: Math.max(...group.map(step => step.end)),
      targetSoc: setting.targetSoc,
      blockedBy: TOGGLES_BY_ACTION[action].find(key => !input.overrides[key]),
    };
    if (input.bands.length === 0) {
      return window;
    }
    const prices = new Set(
      group.map(step => (action === 'sell' ? step.exportP : step.importP)),
    );
    const isTrade = action === 'charge' || action === 'sell';
    return {
      ...window,
      priceP: prices.size === 1 ? [...prices][0] : undefined,
      costP: isTrade ? sum(group.map(step => step.tradeP)) : undefined,
    };
  });
}

function listPoints({ bands }: PlanInput, steps: Step[]): PlanPoint[] {
  const getHalfHourStart = ({ start }: Step): number =>
    start - (start % HALF_HOUR_MS);
  return groupSteps(steps, getHalfHourStart)
    .slice(0, HALF_HOURS_PER_DAY)
    .map(([step]) => ({
      start: getHalfHourStart(step),
      soc: step.soc,
      action: step.directive.action,
      ...(bands.length > 0 && { importP: step.importP, exportP: step.exportP }),
    }));
}

/** Simulates the next 24 hours from the current SOC, with the toggles applied. */
export function projectPlan(
  input: PlanInput,
  layers: Layers,
  createPeriod: PeriodFactory,
): Pick<PlanProposal, 'windows' | 'projection' | 'savingP' | 'solarKwh'> {
  const { bands, battery, limits, overrides } = input;
  const model = createBatteryModel(input, overrides);
  const periods = listPlannedPeriods(input, layers, createPeriod);
  const steps: Step[] = [];
  const planned = simulateBattery(
    model,
    periods,
    period => period.directive.setting,
    battery.soc,
    (period, soc, batteryKwh, gridKwh) =>
      steps.push({
        ...period,
        soc,
        tradeP: getTradeP(period, batteryKwh, gridKwh),
      }),
  );
  const { setting } = createSelfUseDirective(limits);
  const unplanned = simulateBattery(model, periods, () => setting, battery.soc);
  // Energy left in the battery is neither a saving nor a cost of these hours.
  const leftoverValueP = getStoredValueP(
    model,
    planned.endSoc - unplanned.endSoc,
    Math.min(...bands.map(band => band.importP)),
  );
  return {
    windows: listWindows(input, steps),
    projection: listPoints(input, steps),
    savingP:
      bands.length > 0
        ? unplanned.costP - planned.costP + leftoverValueP
        : undefined,
    solarKwh: sum(periods.map(period => period.solarKwh)),
  };
}
