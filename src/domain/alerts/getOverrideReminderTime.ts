import type { OverrideKind, PlantControls } from '@/types/control';
import type { Timestamp } from '@/types/time';
import { DAY_MS } from '@/utils/duration';

/** When to remind the owner that a toggle is off. Undefined for no reminder. */
export function getOverrideReminderTime(
  { blocks, state }: PlantControls,
  kind: OverrideKind,
): Timestamp | undefined {
  const block = blocks[kind];
  if (!block || state.access !== 'write') {
    return undefined;
  }
  const isInstalledWithoutExport =
    kind === 'export' &&
    block.source === 'external' &&
    state.missingBaselines.includes(kind);
  return isInstalledWithoutExport ? undefined : block.since + DAY_MS;
}
