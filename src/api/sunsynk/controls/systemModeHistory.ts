import type {
  SystemMode,
  SystemModeHistory,
  SystemModeState,
  SystemModeWrite,
} from '@/types/overrideBaseline';
import type { Timestamp } from '@/types/time';

import { countDifferences } from '../settings/systemMode';
import { deriveState } from './ownerIntent';
import { canStillLand, CONFIRMATION_TIMEOUT_MS } from './timing';

/**
 * Decides which stored state a read shows. A write can land late, in part or
 * never, so it is the closest of the last read and the pending writes.
 */
function matchRead(
  history: SystemModeHistory,
  values: SystemMode,
  now: Timestamp,
): { source?: SystemModeState; landedCount: number } {
  const getDistance = (state: SystemModeState): number =>
    countDifferences(state.inverterValues, values);
  const candidates = [history.observed, ...history.pendingWrites];
  const distances = candidates.map(getDistance);
  const minDistance = Math.min(...distances);

  // An overtaken write may have landed at any time since the last read.
  const pastWrite = history.pastWrites.findLast(
    write =>
      getDistance(write) === 0 &&
      (!write.wasShown || canStillLand(write.sentAt, now)),
  );
  if (minDistance > 0 && pastWrite) {
    return { source: pastWrite, landedCount: 0 };
  }
  // Of several equal states, the newest has the owner's latest values, but only
  // the oldest proves anything: the writes after it may still be on their way.
  return {
    source: candidates[distances.lastIndexOf(minDistance)],
    landedCount: distances.indexOf(minDistance),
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
  const { source, landedCount } = matchRead(history, values, now);
  const isRecent = ({ sentAt }: SystemModeWrite): boolean =>
    canStillLand(sentAt, now);
  return {
    observed: deriveState(values, source),
    pendingWrites: history.pendingWrites.slice(landedCount).filter(isRecent),
    pastWrites: [
      ...history.pastWrites,
      ...history.pendingWrites.slice(0, landedCount).map((write, index) => ({
        ...write,
        wasShown: index === landedCount - 1,
      })),
    ].filter(isRecent),
  };
}

/**
 * Returns the state that the next write builds on, so that it does not revert
 * a write that is on its way. A write that has missed its confirmation was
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
