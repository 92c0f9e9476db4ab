import type { OverrideKind, PlantControls } from '@/types/control';

import { isOverrideOn, OVERRIDE_KINDS } from './overrides';

/** The overrides that the app turned off, or may yet, and can turn back on. */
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
