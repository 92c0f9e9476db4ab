import { inspect } from 'node:util';

import { controlsRepository } from '@/database/controlsRepository';
import { OVERRIDE_KINDS } from '@/domain/control/overrides';
import { restoreManualSchedule } from '@/operations/automation/restoreManualSchedule';
import { setOverride } from '@/operations/control/setOverride';
import type { Database } from '@/types/database';
import { TEST_LOGIN } from '@dev/testLogins';

import { runWithTimers } from '../support/runWithTimers';
import { TOKEN_MARKER } from '../support/sunsynk/createAuthService';
import { SUNSYNK_PLANT_ID } from '../support/sunsynk/plantFixtures';
import type { Settings } from '../support/sunsynk/settingsFixtures';
import { createSettings } from '../support/sunsynk/settingsFixtures';
import type { SequenceRun } from './runSequence';

const SLOT_KEY = /^(sellTime\d(Pac|En|on)?|cap\d|time\don)$/;
const TOGGLE_KEY = /^(solarSell|sysWorkMode|batteryMaxCurrentCharge)$/;

function omitKeys(settings: Settings, ...patterns: RegExp[]) {
  return Object.fromEntries(
    Object.entries(settings).filter(
      ([key]) => !patterns.some(pattern => pattern.test(key)),
    ),
  );
}

/** Decodes the table independently of the client. */
function decodeSlots(settings: Settings) {
  const isSet = (key: string) => ['1', 'true'].includes(`${settings[key]}`);
  return [1, 2, 3, 4, 5, 6].map(index => ({
    index,
    start: `${settings[`sellTime${index}`]}`.padStart(5, '0'),
    targetSoc: Number(settings[`cap${index}`]),
    powerW: Number(settings[`sellTime${index}Pac`]),
    gridCharge: isSet(`time${index}on`),
    sell: isSet(`sellTime${index}En`) || isSet(`sellTime${index}on`),
  }));
}

export async function expectAppToShowInverter({ context }: SequenceRun) {
  const settings = context.server.getSettings();
  const { database } = context.services;
  const controls = await controlsRepository.get(database, SUNSYNK_PLANT_ID);
  const { slots = [], overrides } = controls?.state ?? {};

  expect(overrides).toMatchObject({
    chargeOn: Number(settings.batteryMaxCurrentCharge) > 0,
    exportOn: Number(settings.solarSell) === 1 || settings.sysWorkMode === '0',
  });
  expect(decodeSlots(settings)).toEqual(
    slots.map(slot => {
      const isFullCharge = slot.gridCharge && slot.targetSoc === 100;
      return {
        ...slot,
        powerW: overrides?.dischargeOn || isFullCharge ? slot.powerW : 0,
        sell: slot.sell && overrides?.exportOn,
      };
    }),
  );
}

/** Gives no consent, so each value must come from a baseline. */
export async function expectOwnerValuesToRestore(run: SequenceRun) {
  const { services, server } = run.context;
  await runWithTimers(restoreManualSchedule(services, SUNSYNK_PLANT_ID));
  for (const kind of OVERRIDE_KINDS) {
    await runWithTimers(
      setOverride(services, SUNSYNK_PLANT_ID, { kind, isOn: true }),
    );
  }

  const settings = server.getSettings();
  expect(run.ownerTables).toContainEqual(decodeSlots(settings));
  expect(omitKeys(settings, SLOT_KEY)).toEqual(
    omitKeys(createSettings(run.sequence.settings), SLOT_KEY),
  );
}

export function expectOtherSettingsUnchanged({
  context,
  sequence,
}: SequenceRun) {
  const original = createSettings(sequence.settings);
  for (const { body } of context.server.listWrites()) {
    expect(original).toMatchObject(
      omitKeys(body, SLOT_KEY, TOGGLE_KEY, /^sn$/),
    );
  }
}

async function readAllRows({ sql }: Database) {
  const tables = await sql.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
    [],
  );
  return Promise.all(
    tables.map(({ name }) => sql.getAllAsync(`SELECT * FROM ${name}`, [])),
  );
}

/** Errors count as logs, because an unhandled one is printed. */
export async function expectNoSecrets(
  { context, errors }: SequenceRun,
  logs: unknown[],
) {
  const { services, fakes } = context;
  const text =
    JSON.stringify([
      await readAllRows(services.database),
      services.store.getState(),
      fakes.preferenceStorage.getState(),
    ]) + inspect([errors, logs], { depth: null });

  expect(text).not.toContain(TOKEN_MARKER);
  expect(text).not.toContain(TEST_LOGIN.password);
}
