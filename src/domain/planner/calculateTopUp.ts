import { toClockMinute, toTimestamp } from '@/utils/clockMinute';
import { MINUTES_PER_DAY } from '@/utils/clockTime';
import { toHalfHourIndex } from '@/utils/halfHours';
import { sum } from '@/utils/math';

import { MAX_SOC } from '../schedule/slots';
import type { PeriodFactory } from './createPeriodFactory';
import { createSettingLookup, simulateRepeatedDay } from './dailyCost';
import { getEndMinute, getNextOccurrence } from './dailyRange';
import { createDirective, roundUpSoc } from './directives';
import { getRequiredSoc } from './getRequiredSoc';
import { simulateBattery } from './simulateBattery';
import { splitTimeRange } from './splitTimeRange';
import type { DailyWindow, Period } from './types';
import type { TypicalDay } from './typicalDay';
import { rotatePeriods } from './typicalDay';

/**
 * A longer cheap band contains much of the day's solar, which a battery kept
 * full from the grid could not store.
 */
const MAX_FILL_WINDOW_MINUTES = MINUTES_PER_DAY / 2;

interface TopUpInput {
  targetSoc: number;
  currentSoc: number;
  batteryKwh: number;
  surplusKwh: number;
}

function getRequiredKwh({
  targetSoc,
  currentSoc,
  batteryKwh,
  surplusKwh,
}: TopUpInput): number {
  return Math.max(
    0,
    ((targetSoc - currentSoc) / MAX_SOC) * batteryKwh - surplusKwh,
  );
}

/** Counts until the next peak band, or the next cheap one if there are two rates. */
function getSurplusKwh(day: TypicalDay, window: DailyWindow): number {
  const importPrices = new Set(day.periods.map(period => period.importP));
  const boundaryP =
    importPrices.size > 2 ? Math.max(...importPrices) : day.cheapestImportP;
  const isBoundary = (period: Period): boolean => period.importP === boundaryP;
  const periods = rotatePeriods(day.periods, getEndMinute(window));
  return sum(
    periods
      .slice(0, periods.findIndex(isBoundary))
      .map(period => Math.max(0, period.solarKwh - period.loadKwh)),
  );
}

/** Returns the SOC that covers the load from the window's end until the next cheap band. */
function getRequiredEndSoc(day: TypicalDay, window: DailyWindow): number {
  const periods = rotatePeriods(day.periods, getEndMinute(window));
  const endIndex = periods.findIndex(
    ({ importP }) => importP === day.cheapestImportP,
  );
  return (
    day.selfUseSetting.targetSoc +
    getRequiredSoc(day, periods.slice(0, endIndex), day.cheapestImportP)
  );
}

/** With solar-aware charging, lowers each target to leave room for the surplus. */
export function calculateTopUp(
  day: TypicalDay,
  chargeWindows: DailyWindow[],
): DailyWindow[] {
  const { limits, settings } = day.input;
  if (!settings.isSolarAware) {
    return chargeWindows;
  }
  return chargeWindows.map(window => {
    const shortfallSoc =
      window.durationMinutes > MAX_FILL_WINDOW_MINUTES
        ? 0
        : settings.targetSoc -
          getSurplusKwh(day, window) / day.battery.kwhPerSoc;
    const targetSoc = roundUpSoc(
      Math.max(shortfallSoc, getRequiredEndSoc(day, window)),
    );
    if (targetSoc >= settings.targetSoc) {
      return window;
    }
    const directive = createDirective(
      limits,
      'charge',
      'solarTopUp',
      targetSoc,
    );
    return { ...window, directive };
  });
}

/** Returns the current SOC for a window that is in progress. */
function projectStartSoc(
  day: TypicalDay,
  windows: DailyWindow[],
  window: DailyWindow,
  createPeriod: PeriodFactory,
): number {
  const { now, timeZone, battery } = day.input;
  const { start } = getNextOccurrence(window, toClockMinute(now, timeZone));
  const range = { start: now, end: toTimestamp(start, timeZone) };
  return simulateBattery(
    day.battery,
    splitTimeRange(range, timeZone).map(createPeriod),
    createSettingLookup(day, windows),
    battery.soc,
  ).endSoc;
}

function getRepeatedStartSoc(
  day: TypicalDay,
  windows: DailyWindow[],
  window: DailyWindow,
): number {
  const getSetting = createSettingLookup(day, windows);
  const { startSoc } = simulateRepeatedDay(day, day.periods, getSetting);
  const periods = rotatePeriods(
    day.periods,
    getEndMinute(day.cheapestRanges[0]),
  );
  const windowIndex = periods.findIndex(
    ({ halfHour }) => halfHour === toHalfHourIndex(window.startMinute),
  );
  return simulateBattery(
    day.battery,
    periods.slice(0, windowIndex),
    getSetting,
    startSoc,
  ).endSoc;
}

/**
 * Turns grid charge off in each top-up that requires no energy. The SOC at its
 * start is the lower of the next one's and a repeated day's, so a battery that
 * happens to be full today does not leave the following nights without charge.
 */
export function omitCoveredTopUps(
  day: TypicalDay,
  windows: DailyWindow[],
  createPeriod: PeriodFactory,
): DailyWindow[] {
  const { limits, settings, battery } = day.input;
  return windows.map(window => {
    const { reason, setting } = window.directive;
    if (reason !== 'solarTopUp') {
      return window;
    }
    const requiredKwh = getRequiredKwh({
      targetSoc: settings.targetSoc,
      currentSoc: Math.min(
        projectStartSoc(day, windows, window, createPeriod),
        getRepeatedStartSoc(day, windows, window),
      ),
      batteryKwh: battery.capacityKwh,
      surplusKwh: getSurplusKwh(day, window),
    });
    // The inverter reports whole percentages, so less than one is no shortfall.
    if (requiredKwh >= day.battery.kwhPerSoc) {
      return window;
    }
    const directive = createDirective(
      limits,
      'selfUse',
      'solarCoversCharge',
      setting.targetSoc,
    );
    return { ...window, directive };
  });
}
