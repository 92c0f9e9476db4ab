import isEqual from 'fast-deep-equal';

import type { AutomationState, PlanBasis } from '@/types/automation';
import type { WriteReason } from '@/types/control';
import type { PlanInput, PlanProposal } from '@/types/plan';
import type { ScheduleSlot } from '@/types/schedule';
import type { Timestamp } from '@/types/time';
import { DAY_MS, HOUR_MS } from '@/utils/duration';
import { toPlantMoment } from '@/utils/plantTime';

import { createPlan } from '../planner/createPlan';

const DAILY_PLAN_HOUR = 16;

/** Each attempt may write to the inverter's flash memory, which wears. */
const MAX_IMMEDIATE_ATTEMPT_COUNT = 3;
const RETRY_BACK_OFF_MS = 6 * HOUR_MS;

/** A source can fail for months, and a summer plan buys too little in winter. */
const MAX_KEPT_PLAN_AGE_MS = 3 * DAY_MS;

const REASONS_BY_FIELD: [keyof PlanBasis, WriteReason][] = [
  ['isActive', 'automationOn'],
  ['bands', 'ratesChanged'],
  ['rules', 'rulesChanged'],
  ['metRuleIds', 'ruleWindow'],
  ['configuration', 'settingsChanged'],
];

/** A plan made from current inputs, which may replace the stored one. */
export interface PlanCandidate {
  input: PlanInput;
  basis: PlanBasis;
  proposal: PlanProposal;
  inverterSlots: ScheduleSlot[];
}

function getLatestDailyPlanTime({ now, timeZone }: PlanInput): Timestamp {
  const time = toPlantMoment(now, timeZone).hour(DAILY_PLAN_HOUR);
  time.startOf('hour');
  return (time.valueOf() > now ? time.subtract(1, 'day') : time).valueOf();
}

/** False for slots that change nothing, such as those inside a cheap band. */
function isChangedByDispatchSlots(
  { dispatchSlots }: PlanBasis,
  { input, proposal }: PlanCandidate,
): boolean {
  return (
    !isEqual(dispatchSlots, input.dispatchSlots) &&
    !isEqual(createPlan({ ...input, dispatchSlots }).slots, proposal.slots)
  );
}

function isRetryDue(
  { writeFailure }: AutomationState,
  now: Timestamp,
): boolean {
  return (
    !writeFailure ||
    writeFailure.count < MAX_IMMEDIATE_ATTEMPT_COUNT ||
    now - writeFailure.at >= RETRY_BACK_OFF_MS
  );
}

/** Returns why the stored plan is wrong or is not on the inverter. */
function findUrgentReason(
  state: AutomationState,
  candidate: PlanCandidate,
): WriteReason | undefined {
  const { plan, basis } = state;
  if (!plan || !basis) {
    return 'automationOn';
  }
  // The stored basis has been through JSON, which drops undefined values.
  const [, changeReason] =
    REASONS_BY_FIELD.find(
      ([field]) =>
        JSON.stringify(basis[field]) !== JSON.stringify(candidate.basis[field]),
    ) ?? [];
  if (changeReason) {
    return changeReason;
  }
  if (isChangedByDispatchSlots(basis, candidate)) {
    return 'bumpSlotsChanged';
  }
  if (plan.validUntil !== candidate.proposal.validUntil) {
    return 'planExpiring';
  }
  const isMissing =
    basis.isActive && !isEqual(plan.slots, candidate.inverterSlots);
  return isMissing && isRetryDue(state, candidate.input.now)
    ? 'retry'
    : undefined;
}

/**
 * Returns undefined to keep the stored plan. A plan that differs only
 * because the SOC has moved waits for 16:00, so that checks cause few writes.
 * While a source fails, only an urgent reason replaces a recent plan.
 */
export function findReplanReason(
  state: AutomationState,
  candidate: PlanCandidate,
  requestedReason?: WriteReason,
): WriteReason | undefined {
  if (requestedReason && requestedReason !== 'dailyPlan') {
    return requestedReason;
  }
  const { input, basis, proposal, inverterSlots } = candidate;
  const createdAt = state.plan?.createdAt ?? 0;
  const isPlanKept =
    state.sourceFailures.length > 0 &&
    input.now - createdAt < MAX_KEPT_PLAN_AGE_MS;
  const urgentReason = findUrgentReason(state, candidate);
  if (urgentReason || isPlanKept) {
    return urgentReason;
  }
  const needsNoWrite =
    !basis.isActive || isEqual(proposal.slots, inverterSlots);
  const isDue =
    requestedReason === 'dailyPlan' ||
    createdAt < getLatestDailyPlanTime(input);
  return needsNoWrite || isDue ? 'dailyPlan' : undefined;
}
