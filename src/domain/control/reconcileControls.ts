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
      blocks[kind] = findBlock(kind, appliedWrites) ??
        previous?.blocks[kind] ?? { source: 'external', since: now };
    }
  }

  return {
    state,
    updatedAt: now,
    blocks,
    pendingWrites: pendingWrites.filter(
      write =>
        !appliedWrites.includes(write) &&
        now - write.sentAt < PENDING_WRITE_LIFETIME_MS,
    ),
    confirmedSchedule:
      findConfirmedSchedule(appliedWrites, now) ?? previous?.confirmedSchedule,
    isWriteDenied: previous?.isWriteDenied ?? false,
  };
}
