import type { OverrideKind, PlantControls } from '@/types/control';

import { isOverrideOn, OVERRIDE_KINDS } from './overrides';

/** The overrides that are off with a baseline, or have a pending write to off. */
export function listRestorableOverrides({
  state,
  pendingWrites,
}: PlantControls): OverrideKind[] {
  return OVERRIDE_KINDS.filter(kind =>
    isOverrideOn(state.overrides, kind)
      ? pendingWrites.some(
          ({ type, change }) =>
            type === 'override' && change.kind === kind && !change.isOn,
        )
      : !state.missingBaselines.includes(kind),
  );
}
