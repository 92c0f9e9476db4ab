import type {
  AutomationRecords,
  PlanningBlocker,
  Precondition,
  WriteBlocker,
} from '@/types/automation';
import type { InverterMode, PlantControls } from '@/types/control';
import type { PlantDetails, PlantLocation } from '@/types/plant';

/** False with neither a tariff nor an enabled rule. */
export function hasPlanningGoal({ tariff, rules }: AutomationRecords): boolean {
  return tariff !== undefined || rules.some(rule => rule.enabled);
}

/** Undefined unless the details suffice for a solar estimate. */
export function getLocation({
  lat,
  lon,
  arrayKwp,
}: PlantDetails): PlantLocation | undefined {
  return lat === undefined || lon === undefined || !arrayKwp
    ? undefined
    : { lat, lon, arrayKwp };
}

/** A record that has not been read from the cloud yet blocks nothing. */
export function findPlanningBlocker({
  controls,
  details,
  profile,
  snapshot,
}: AutomationRecords): PlanningBlocker | undefined {
  if (controls?.state.access === 'unsupported') {
    return 'unsupported';
  }
  if (profile?.topology === 'independent') {
    return 'independent';
  }
  if (profile && !(details.batteryKwh && details.chargePowerW)) {
    return 'detailsMissing';
  }
  return snapshot && !snapshot.reading ? 'noReading' : undefined;
}

export function listUnmetPreconditions(mode: InverterMode): Precondition[] {
  const checks: [Precondition, isUnmet: boolean][] = [
    ['sellingFirst', mode.workMode === 'sellingFirst'],
    ['unknownWorkMode', mode.workMode === 'unknown'],
    ['timerOff', !mode.isTimerOn],
    ['gridChargeOff', !mode.isGridChargeEnabled],
    ['voltageControlled', !mode.isBatterySocControlled],
  ];
  return checks
    .filter(([, isUnmet]) => isUnmet)
    .map(([precondition]) => precondition);
}

export function findWriteBlocker({
  state,
  isWriteDenied,
}: PlantControls): WriteBlocker | undefined {
  return state.access !== 'write' || isWriteDenied
    ? 'viewOnly'
    : listUnmetPreconditions(state.mode)[0];
}
