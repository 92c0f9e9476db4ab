import type { PlanInput, PlanProposal } from '@/types/plan';
import { toClockMinute } from '@/utils/clockMinute';

import { listRuleWindows } from '../rules/ruleWindow';
import { isCheckedConditionMet } from '../rules/socCondition';
import { listBumpWindows } from './addBumpSlots';
import { calculateTopUp, omitCoveredTopUps } from './calculateTopUp';
import { createOwnerLayers } from './createOwnerLayers';
import type { PeriodFactory } from './createPeriodFactory';
import { createPeriodFactory } from './createPeriodFactory';
import { createSelfUseDirective } from './directives';
import { findExpiry, isSolarExportBlocked } from './findExpiry';
import { fitScheduleSlots } from './fitScheduleSlots';
import { selectDueLayers } from './layers';
import { listDroppedWindows, subtractLayers } from './listDroppedWindows';
import { projectPlan } from './projectPlan';
import type { MeasuredDay } from './recentDays';
import { createLoadProfile, listRecentDays } from './recentDays';
import { selectCheapWindows } from './selectCheapWindows';
import { selectHoldWindows } from './selectHoldWindows';
import { selectSellWindows } from './selectSellWindows';
import type { DailyWindow, Layers } from './types';
import type { TypicalDay } from './typicalDay';
import { createTypicalDay } from './typicalDay';

/** A hold leaves more to sell, so the sale is sized again with it in place. */
function addSaleAndHold(
  day: TypicalDay,
  charges: DailyWindow[],
): DailyWindow[] {
  const windows = selectHoldWindows(day, selectSellWindows(day, charges));
  const holds = windows.filter(({ directive }) => directive.action === 'hold');
  if (holds.length === 0) {
    return windows;
  }
  const sales = selectSellWindows(day, [...charges, ...holds]).filter(
    ({ directive }) => directive.action === 'sell',
  );
  return [...charges, ...sales, ...holds];
}

function planTariffWindows(
  input: PlanInput,
  createPeriod: PeriodFactory,
  recentDays: MeasuredDay[],
): DailyWindow[] {
  const day = createTypicalDay(input, createPeriod, recentDays);
  if (!day) {
    return [];
  }
  const charges = calculateTopUp(day, selectCheapWindows(day));
  return omitCoveredTopUps(day, addSaleAndHold(day, charges), createPeriod);
}

function createLayers(
  input: PlanInput,
  createPeriod: PeriodFactory,
  recentDays: MeasuredDay[],
): Layers {
  const dailyLayers =
    input.bands.length === 0
      ? createOwnerLayers(input)
      : {
          base: createSelfUseDirective(input.limits),
          windows: planTariffWindows(input, createPeriod, recentDays),
        };
  return {
    ...dailyLayers,
    bumps: listBumpWindows(input),
    rules: listRuleWindows(
      input.rules.filter(rule =>
        isCheckedConditionMet(rule, input.battery.soc),
      ),
    ),
  };
}

/** Plans the six-slot table. The result depends on `input` alone. */
export function createPlan(input: PlanInput): PlanProposal {
  const recentDays = listRecentDays(input);
  const createPeriod = createPeriodFactory(
    input,
    createLoadProfile(recentDays),
  );
  const allLayers = createLayers(input, createPeriod, recentDays);
  const dueLayers = selectDueLayers(input, allLayers);
  const { slots, layers: writtenLayers } = fitScheduleSlots(input, dueLayers);
  const droppedLayers = subtractLayers(dueLayers, writtenLayers);
  const intendedLayers = subtractLayers(allLayers, droppedLayers);
  return {
    createdAt: input.now,
    slots,
    droppedWindows: listDroppedWindows(input, droppedLayers),
    blocksSolarExport: isSolarExportBlocked(
      intendedLayers.rules,
      toClockMinute(input.now, input.timeZone),
    ),
    ...projectPlan(input, writtenLayers, createPeriod),
    ...findExpiry(input, intendedLayers, writtenLayers),
  };
}
