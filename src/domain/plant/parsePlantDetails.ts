import { number } from 'yup';

import type { PlantDetails } from '@/types/plant';
import type { InputFault, ParsedInput } from '@/utils/parseInput';
import { parseDecimal, parsePower } from '@/utils/parseInput';

export type DetailField = keyof PlantDetails;

export type DetailFault = InputFault | 'outOfRange';

interface DetailRule {
  unit: string;
  min: number;
  max: number;
  parse: (text: string, unit: string) => ParsedInput<number>;
}

export const DETAIL_RULES: Record<DetailField, DetailRule> = {
  batteryKwh: { unit: 'kWh', min: 1, max: 500, parse: parseDecimal },
  chargePowerW: { unit: 'W', min: 100, max: 100_000, parse: parsePower },
  arrayKwp: { unit: 'kWp', min: 0, max: 500, parse: parseDecimal },
  lat: { unit: '°', min: -90, max: 90, parse: parseDecimal },
  lon: { unit: '°', min: -180, max: 180, parse: parseDecimal },
};

const DETAIL_FIELDS = Object.keys(DETAIL_RULES) as DetailField[];

interface ParsedDetails {
  details: PlantDetails;
  faults: Partial<Record<DetailField, DetailFault>>;
}

/** An empty field is left out of `details`, and is no fault. */
export function parsePlantDetails(
  texts: Partial<Record<DetailField, string>>,
): ParsedDetails {
  const result: ParsedDetails = { details: {}, faults: {} };
  for (const field of DETAIL_FIELDS) {
    const { parse, unit, min, max } = DETAIL_RULES[field];
    const { value, fault } = parse(texts[field] ?? '', unit);
    if (fault === 'required') {
      continue;
    }
    if (number().required().min(min).max(max).isValidSync(value)) {
      result.details[field] = value;
    } else {
      result.faults[field] = fault ?? 'outOfRange';
    }
  }
  return result;
}

/** Keeps only what differs, so that the other fields follow the cloud. */
export function getCorrections(
  details: PlantDetails,
  reported: PlantDetails,
): PlantDetails {
  return Object.fromEntries(
    DETAIL_FIELDS.filter(
      field =>
        details[field] !== undefined && details[field] !== reported[field],
    ).map(field => [field, details[field]]),
  );
}
