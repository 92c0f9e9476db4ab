import isEqual from 'fast-deep-equal';

import type {
  ConfirmedSchedule,
  ControlState,
  OverrideBlock,
  OverrideBlocks,
  OverrideKind,
  PendingWrite,
  PlantControls,
  WriteRequest,
} from '@/types/control';
import type { Timestamp } from '@/types/time';
import { HOUR_MS } from '@/utils/duration';

import { isOverrideOn, OVERRIDE_KINDS } from './overrides';

/** A write that a read this much later does not show is considered lost. */
const PENDING_WRITE_LIFETIME_MS = HOUR_MS;

export function isWriteApplied(
  write: WriteRequest,
  state: ControlState,
): boolean {
  if (write.change.enableTimer && !state.mode.isTimerOn) {
    return false;
  }
  return write.type === 'schedule'
    ? isEqual(write.change.slots, state.slots)
    : isOverrideOn(state.overrides, write.change.kind) === write.change.isOn;
}

export function isWriteLost(write: PendingWrite, now: Timestamp): boolean {
  return now - write.sentAt >= PENDING_WRITE_LIFETIME_MS;
}

function findBlock(
  kind: OverrideKind,
  appliedWrites: PendingWrite[],
): OverrideBlock | undefined {
  const write = appliedWrites.findLast(
    ({ type, change }) => type === 'override' && change.kind === kind,
  );
  return (
    write && {
      source: write.source === 'rule' ? 'rule' : 'owner',
      since: write.sentAt,
    }
  );
}

/**
 * A block keeps its origin, except that the owner takes over a rule's block.
 * The reverse would let the rule release what the owner turned off.
 */
function mergeBlocks(
  previous: OverrideBlock | undefined,
  written: OverrideBlock | undefined,
): OverrideBlock | undefined {
  const isTakenOver =
    previous?.source === 'rule' && written?.source === 'owner';
  return isTakenOver ? written : (previous ?? written);
}

function findConfirmedSchedule(
  appliedWrites: PendingWrite[],
  now: Timestamp,
): ConfirmedSchedule | undefined {
  const write = appliedWrites.findLast(write => write.type === 'schedule');
  return (
    write && {
      slots: write.change.slots,
      source: write.source,
      confirmedAt: now,
    }
  );
}

/** Merges a fresh read of the inverter into the stored controls. */
export function reconcileControls(
  previous: PlantControls | undefined,
  state: ControlState,
  now: Timestamp,
): PlantControls {
  const pendingWrites = previous?.pendingWrites ?? [];
  const appliedWrites = pendingWrites.filter(write =>
    isWriteApplied(write, state),
  );

  const blocks: OverrideBlocks = {};
  for (const kind of OVERRIDE_KINDS) {
    if (!isOverrideOn(state.overrides, kind)) {
      const written = findBlock(kind, appliedWrites);
      blocks[kind] = mergeBlocks(previous?.blocks[kind], written) ?? {
        source: 'external',
        since: now,
      };
    }
  }

  return {
    state,
    updatedAt: now,
    blocks,
    pendingWrites: pendingWrites.filter(
      write => !appliedWrites.includes(write) && !isWriteLost(write, now),
    ),
    confirmedSchedule:
      findConfirmedSchedule(appliedWrites, now) ?? previous?.confirmedSchedule,
    isWriteDenied: previous?.isWriteDenied ?? false,
  };
}
