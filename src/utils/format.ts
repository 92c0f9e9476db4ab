import type { PowerUnit } from '@/types/preferences';
import type { Timestamp } from '@/types/time';

import { getCalendarDate, toPlantMoment } from './plantTime';

/** A number and its unit, which screens set in different sizes. */
export interface Quantity {
  value: string;
  unit: string;
}

const MINUS_SIGN = '−';
const NO_BREAK_SPACE = '\u00A0';

/** Groups thousands. A value that rounds to zero has no sign. */
export function formatNumber(value: number, decimalCount = 0): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  const sign = value < 0 && Number(digits) > 0 ? MINUS_SIGN : '';
  return (
    sign +
    digits.replace(/^\d+/, whole => whole.replace(/\B(?=(\d{3})+$)/g, ','))
  );
}

function joinQuantity({ value, unit }: Quantity): string {
  return `${value}${NO_BREAK_SPACE}${unit}`;
}

export function getPowerQuantity(powerW: number, unit: PowerUnit): Quantity {
  return unit === 'kW'
    ? { value: formatNumber(powerW / 1000, 2), unit }
    : { value: formatNumber(powerW), unit };
}

/** An unknown amount is a dash. */
export function getEnergyQuantity(energyKwh: number | undefined): Quantity {
  if (energyKwh === undefined) {
    return { value: '–', unit: 'kWh' };
  }
  const decimalCount = Math.abs(energyKwh) < 100 ? 1 : 0;
  return { value: formatNumber(energyKwh, decimalCount), unit: 'kWh' };
}

export function formatPower(powerW: number, unit: PowerUnit): string {
  return joinQuantity(getPowerQuantity(powerW, unit));
}

export function formatEnergy(energyKwh: number | undefined): string {
  return joinQuantity(getEnergyQuantity(energyKwh));
}

/** Gives `7.5p`, with at most two decimals. */
export function formatPrice(priceP: number): string {
  return `${formatNumber(priceP, 2).replace(/\.?0+$/, '')}p`;
}

/** Gives `£1.84` or `−£0.82`. */
export function formatMoney(amountP: number): string {
  return formatNumber(amountP / 100, 2).replace(/\d/, '£$&');
}

export function formatTime(at: Timestamp, timeZone: string): string {
  return toPlantMoment(at, timeZone).format('HH:mm');
}

/** Gives `9 Jan, 13:40`. */
export function formatDateTime(at: Timestamp, timeZone: string): string {
  return toPlantMoment(at, timeZone).format('D MMM, HH:mm');
}

/** Gives `13:40` for today, and `9 Jan, 13:40` for another day. */
export function formatRecentTime(
  at: Timestamp,
  now: Timestamp,
  timeZone: string,
): string {
  return getCalendarDate(at, timeZone) === getCalendarDate(now, timeZone)
    ? formatTime(at, timeZone)
    : formatDateTime(at, timeZone);
}
