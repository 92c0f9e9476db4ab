import { overrideBaselineRepository } from '@/database/overrideBaselineRepository';
import type { PlantTarget } from '@/types/inverterCloud';
import type {
  ChargeBaseline,
  OverrideBaseline,
  SystemModeHistory,
} from '@/types/overrideBaseline';
import type { Timestamp } from '@/types/time';
import { hasErrorCode } from '@/utils/AppError';

import type { SessionContext } from '../context';
import type { InverterSettings } from '../settings/parseSettings';
import { parseSettings } from '../settings/parseSettings';
import type { WireSettings } from '../settings/settingsApi';
import { postSettings, readSettings } from '../settings/settingsApi';
import { recordRead } from './systemModeHistory';
import { canStillBeApplied } from './timing';

/** The controlled inverter after a fresh read of its settings. */
export interface InverterHandle {
  serial: string;
  settings: InverterSettings;
  ratedPowerW: number;
  chargeBaseline?: ChargeBaseline;
  history: SystemModeHistory;
  storeBaseline(update: OverrideBaseline): Promise<void>;
  /** Stores `update`, then sends `group`. A refusal withdraws the update. */
  write(group: WireSettings, update: OverrideBaseline): Promise<void>;
}

/**
 * A `currentA` above 0 is the owner's, and replaces the stored one. The baseline
 * is dropped once the app's block is released and no write can still be applied.
 */
function updateChargeBaseline(
  baseline: ChargeBaseline | undefined,
  currentA: number | undefined,
  now: Timestamp,
): ChargeBaseline | undefined {
  if (!baseline) {
    return undefined;
  }
  const isOn = currentA !== 0;
  const isReleased = isOn || (baseline.isRelease && baseline.wasLastOn);
  if (isReleased && !canStillBeApplied(baseline.sentAt, now)) {
    return undefined;
  }
  return {
    ...baseline,
    currentA: currentA || baseline.currentA,
    wasLastOn: isOn,
  };
}

/** After any other failure, the cloud may have queued the write. */
function isRefusal(error: unknown): boolean {
  return hasErrorCode(
    error,
    'unauthorized',
    'notPermitted',
    'writeRefused',
    'rateLimited',
  );
}

async function openInverter(
  { api, clock, database, inverterCache }: SessionContext,
  { plant, profile }: PlantTarget,
): Promise<InverterHandle | undefined> {
  const serial = profile.controlledSerial;
  const [wire, ratedPowerW] = await Promise.all([
    readSettings(api, serial),
    inverterCache.getRatedPowerW(api, serial),
  ]);
  const settings = parseSettings(wire);
  if (!settings) {
    return undefined;
  }

  const now = clock.now();
  const baselines = await overrideBaselineRepository.get(database, plant.id);
  const stored = baselines?.[serial];
  const history = recordRead(stored?.systemMode, settings.systemMode, now);
  const chargeBaseline = updateChargeBaseline(
    stored?.charge,
    settings.chargeCurrentA,
    now,
  );
  const storeBaseline = async (update: OverrideBaseline): Promise<void> => {
    await overrideBaselineRepository.set(database, plant.id, {
      ...baselines,
      [serial]: { charge: chargeBaseline, systemMode: history, ...update },
    });
  };
  await storeBaseline({});

  return {
    serial,
    settings,
    ratedPowerW,
    chargeBaseline,
    history,
    storeBaseline,
    write: async (group, update) => {
      await storeBaseline(update);
      try {
        await postSettings(api, serial, group);
      } catch (error) {
        if (isRefusal(error)) {
          await storeBaseline({});
        }
        throw error;
      }
    },
  };
}

/**
 * Runs `task` while no other task uses the plant's baseline. `inverter` is
 * absent for a model without a time-of-use table.
 */
export function runWithInverter<Result>(
  context: SessionContext,
  target: PlantTarget,
  task: (inverter: InverterHandle | undefined) => Promise<Result> | Result,
): Promise<Result> {
  return context.database.runExclusive(`sunsynk:${target.plant.id}`, async () =>
    task(await openInverter(context, target)),
  );
}
