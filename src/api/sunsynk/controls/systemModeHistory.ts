import type {
  SystemMode,
  SystemModeHistory,
  SystemModeState,
  SystemModeWrite,
} from '@/types/overrideBaseline';
import type { Timestamp } from '@/types/time';

import { countDifferences } from '../settings/systemMode';
import { deriveState } from './ownerIntent';
import { canStillBeApplied, CONFIRMATION_TIMEOUT_MS } from './timing';

/**
 * Decides which stored state a read shows. A write can be applied late, in part
 * or never, so it is the closest of the last read and the pending writes.
 */
function matchRead(
  history: SystemModeHistory,
  values: SystemMode,
  now: Timestamp,
): { source?: SystemModeState; appliedCount: number } {
  const getDistance = (state: SystemModeState): number =>
    countDifferences(state.inverterValues, values);
  const candidates = [history.observed, ...history.pendingWrites];
  const distances = candidates.map(getDistance);
  const minDistance = Math.min(...distances);

  // A superseded write may have been applied at any time since the last read.
  const pastWrite = history.pastWrites.findLast(
    write =>
      getDistance(write) === 0 &&
      (!write.wasShown || canStillBeApplied(write.sentAt, now)),
  );
  if (minDistance > 0 && pastWrite) {
    return { source: pastWrite, appliedCount: 0 };
  }
  // Of several equal states, the newest has the owner's latest values, but only
  // the oldest is known to be applied: the later writes may still be pending.
  return {
    source: candidates[distances.lastIndexOf(minDistance)],
    appliedCount: distances.indexOf(minDistance),
  };
}

export function recordRead(
  history: SystemModeHistory | undefined,
  values: SystemMode,
  now: Timestamp,
): SystemModeHistory {
  if (!history) {
    const observed = deriveState(values, undefined);
    return { observed, pendingWrites: [], pastWrites: [] };
  }
  const { source, appliedCount } = matchRead(history, values, now);
  const isRecent = ({ sentAt }: SystemModeWrite): boolean =>
    canStillBeApplied(sentAt, now);
  return {
    observed: deriveState(values, source),
    pendingWrites: history.pendingWrites.slice(appliedCount).filter(isRecent),
    pastWrites: [
      ...history.pastWrites,
      ...history.pendingWrites.slice(0, appliedCount).map((write, index) => ({
        ...write,
        wasShown: index === appliedCount - 1,
      })),
    ].filter(isRecent),
  };
}

/**
 * Returns the state that the next write builds on, so that it does not revert
 * a pending write. A write that has missed its confirmation was
 * reported as failed, so it is not sent again.
 */
export function getExpectedState(
  { observed, pendingWrites }: SystemModeHistory,
  now: Timestamp,
): SystemModeState {
  const lastWrite = pendingWrites.at(-1);
  return lastWrite && now - lastWrite.sentAt < CONFIRMATION_TIMEOUT_MS
    ? lastWrite
    : observed;
}
