import type { BooleanSchema, NumberSchema, Schema, StringSchema } from 'yup';
import { boolean, number, string, ValidationError } from 'yup';

import { AppError } from '@/utils/AppError';

/** Accepts a number or a numeric string. `null`, `""` and `"--"` are absent. */
export function optionalNumber(): NumberSchema {
  return number().transform((value: unknown) =>
    Number.isFinite(value) ? value : undefined,
  );
}

/** Accepts `true`, `"true"`, `1`, `"1"` and their opposites. */
export function optionalFlag(): BooleanSchema {
  return boolean().transform((value: unknown) => value ?? undefined);
}

export function optionalText(): StringSchema {
  return string().transform((value: unknown) => value ?? undefined);
}

/** The error names the field but not its value, which can be a token. */
export function parseData<Data>(
  schema: Schema<Data>,
  data: unknown,
  source: string,
): Data {
  try {
    return schema.validateSync(data, { stripUnknown: true });
  } catch (error) {
    if (ValidationError.isError(error)) {
      throw new AppError(
        'invalidResponse',
        `${source} returned an invalid ${error.path || 'body'}`,
      );
    }
    throw error;
  }
}
