import { object, string } from 'yup';

import type { SupplierAccount } from '@/types/tariff';
import { listFieldIssues } from '@/utils/listFieldIssues';

export type SupplierLogin = Omit<SupplierAccount, 'supplierCode'>;

interface SupplierLoginIssue {
  field: keyof SupplierLogin;
  cause: 'required' | 'tooLong';
}

const MAX_FIELD_LENGTH = 200;

const fieldSchema = string()
  .required('required')
  .max(MAX_FIELD_LENGTH, 'tooLong');

const loginSchema = object({ apiKey: fieldSchema, accountNumber: fieldSchema });

/** Returns undefined when nothing was typed. An API key is case-sensitive. */
export function parseSupplierLogin(
  typedLogin: SupplierLogin,
): SupplierLogin | undefined {
  const apiKey = typedLogin.apiKey.replace(/\s/g, '');
  const accountNumber = typedLogin.accountNumber
    .replace(/\s/g, '')
    .replace(/[−–]/g, '-')
    .toUpperCase();
  return apiKey || accountNumber ? { apiKey, accountNumber } : undefined;
}

/** The login is optional, so two empty fields have no issue. */
export function validateSupplierLogin(
  typedLogin: SupplierLogin,
): SupplierLoginIssue[] {
  const login = parseSupplierLogin(typedLogin);
  return login ? listFieldIssues<SupplierLoginIssue>(loginSchema, login) : [];
}
