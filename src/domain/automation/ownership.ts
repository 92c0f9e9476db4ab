import isEqual from 'fast-deep-equal';

import type {
  AutomationRecords,
  Ownership,
  PauseCause,
} from '@/types/automation';
import type { PlantControls } from '@/types/control';
import type { ScheduleSlot } from '@/types/schedule';

/** True when the inverter holds a table that automation wrote or accepted. */
export function isOwnTable(
  { tables }: Ownership,
  { state, confirmedSchedule }: PlantControls,
): boolean {
  const confirmedTables =
    confirmedSchedule?.source === 'automation' ? [confirmedSchedule.slots] : [];
  return [...tables, ...confirmedTables].some(slots =>
    isEqual(slots, state.slots),
  );
}

/** A save by the owner counts from the moment it is sent, as it may be applied late. */
export function findPauseCause(
  ownership: Ownership,
  controls: PlantControls,
): PauseCause | undefined {
  const { since, pauseCause } = ownership;
  if (since === undefined) {
    return undefined;
  }
  const { state, pendingWrites, confirmedSchedule } = controls;
  const isOwnerSaving = pendingWrites.some(
    ({ type, source, sentAt }) =>
      type === 'schedule' && source === 'owner' && sentAt > since,
  );
  if (isOwnerSaving) {
    return 'owner';
  }
  if (isOwnTable(ownership, controls)) {
    return pauseCause;
  }
  return confirmedSchedule?.source === 'owner' &&
    isEqual(confirmedSchedule.slots, state.slots)
    ? 'owner'
    : 'external';
}

/** Returns the owner's table, whether it is stored or still on the inverter. */
export function getOwnerSlots(
  { ownership, manualSchedule }: AutomationRecords,
  controls: PlantControls,
): ScheduleSlot[] {
  return manualSchedule && isOwnTable(ownership, controls)
    ? manualSchedule.slots
    : controls.state.slots;
}
