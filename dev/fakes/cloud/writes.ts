import { isOverrideOn } from '@/domain/control/overrides';
import type {
  OverrideChange,
  OverrideKind,
  RestoreValues,
  ScheduleChange,
} from '@/types/control';
import type { ScheduleSlot } from '@/types/schedule';
import { AppError } from '@/utils/AppError';
import { toMinuteOfDay } from '@/utils/clockTime';
import { MINUTES_PER_HALF_HOUR } from '@/utils/halfHours';

import type { WriteFault } from './cloudState';
import type { FakePlant } from './plants';

type PlantPatch = Partial<FakePlant>;

const CHARGE_CURRENT_A = 70;

export function getRestoreValues(plant: FakePlant): RestoreValues {
  const canRestore = (kind: OverrideKind): boolean =>
    !isOverrideOn(plant.overrides, kind) &&
    !plant.missingBaselines.includes(kind);
  return {
    chargeCurrentA: canRestore('charge') ? CHARGE_CURRENT_A : undefined,
    workMode: canRestore('export') ? plant.mode.workMode : undefined,
  };
}

function createTimerPatch(plant: FakePlant, enableTimer = false): PlantPatch {
  if (plant.mode.isTimerOn) {
    return {};
  }
  if (!enableTimer) {
    throw new AppError('timerOff', 'isTimerOn and enableTimer are both false');
  }
  return { mode: { ...plant.mode, isTimerOn: true } };
}

function applyWriteFault(
  slot: ScheduleSlot,
  storedSlot: ScheduleSlot | undefined,
  fault: WriteFault,
): ScheduleSlot {
  if (fault === 'differs') {
    return { ...slot, gridCharge: false };
  }
  if (
    fault === 'halfHoursOnly' &&
    toMinuteOfDay(slot.start) % MINUTES_PER_HALF_HOUR !== 0
  ) {
    return { ...slot, start: storedSlot?.start ?? slot.start };
  }
  return slot;
}

export function createSchedulePatch(
  plant: FakePlant,
  { slots, enableTimer }: ScheduleChange,
  fault: WriteFault,
): PlantPatch {
  return {
    ...createTimerPatch(plant, enableTimer),
    slots: slots.map((slot, arrayIndex) =>
      applyWriteFault(slot, plant.slots[arrayIndex], fault),
    ),
  };
}

export function createOverridePatch(
  plant: FakePlant,
  { kind, isOn, consent, enableTimer }: OverrideChange,
): PlantPatch {
  const hasConsent =
    kind === 'charge' ? consent?.chargeCurrentA !== undefined : !!consent;
  if (isOn && plant.missingBaselines.includes(kind) && !hasConsent) {
    throw new AppError('baselineRequired', `No baseline exists for ${kind}`);
  }
  const needsTimer = enableTimer || (kind === 'discharge' && !isOn);
  return {
    ...(needsTimer && createTimerPatch(plant, enableTimer)),
    overrides: { ...plant.overrides, [`${kind}On`]: isOn },
    missingBaselines: plant.missingBaselines.filter(
      missingKind => !isOn || missingKind !== kind,
    ),
  };
}
