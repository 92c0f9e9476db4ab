import { ruleRepository } from '@/database/ruleRepository';
import { tariffRepository } from '@/database/tariffRepository';
import { getAutomationStatus } from '@/domain/automation/getAutomationStatus';
import { findActiveSlot } from '@/domain/schedule/slots';
import { readAutomationRecords } from '@/operations/automation/automationRecords';
import { startAutomation } from '@/operations/automation/changeAutomation';
import { runPeriodicCheck } from '@/operations/checks/runPeriodicCheck';
import { getSupplierKeyName, saveSecret } from '@/operations/session/secrets';
import type { Rule } from '@/types/rule';
import type { Band } from '@/types/tariff';
import type { ClockTime } from '@/types/time';
import { toMinuteOfDay } from '@/utils/clockTime';
import type { FakePlant } from '@dev/fakes/cloud/plants';
import { createFakePlant } from '@dev/fakes/cloud/plants';
import type { FakeAdapters } from '@dev/fakes/createFakeAdapters';
import { TEST_SUPPLIER_ACCOUNT } from '@dev/testLogins';

import { grantNotifications, listFiredTitles } from './alerts';
import { PLANT_ID } from './builders';
import type { TestContext } from './createTestServices';
import { createTestServices } from './createTestServices';

/** 7p from 23:30 to 05:30, else 28p. Export pays too little for any sale. */
export const NIGHT_BANDS: Band[] = [
  { start: '23:30', end: '05:30', importP: 7, exportP: 4, timeBasis: 'local' },
  { start: '05:30', end: '23:30', importP: 28, exportP: 4, timeBasis: 'local' },
];

/** A Wednesday on GMT, so that the plant's clock equals UTC. */
const WINTER_NOON = '2026-11-18T12:00:00Z';

export interface AutomationSetup {
  /** Defaults to `NIGHT_BANDS`. Empty leaves the plant without a tariff. */
  bands?: Band[];
  rules?: Rule[];
  plant?: Partial<FakePlant>;
  /** Defaults to true. */
  isEnabled?: boolean;
  prepareFakes?: (fakes: FakeAdapters) => void;
}

/** Returns `time` on the day of `WINTER_NOON`, or `dayCount` days after it. */
export function getWinterTime(time: ClockTime, dayCount = 0) {
  return Date.parse(`2026-11-${18 + dayCount}T${time}:00Z`);
}

export function getWinterRange(start: ClockTime, end: ClockTime, dayCount = 0) {
  return {
    start: getWinterTime(start, dayCount),
    end: getWinterTime(end, dayCount),
  };
}

/** One plant with no history and a dark sky, and permission to notify. */
export function getAutomationOptions({
  plant,
  prepareFakes,
}: AutomationSetup = {}) {
  return {
    isPro: true,
    now: WINTER_NOON,
    prepareFakes: (fakes: FakeAdapters) => {
      fakes.cloud.setState({
        plants: [createFakePlant(plant)],
        historyMonthCount: 0,
      });
      fakes.cloud.setSoc(PLANT_ID, 40);
      fakes.forecastSource.setState({ clearSkyIndex: 0 });
      fakes.tariffFeed.setState({ rates: NIGHT_BANDS });
      grantNotifications(fakes);
      prepareFakes?.(fakes);
    },
  };
}

/** Stores a tariff with a linked supplier account, and the rules. */
export async function prepareAutomation(
  { services }: TestContext,
  { bands = NIGHT_BANDS, rules = [], isEnabled = true }: AutomationSetup = {},
) {
  const { apiKey, accountNumber } = TEST_SUPPLIER_ACCOUNT;
  if (bands.length > 0) {
    await saveSecret(services, getSupplierKeyName(PLANT_ID), apiKey);
    await tariffRepository.set(services.database, PLANT_ID, {
      id: 'tariff',
      kind: 'supplier',
      supplierCode: 'octopus-intelligent-go',
      accountNumber,
      bands,
    });
  }
  await ruleRepository.set(services.database, PLANT_ID, rules);
  if (isEnabled) {
    await startAutomation(services, PLANT_ID);
  }
}

export function createAutomationDriver(context: TestContext) {
  const { services, fakes } = context;
  const readRecords = () => readAutomationRecords(services, PLANT_ID);
  const getInverter = () => fakes.cloud.getPlant(PLANT_ID);
  return {
    readRecords,
    getInverter,
    readState: async () => (await readRecords()).state,
    readStatus: async () => getAutomationStatus(await readRecords()),
    getSlotAt: (time: ClockTime) =>
      findActiveSlot(getInverter().slots, toMinuteOfDay(time)),
    listFiredTitles: () => listFiredTitles(context),
    checkAt: (time: ClockTime, dayCount = 0) => {
      fakes.clock.set(getWinterTime(time, dayCount));
      return runPeriodicCheck(services);
    },
  };
}

export async function setUpAutomation(setup?: AutomationSetup) {
  const context = await createTestServices(getAutomationOptions(setup));
  await prepareAutomation(context, setup);
  return { ...context, ...createAutomationDriver(context) };
}
