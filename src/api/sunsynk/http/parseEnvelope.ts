import { boolean, mixed, object } from 'yup';

import type { ErrorCode } from '@/utils/AppError';
import { AppError } from '@/utils/AppError';

import { optionalNumber, optionalText, parseData } from './schemas';

/** A failure that the API reported, often inside HTTP 200. */
export interface Refusal {
  status: number;
  code?: number;
  message: string;
}

export type ClassifyRefusal = (refusal: Refusal) => ErrorCode;

const envelopeSchema = object({
  code: optionalNumber(),
  msg: optionalText(),
  success: boolean().nullable(),
  data: mixed().nullable(),
}).required();

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function isServerFailure(statusCode: number | undefined): boolean {
  return statusCode !== undefined && statusCode >= 500 && statusCode < 600;
}

/** Returns the envelope's `data`. No error quotes `msg`, which can echo a token. */
export function parseEnvelope(
  path: string,
  status: number,
  text: string,
  classifyRefusal: ClassifyRefusal,
): unknown {
  const json = parseJson(text);
  if (json === undefined && status === 200) {
    // A captive portal answers every request with its own page.
    throw new AppError(
      'unreachable',
      `${path} returned a body that is not JSON`,
    );
  }
  if (isServerFailure(status)) {
    throw new AppError('serverError', `${path} returned HTTP ${status}`);
  }

  const envelope = parseData(envelopeSchema, json ?? {}, path);
  const { code, msg: message = '', success } = envelope;
  if (status === 200 && code === 0 && success !== false) {
    return envelope.data;
  }

  const description = `${path} returned HTTP ${status} with code ${code}`;
  const isRefusal =
    status === 400 || status === 401 || code !== undefined || success === false;
  if (!isRefusal || isServerFailure(code)) {
    throw new AppError('serverError', description);
  }
  throw new AppError(classifyRefusal({ status, code, message }), description);
}
