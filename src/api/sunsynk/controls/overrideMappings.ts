import type {
  SystemMode,
  SystemModeOverride,
  SystemModeState,
} from '@/types/overrideBaseline';
import type { ScheduleSlot } from '@/types/schedule';

import { WORK_MODES } from '../settings/systemMode';

/** How one toggle maps to the System Mode group. */
interface OverrideMapping {
  /** True when `values` prevent the flow, whoever set them. */
  isBlocking(values: SystemMode): boolean;
  /** True while `values` still hold the block that `source` describes. */
  isInForce(values: SystemMode, source: SystemModeState): boolean;
  /** `safeWorkMode` replaces Selling First. */
  block(values: SystemMode, safeWorkMode: number): SystemMode;
  /** Puts the owner's value back in each setting that still holds the block. */
  restore(values: SystemMode, source: SystemModeState): SystemMode;
  /** Lifts a block that has no baseline, once the owner has agreed. */
  applyDefaults(values: SystemMode, ratedPowerW: number): SystemMode;
}

function mapSlots(
  values: SystemMode,
  transform: (slot: ScheduleSlot, arrayIndex: number) => Partial<ScheduleSlot>,
): SystemMode {
  const slots = values.slots.map((slot, arrayIndex) => ({
    ...slot,
    ...transform(slot, arrayIndex),
  }));
  return { ...values, slots };
}

/** Such a slot cannot discharge, and 0 W might stop its charge. */
function isFullCharge(slot: ScheduleSlot): boolean {
  return slot.gridCharge && slot.targetSoc === 100;
}

function hasNoDischarge({ slots }: SystemMode): boolean {
  return slots.every(slot => isFullCharge(slot) || slot.powerW === 0);
}

function restorePowers(
  values: SystemMode,
  { inverterValues, ownerValues }: SystemModeState,
): SystemMode {
  return mapSlots(values, ({ powerW }, arrayIndex) =>
    powerW === inverterValues.slots[arrayIndex]?.powerW
      ? { powerW: ownerValues.slots[arrayIndex]?.powerW ?? powerW }
      : {},
  );
}

const dischargeMapping: OverrideMapping = {
  isBlocking: values =>
    hasNoDischarge(values) && !values.slots.every(isFullCharge),
  // After another app edits one slot, the toggle must still release the rest.
  isInForce: (values, source) =>
    hasNoDischarge(values) ||
    restorePowers(values, source).slots.some(
      (slot, arrayIndex) => slot.powerW !== values.slots[arrayIndex]?.powerW,
    ),
  block: values =>
    mapSlots(values, slot => (isFullCharge(slot) ? {} : { powerW: 0 })),
  restore: restorePowers,
  applyDefaults: (values, ratedPowerW) =>
    mapSlots(values, slot => ({ powerW: slot.powerW || ratedPowerW })),
};

/** A slot's sell flag has no effect while `solarSell` is off. */
function hasNoExport({ isSolarSellOn, workMode }: SystemMode): boolean {
  return !isSolarSellOn && workMode !== WORK_MODES.sellingFirst;
}

const exportMapping: OverrideMapping = {
  isBlocking: hasNoExport,
  isInForce: hasNoExport,
  block: (values, safeWorkMode) => ({
    ...mapSlots(values, () => ({ sell: false })),
    isSolarSellOn: false,
    workMode:
      values.workMode === WORK_MODES.sellingFirst
        ? safeWorkMode
        : values.workMode,
  }),
  restore: (values, { inverterValues, ownerValues }) => ({
    ...mapSlots(values, ({ sell }, arrayIndex) =>
      sell === inverterValues.slots[arrayIndex]?.sell
        ? { sell: ownerValues.slots[arrayIndex]?.sell ?? sell }
        : {},
    ),
    isSolarSellOn: ownerValues.isSolarSellOn,
    workMode:
      values.workMode === inverterValues.workMode
        ? ownerValues.workMode
        : values.workMode,
  }),
  applyDefaults: values => ({ ...values, isSolarSellOn: true }),
};

export const OVERRIDE_MAPPINGS: Record<SystemModeOverride, OverrideMapping> = {
  discharge: dischargeMapping,
  export: exportMapping,
};
