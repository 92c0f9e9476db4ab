import { ALL_OVERRIDES_ON } from '@/domain/control/overrides';
import type { ControlState, OverrideKind, WorkMode } from '@/types/control';
import type { PlantTarget } from '@/types/inverterCloud';

import type { SessionContext } from '../context';
import { WORK_MODES } from '../settings/systemMode';
import type { InverterHandle } from './openInverter';
import { runWithInverter } from './openInverter';

const WORK_MODE_NAMES: Record<number, WorkMode> = {
  [WORK_MODES.sellingFirst]: 'sellingFirst',
  [WORK_MODES.zeroExportToLoad]: 'zeroExportToLoad',
  [WORK_MODES.limitedToHome]: 'limitedToHome',
};

const UNSUPPORTED_STATE: ControlState = {
  access: 'unsupported',
  slots: [],
  overrides: ALL_OVERRIDES_ON,
  missingBaselines: [],
  restoreValues: {},
  limits: { minSoc: 0, ratedPowerW: 0, supportsSell: false },
  mode: {
    workMode: 'unknown',
    isTimerOn: false,
    isGridChargeEnabled: false,
    isBatterySocControlled: false,
  },
};

/** The cloud reveals a view-only account only by refusing a write. */
function getControlState(inverter: InverterHandle): ControlState {
  const { settings, history, chargeBaseline, ratedPowerW } = inverter;
  const { ownerValues, blockedKinds, missingKinds } = history.observed;
  const chargeOn = settings.chargeCurrentA !== 0;
  const missingCharge: OverrideKind[] =
    chargeOn || chargeBaseline ? [] : ['charge'];
  const exportOn = !blockedKinds.includes('export');
  // The owner's mode: a table must also be safe once Export is on again.
  const workMode = WORK_MODE_NAMES[ownerValues.workMode] ?? 'unknown';
  return {
    access: 'write',
    slots: ownerValues.slots,
    overrides: {
      chargeOn,
      dischargeOn: !blockedKinds.includes('discharge'),
      exportOn,
    },
    missingBaselines: [...missingCharge, ...missingKinds],
    restoreValues: {
      chargeCurrentA: chargeOn ? undefined : chargeBaseline?.currentA,
      workMode:
        exportOn || missingKinds.includes('export') ? undefined : workMode,
    },
    limits: {
      minSoc: settings.minSoc,
      ratedPowerW,
      supportsSell: settings.supportsSell,
    },
    mode: {
      workMode,
      isTimerOn: ownerValues.isTimerOn,
      isGridChargeEnabled: settings.isGridChargeEnabled,
      isBatterySocControlled: settings.isBatterySocControlled,
    },
  };
}

export function readControls(
  context: SessionContext,
  target: PlantTarget,
): Promise<ControlState> {
  return runWithInverter(context, target, inverter =>
    inverter ? getControlState(inverter) : UNSUPPORTED_STATE,
  );
}
