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
import { selectCheapWindows } from './selectCheapWindows';
import { selectHoldWindows } from './selectHoldWindows';
import { selectSellWindows } from './selectSellWindows';
import { createTypicalDay } from './typicalDay';
import type { DailyWindow, Layers } from './types';

function planTariffWindows(
  input: PlanInput,
  createPeriod: PeriodFactory,
): DailyWindow[] {
  const day = createTypicalDay(input, createPeriod);
  if (!day) {
    return [];
  }
  const chargeWindows = calculateTopUp(day, selectCheapWindows(day));
  const windows = selectHoldWindows(day, selectSellWindows(day, chargeWindows));
  return omitCoveredTopUps(day, windows, createPeriod);
}

function createLayers(input: PlanInput, createPeriod: PeriodFactory): Layers {
  const dailyLayers =
    input.bands.length === 0
      ? createOwnerLayers(input)
      : {
          base: createSelfUseDirective(input.limits),
          windows: planTariffWindows(input, createPeriod),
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
  const createPeriod = createPeriodFactory(input);
  const allLayers = createLayers(input, createPeriod);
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
