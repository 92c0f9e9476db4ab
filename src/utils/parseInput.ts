import type { ClockTime } from '@/types/time';

import { MINUTES_PER_HOUR, toClockTime } from './clockTime';

/** Each value is a key under `input` in the translations. */
export type InputFault =
  'required' | 'notNumber' | 'notWholeNumber' | 'ambiguousNumber' | 'notTime';

export type ParsedInput<Value> =
  | { value: Value; fault?: undefined }
  | { value?: undefined; fault: InputFault };

export type RangeCheckedInput =
  ParsedInput<number> | { value?: undefined; fault: 'outOfRange' };

const MAX_INPUT_LENGTH = 32;
const DECIMAL_PATTERN = /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_PATTERN = /^[-+]?[1-9]\d{0,2}([, ]\d{3})+$/;
const POINT_GROUPED_PATTERN = /^[-+]?[1-9]\d{0,2}\.\d{3}$/;
const TIME_PATTERN = /^(\d{1,2})(?:[:.,h ]?(\d{2}))?(am|pm)?$/;

/** A space between digits stays, so that `7 5` is not read as 75. */
function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[−–]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/(\d) (?=\d)| /g, (match, digit?: string) => (digit ? match : ''));
}

function removeSuffix(text: string, suffix: string): string {
  return suffix && text.endsWith(suffix) ? text.slice(0, -suffix.length) : text;
}

function scaleInput(
  input: ParsedInput<number>,
  factor: number,
): ParsedInput<number> {
  return input.fault
    ? input
    : { value: Number((input.value * factor).toPrecision(12)) };
}

/** For quantities below 1,000, where a comma can only be a decimal mark. */
export function parseDecimal(text: string, unit = ''): ParsedInput<number> {
  const digits = removeSuffix(normalizeText(text), unit.toLowerCase());
  if (digits === '') {
    return { fault: 'required' };
  }
  if (digits.length > MAX_INPUT_LENGTH || !DECIMAL_PATTERN.test(digits)) {
    return { fault: 'notNumber' };
  }
  // Adding zero turns -0 into 0.
  return { value: Number(digits.replace(',', '.')) + 0 };
}

/** `3,600` is 3600. `3.600` could be 3.6 or 3600, so it is refused. */
export function parseInteger(text: string, unit = ''): ParsedInput<number> {
  const digits = removeSuffix(normalizeText(text), unit.toLowerCase());
  if (POINT_GROUPED_PATTERN.test(digits)) {
    return { fault: 'ambiguousNumber' };
  }
  const input = parseDecimal(
    GROUPED_PATTERN.test(digits) ? digits.replace(/[, ]/g, '') : digits,
  );
  return input.fault || Number.isInteger(input.value)
    ? input
    : { fault: 'notWholeNumber' };
}

export function parsePercent(text: string): ParsedInput<number> {
  return parseInteger(text, '%');
}

/** Returns watts. Accepts `3,600`, `3600 W` and `3.6 kW`. */
export function parsePower(text: string): ParsedInput<number> {
  if (!normalizeText(text).endsWith('kw')) {
    return parseInteger(text, 'W');
  }
  const input = scaleInput(parseDecimal(text, 'kW'), 1000);
  return input.fault ? input : { value: Math.round(input.value) };
}

/** Returns pence. Accepts `7,5`, `7.5p`, `7.5 p/kWh` and `£0.075`. */
export function parsePrice(text: string): ParsedInput<number> {
  const price = removeSuffix(normalizeText(text), '/kwh');
  return price.includes('£')
    ? scaleInput(parseDecimal(price.replace('£', '')), 100)
    : parseDecimal(price, 'p');
}

/** Accepts `5:30`, `0530`, `05.30`, `5` and `5:30 pm`. `24:00` is `00:00`. */
export function parseClockTime(text: string): ParsedInput<ClockTime> {
  const time = normalizeText(text);
  if (time === '') {
    return { fault: 'required' };
  }
  const [, hourText, minuteText = '0', meridiem] =
    TIME_PATTERN.exec(time) ?? [];
  const hours = Number(hourText);
  const minutes = Number(minuteText);
  const isHourValid = meridiem
    ? hours >= 1 && hours <= 12
    : hours < 24 || (hours === 24 && minutes === 0);
  if (!isHourValid || minutes >= MINUTES_PER_HOUR) {
    return { fault: 'notTime' };
  }
  const hourOfDay = meridiem
    ? (hours % 12) + (meridiem === 'pm' ? 12 : 0)
    : hours;
  return { value: toClockTime(hourOfDay * MINUTES_PER_HOUR + minutes) };
}
