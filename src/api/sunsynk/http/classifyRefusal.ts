import type { ErrorCode } from '@/utils/AppError';

import type { Refusal } from './parseEnvelope';

const NO_PERMISSION_CODE = 2;
const WRONG_CREDENTIALS_CODE = 102;
/** The account must change its password or verify its email address. */
const ACCOUNT_ACTION_CODES = [113, 114];

const VERIFICATION_PATTERN = /too many login failures|verification code/i;
const TOKEN_PATTERN =
  /unauthori[sz]ed|(invalid|expired).*token|token.*(invalid|expired)/i;

function classifyAccessRefusal(refusal: Refusal): ErrorCode | undefined {
  const { status, code, message } = refusal;
  if (code === NO_PERMISSION_CODE) {
    return 'notPermitted';
  }
  if (status === 401 || code === 401 || TOKEN_PATTERN.test(message)) {
    return 'unauthorized';
  }
  return undefined;
}

export function classifyReadRefusal(refusal: Refusal): ErrorCode {
  return classifyAccessRefusal(refusal) ?? 'serverError';
}

export function classifyWriteRefusal(refusal: Refusal): ErrorCode {
  return classifyAccessRefusal(refusal) ?? 'writeRefused';
}

export function classifySignInRefusal({ code, message }: Refusal): ErrorCode {
  if (code !== undefined && ACCOUNT_ACTION_CODES.includes(code)) {
    return 'accountActionRequired';
  }
  if (VERIFICATION_PATTERN.test(message)) {
    return 'verificationRequired';
  }
  return code === WRONG_CREDENTIALS_CODE ? 'wrongCredentials' : 'serverError';
}
