import type { OverrideChange, ScheduleChange } from '@/types/control';
import type {
  OwnerIntent,
  SystemMode,
  SystemModeOverride,
  SystemModeState,
} from '@/types/overrideBaseline';
import { AppError } from '@/utils/AppError';

import { OVERRIDE_MAPPINGS } from './overrideMappings';

const SYSTEM_MODE_OVERRIDES: SystemModeOverride[] = ['discharge', 'export'];

/** Returns the values that put `intent` into effect. */
export function getInverterValues(
  intent: OwnerIntent,
  safeWorkMode: number,
): SystemMode {
  return intent.blockedKinds.reduce(
    (values, kind) => OVERRIDE_MAPPINGS[kind].block(values, safeWorkMode),
    intent.ownerValues,
  );
}

/** True when the app itself saved values that block, such as 0 W in each slot. */
function isBlockingByOwnerValues(
  source: SystemModeState | undefined,
  kind: SystemModeOverride,
): boolean {
  return (
    source !== undefined &&
    !source.blockedKinds.includes(kind) &&
    OVERRIDE_MAPPINGS[kind].isBlocking(source.ownerValues)
  );
}

/**
 * Interprets a read, given the stored state that it most resembles. A value
 * that differs from `source` was changed elsewhere, and becomes the owner's.
 */
export function deriveState(
  inverterValues: SystemMode,
  source: SystemModeState | undefined,
): SystemModeState {
  let ownerValues = inverterValues;
  const blockedKinds: SystemModeOverride[] = [];
  const missingKinds: SystemModeOverride[] = [];

  for (const kind of SYSTEM_MODE_OVERRIDES) {
    const { isBlocking, isInForce, restore } = OVERRIDE_MAPPINGS[kind];
    const isStored = source?.blockedKinds.includes(kind);
    if (source && isStored && isInForce(inverterValues, source)) {
      ownerValues = restore(ownerValues, source);
      blockedKinds.push(kind);
      if (source.missingKinds.includes(kind) && isBlocking(ownerValues)) {
        missingKinds.push(kind);
      }
    } else if (
      isBlocking(inverterValues) &&
      !isBlockingByOwnerValues(source, kind)
    ) {
      blockedKinds.push(kind);
      missingKinds.push(kind);
    }
  }
  return { inverterValues, ownerValues, blockedKinds, missingKinds };
}

/** Turning the timer on activates the whole table, so the owner must agree. */
function applyTimerConsent(
  values: SystemMode,
  enableTimer = false,
): SystemMode {
  if (!values.isTimerOn && !enableTimer) {
    throw new AppError('timerOff', 'enableTimer is required: the timer is off');
  }
  return { ...values, isTimerOn: true };
}

export function applyScheduleChange(
  intent: OwnerIntent,
  { slots, enableTimer }: ScheduleChange,
): OwnerIntent {
  const ownerValues = applyTimerConsent(intent.ownerValues, enableTimer);
  return { ...intent, ownerValues: { ...ownerValues, slots } };
}

export function applyOverrideChange(
  intent: OwnerIntent,
  kind: SystemModeOverride,
  { isOn, consent, enableTimer }: OverrideChange,
  ratedPowerW: number,
): OwnerIntent {
  const { isBlocking, applyDefaults } = OVERRIDE_MAPPINGS[kind];
  let { ownerValues } = intent;
  if (enableTimer || (kind === 'discharge' && !isOn)) {
    ownerValues = applyTimerConsent(ownerValues, enableTimer);
  }
  const otherKinds = intent.blockedKinds.filter(other => other !== kind);
  if (!isOn) {
    return { ...intent, ownerValues, blockedKinds: [...otherKinds, kind] };
  }

  if (intent.missingKinds.includes(kind) && isBlocking(ownerValues)) {
    if (!consent) {
      throw new AppError('baselineRequired', `No baseline exists for ${kind}`);
    }
    ownerValues = applyDefaults(ownerValues, ratedPowerW);
  }
  return {
    ownerValues,
    blockedKinds: otherKinds,
    missingKinds: intent.missingKinds.filter(other => other !== kind),
  };
}
