import i18next from 'i18next';

import { getErrorCode } from '@/utils/AppError';

/** Returns the sentence that the owner sees for `error`. */
export function describeError(error: unknown): string {
  return i18next.t(`errors.${getErrorCode(error)}`);
}
