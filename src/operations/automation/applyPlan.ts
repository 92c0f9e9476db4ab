import isEqual from 'fast-deep-equal';

import { manualScheduleRepository } from '@/database/manualScheduleRepository';
import { isOwnTable } from '@/domain/automation/ownership';
import { getPlanExpiry } from '@/domain/automation/planExpiry';
import { clearAlert } from '@/operations/alerts/raiseAlert';
import { hasUnsettledWrite } from '@/operations/control/hasUnsettledWrite';
import type { SendWrite } from '@/operations/control/writeQueue';
import type { AutomationRecords } from '@/types/automation';
import type { PlantControls, WriteReason } from '@/types/control';
import type { Plan, PlanProposal } from '@/types/plan';
import type { Services } from '@/types/services';
import { getErrorCode, hasErrorCode } from '@/utils/AppError';

import {
  patchAutomationState,
  patchOwnership,
  readAutomationRecords,
} from './automationRecords';
import { reportWriteFailure } from './reportProblems';
import { setPlanExpiry } from './setPlanExpiry';

/** The records and the writer of one task in the plant's write queue. */
export interface WriteContext {
  records: AutomationRecords;
  controls: PlantControls;
  send: SendWrite;
}

const MAX_OWN_TABLE_COUNT = 8;

/** Stores all that must survive if the process ends during the write. */
async function prepareWrite(
  services: Services,
  { records, controls }: WriteContext,
  proposal: PlanProposal,
): Promise<void> {
  const { plant, ownership, manualSchedule } = records;
  const { slots } = controls.state;
  const now = services.clock.now();
  const isOwn = isOwnTable(ownership, controls);
  if (!manualSchedule || !isOwn) {
    await manualScheduleRepository.set(services.database, plant.id, {
      slots,
      savedAt: now,
    });
  }
  const tables = [proposal.slots, slots, ...(isOwn ? ownership.tables : [])];
  await patchOwnership(services, plant.id, {
    since: ownership.since ?? now,
    tables: tables.slice(0, MAX_OWN_TABLE_COUNT),
  });
  // Until a read shows the write, the inverter may hold either table.
  const expiry = getPlanExpiry(proposal);
  if (expiry && expiry.at < (ownership.expiry?.at ?? Infinity)) {
    await setPlanExpiry(services, plant, expiry);
  }
}

/** Records that the inverter holds the table of `proposal`. */
export async function markPlanApplied(
  services: Services,
  { plant, state }: AutomationRecords,
  proposal: PlanProposal,
): Promise<void> {
  const isSameTable =
    state.plan?.status === 'applied' &&
    isEqual(state.plan.slots, proposal.slots);
  const appliedAt = isSameTable ? state.appliedAt : services.clock.now();
  if (!(await hasUnsettledWrite(services, plant.id))) {
    await patchOwnership(services, plant.id, { tables: [proposal.slots] });
  }
  await patchAutomationState(services, plant.id, {
    plan: { ...proposal, status: 'applied', appliedAt },
    appliedAt,
    writeFailure: undefined,
  });
  await setPlanExpiry(services, plant, getPlanExpiry(proposal));
  await clearAlert(services, 'planFailed', plant.id);
  await clearAlert(services, 'automationPaused', plant.id);
}

/** An inverter that took part of a write has not been changed by another app. */
async function acceptPartialWrite(
  services: Services,
  plantId: string,
): Promise<void> {
  const { controls, ownership } = await readAutomationRecords(
    services,
    plantId,
  );
  if (controls && !isOwnTable(ownership, controls)) {
    await patchOwnership(services, plantId, {
      tables: [controls.state.slots, ...ownership.tables],
    });
  }
}

async function markPlanFailed(
  services: Services,
  { plant, state }: AutomationRecords,
  proposal: PlanProposal,
  error: unknown,
): Promise<void> {
  if (hasErrorCode(error, 'writeNotConfirmed')) {
    await acceptPartialWrite(services, plant.id);
  }
  const writeFailure = {
    code: getErrorCode(error),
    at: services.clock.now(),
    count: (state.writeFailure?.count ?? 0) + 1,
  };
  await patchAutomationState(services, plant.id, {
    plan: { ...proposal, status: 'failed' },
    writeFailure,
  });
  await reportWriteFailure(services, plant.id, writeFailure);
}

/** Writes the table unless the inverter holds it, and stores the outcome. */
export async function applyPlan(
  services: Services,
  writeContext: WriteContext,
  proposal: PlanProposal,
  reason: WriteReason,
): Promise<void> {
  const { records, controls, send } = writeContext;
  const { slots } = proposal;
  await prepareWrite(services, writeContext, proposal);
  if (!isEqual(slots, controls.state.slots)) {
    const plan: Plan = { ...proposal, status: 'draft' };
    await patchAutomationState(services, records.plant.id, { plan });
  }
  try {
    await send({
      type: 'schedule',
      change: { slots },
      source: 'automation',
      reason,
    });
  } catch (error) {
    return markPlanFailed(services, records, proposal, error);
  }
  await markPlanApplied(services, records, proposal);
}
