import type { AutomationRecords, PlanBasis } from '@/types/automation';
import type { PlanInput, PlannerSettings } from '@/types/plan';
import type { Band } from '@/types/tariff';

import { getDefaultPlannerSettings } from '../planner/getDefaultPlannerSettings';
import { isCheckedConditionMet } from '../rules/socCondition';
import { findPlanningBlocker } from './blockers';
import { getOwnerSlots } from './ownership';

/** A site that was installed without export earns nothing from it. */
export function getPlanningBands({
  tariff,
  controls,
}: AutomationRecords): Band[] {
  const bands = tariff?.bands ?? [];
  return controls?.state.missingBaselines.includes('export')
    ? bands.map(band => ({ ...band, exportP: 0 }))
    : bands;
}

export function getPlannerSettings(
  records: AutomationRecords,
): PlannerSettings {
  const { controls, settings } = records;
  const supportsSell = controls?.state.limits.supportsSell ?? true;
  const plannerSettings = {
    ...getDefaultPlannerSettings(getPlanningBands(records), { supportsSell }),
    ...settings.choices,
  };
  return {
    ...plannerSettings,
    isSellEnabled: supportsSell && plannerSettings.isSellEnabled,
  };
}

/** Undefined while a planning blocker applies or a record is missing. */
export function createPlanInput(
  records: AutomationRecords,
  observations: Pick<PlanInput, 'now' | 'history' | 'forecast'>,
): PlanInput | undefined {
  const { plant, controls, snapshot, details } = records;
  const { batteryKwh, chargePowerW } = details;
  if (
    findPlanningBlocker(records) ||
    !controls ||
    !snapshot?.reading ||
    !batteryKwh ||
    !chargePowerW
  ) {
    return undefined;
  }
  const { limits, overrides } = controls.state;
  return {
    ...observations,
    timeZone: plant.timeZone,
    battery: {
      capacityKwh: batteryKwh,
      chargePowerW,
      dischargePowerW: limits.ratedPowerW * plant.inverterSerials.length,
      soc: snapshot.reading.soc,
    },
    limits,
    settings: getPlannerSettings(records),
    // A rule's export block ends with its window, unlike the owner's toggle.
    overrides: {
      ...overrides,
      exportOn: overrides.exportOn || controls.blocks.export?.source === 'rule',
    },
    bands: getPlanningBands(records),
    ownerSlots: getOwnerSlots(records, controls),
    dispatchSlots: records.dispatchSlots,
    rules: records.rules,
  };
}

export function createPlanBasis(
  { details }: AutomationRecords,
  input: PlanInput,
  isActive: boolean,
): PlanBasis {
  const { bands, dispatchSlots, settings, overrides, limits } = input;
  const rules = input.rules.filter(rule => rule.enabled);
  return {
    isActive,
    bands,
    dispatchSlots,
    rules,
    metRuleIds: rules
      .filter(rule => isCheckedConditionMet(rule, input.battery.soc))
      .map(rule => rule.id),
    configuration: { settings, overrides, limits, details },
  };
}
