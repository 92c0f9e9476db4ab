import isEqual from 'fast-deep-equal';

import { findWriteBlocker } from '@/domain/automation/blockers';
import {
  createPlanBasis,
  createPlanInput,
} from '@/domain/automation/createPlanInput';
import type { PlanCandidate } from '@/domain/automation/findReplanReason';
import { findReplanReason } from '@/domain/automation/findReplanReason';
import { createPlan } from '@/domain/planner/createPlan';
import type { WriteReason } from '@/types/control';
import type { Services } from '@/types/services';

import type { WriteContext } from './applyPlan';
import { applyPlan, markPlanApplied } from './applyPlan';
import { patchAutomationState } from './automationRecords';
import { cancelObsoleteReminder, pauseIfTableChanged } from './checkOwnership';
import type { SolarInputs } from './readSolarInputs';
import { reportBlocker } from './reportProblems';
import {
  applySolarExportBlock,
  releaseSolarExportBlock,
} from './solarExportBlock';

function createCandidate(
  { clock }: Services,
  { records, controls }: WriteContext,
  { history, forecast }: SolarInputs,
  isActive: boolean,
): PlanCandidate | undefined {
  const now = clock.now();
  const input = createPlanInput(records, { now, history, forecast });
  if (!input) {
    return undefined;
  }
  return {
    input,
    basis: createPlanBasis(records, input, isActive),
    proposal: createPlan(input),
    inverterSlots: controls.state.slots,
  };
}

async function adoptCandidate(
  services: Services,
  writeContext: WriteContext,
  candidate: PlanCandidate,
  requestedReason?: WriteReason,
): Promise<void> {
  const { plant, state } = writeContext.records;
  const { basis, proposal, inverterSlots } = candidate;
  const reason = findReplanReason(state, candidate, requestedReason);
  const isPlanKept = !reason && state.sourceFailures.length > 0;
  await patchAutomationState(services, plant.id, { isPlanKept });

  if (!reason) {
    const { plan } = state;
    const wasAppliedLate =
      basis.isActive &&
      plan?.status !== 'applied' &&
      isEqual(plan?.slots, inverterSlots);
    if (plan && wasAppliedLate) {
      await markPlanApplied(services, writeContext.records, plan);
    }
    return;
  }
  if (basis.isActive) {
    await applyPlan(services, writeContext, proposal, reason);
  } else {
    await patchAutomationState(services, plant.id, {
      plan: { ...proposal, status: 'draft' },
      writeFailure: undefined,
    });
  }
  // Stored last, so that the next check repeats an interrupted write.
  await patchAutomationState(services, plant.id, { basis });
}

/**
 * Brings the stored plan up to date and, while automation is on, unpaused and
 * able to write, the inverter too.
 */
export async function reconcilePlan(
  services: Services,
  writeContext: WriteContext,
  solarInputs: SolarInputs,
  requestedReason?: WriteReason,
): Promise<void> {
  const { records, controls, send } = writeContext;
  const { plant, settings, state } = records;
  const isPaused = await pauseIfTableChanged(services, records);
  await cancelObsoleteReminder(services, records, controls);

  const blocker = findWriteBlocker(controls);
  const isRunning = settings.isEnabled && !isPaused;
  if (isRunning && blocker && state.basis?.isActive) {
    await reportBlocker(services, plant.id, blocker);
  }

  const isActive = isRunning && !blocker;
  const candidate = createCandidate(
    services,
    writeContext,
    solarInputs,
    isActive,
  );
  if (candidate) {
    await adoptCandidate(services, writeContext, candidate, requestedReason);
  } else {
    await patchAutomationState(services, plant.id, {
      plan: undefined,
      basis: undefined,
    });
  }

  if (isActive && candidate?.proposal.blocksSolarExport) {
    await applySolarExportBlock(services, records, send);
  } else {
    await releaseSolarExportBlock(controls, send);
  }
}
