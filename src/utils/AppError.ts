export type ErrorCode =
  // Transport
  | 'unreachable'
  | 'timeout'
  | 'serverError'
  | 'rateLimited'
  | 'invalidResponse'
  // Sign-in and session
  | 'wrongCredentials'
  | 'verificationRequired'
  | 'accountActionRequired'
  | 'unauthorized'
  | 'sessionExpired'
  | 'secureStorageLocked'
  // Control
  | 'notPermitted'
  | 'writeRefused'
  | 'writeNotConfirmed'
  | 'baselineRequired'
  | 'timerOff'
  | 'invalidSchedule'
  | 'noInverters'
  // Pro
  | 'proRequired'
  | 'ruleLimitReached'
  | 'purchaseCancelled'
  | 'purchaseFailed'
  | 'storeUnavailable'
  // Planner sources
  | 'supplierRejected'
  | 'supplierUnreachable'
  | 'forecastUnavailable';

/** An expected failure. Screens show the translation of `code`. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}

export function getErrorCode(error: unknown): ErrorCode | 'unexpected' {
  return error instanceof AppError ? error.code : 'unexpected';
}
