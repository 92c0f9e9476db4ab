import type { AutomationRecords } from '@/types/automation';
import type { ActivityEntry, WriteRequest } from '@/types/control';
import type { Timestamp } from '@/types/time';
import { toClockMinute, toTimestamp } from '@/utils/clockMinute';
import { wrapMinuteOfDay } from '@/utils/clockTime';

import { listRulesAtClockMinute } from '../planner/layers';
import { isSolarBlockRule } from '../rules/listPhoneDependencies';
import { listRuleWindows } from '../rules/ruleWindow';

function isExportWrite({ type, change }: WriteRequest): boolean {
  return type === 'override' && change.kind === 'export';
}

/** Returns the start of the earliest solar-block window that contains `now`. */
function getBlockStart(
  { rules, plant }: AutomationRecords,
  now: Timestamp,
): Timestamp {
  const minute = toClockMinute(now, plant.timeZone);
  const elapsedMinutes = listRuleWindows(rules.filter(isSolarBlockRule))
    .filter(window => listRulesAtClockMinute([window], minute).length > 0)
    .map(({ startMinute }) => wrapMinuteOfDay(minute - startMinute));
  return toTimestamp(minute - Math.max(0, ...elapsedMinutes), plant.timeZone);
}

/**
 * A toggle outranks a rule. True while the owner's change to Export is
 * pending, and for the rest of a window in which the owner released the rule's block.
 */
export function isExportOwnerControlled(
  records: AutomationRecords,
  activity: ActivityEntry[],
  now: Timestamp,
): boolean {
  const isOwnerWriting = records.controls?.pendingWrites.some(
    write => write.source === 'owner' && isExportWrite(write),
  );
  const blockStart = getBlockStart(records, now);
  const [latestWrite, ...earlierWrites] = activity.filter(
    entry =>
      isExportWrite(entry) &&
      entry.outcome === 'confirmed' &&
      entry.sentAt >= blockStart,
  );
  const isReleased =
    latestWrite?.source === 'owner' &&
    earlierWrites.some(write => write.source === 'rule');
  return isOwnerWriting || isReleased;
}
