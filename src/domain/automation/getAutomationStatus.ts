import type { AutomationRecords, PauseCause } from '@/types/automation';

import {
  findPlanningBlocker,
  findWriteBlocker,
  hasPlanningGoal,
} from './blockers';
import { findPauseCause } from './ownership';

export type AutomationStatus =
  | 'needsTariff'
  | 'unavailable'
  | 'planning'
  | 'preview'
  | 'paused'
  | 'blocked'
  | 'applying'
  | 'applied'
  | 'failed';

/** Undefined unless automation is on and paused. */
export function getPauseCause({
  settings,
  ownership,
  controls,
}: AutomationRecords): PauseCause | undefined {
  return settings.isEnabled && controls
    ? findPauseCause(ownership, controls)
    : undefined;
}

export function getAutomationStatus(
  records: AutomationRecords,
): AutomationStatus {
  const { settings, state, controls } = records;
  if (findPlanningBlocker(records)) {
    return 'unavailable';
  }
  if (!hasPlanningGoal(records)) {
    return 'needsTariff';
  }
  if (!state.plan) {
    return state.checkFailure ? 'unavailable' : 'planning';
  }
  if (!settings.isEnabled) {
    return 'preview';
  }
  if (getPauseCause(records)) {
    return 'paused';
  }
  if (controls && findWriteBlocker(controls)) {
    return 'blocked';
  }
  if (state.plan.status === 'draft') {
    return state.checkFailure ? 'failed' : 'applying';
  }
  return state.plan.status;
}
