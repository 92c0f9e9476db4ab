import type {
  PendingWrite,
  PlantControls,
  WriteRequest,
} from '@/types/control';
import { MINUTE_MS } from '@/utils/duration';

import { isWriteApplied } from './reconcileControls';

/** Twice the longest delay that owners report for a write. */
const MAX_WRITE_DELAY_MS = 10 * MINUTE_MS;

function getSubject(write: WriteRequest): string {
  return write.type === 'schedule' ? write.type : write.change.kind;
}

/**
 * A write that the inverter already shows is still needed while an earlier
 * write of the same toggle, or of the schedule, may still be applied.
 */
export function isWriteNeeded(
  write: PendingWrite,
  { state, pendingWrites }: PlantControls,
): boolean {
  return (
    !isWriteApplied(write, state) ||
    pendingWrites.some(
      earlierWrite =>
        getSubject(earlierWrite) === getSubject(write) &&
        write.sentAt - earlierWrite.sentAt < MAX_WRITE_DELAY_MS,
    )
  );
}
