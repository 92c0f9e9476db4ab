import {
  parseSupplierLogin,
  validateSupplierLogin,
} from '@/domain/tariff/supplierLogin';

it.each(['a-1234abcd', ' A-1234ABCD ', 'A–1234 abcd'])(
  'reads the account number "%s" as A-1234ABCD',
  accountNumber => {
    const login = parseSupplierLogin({ accountNumber, apiKey: 'key' });

    expect(login?.accountNumber).toBe('A-1234ABCD');
  },
);

it('keeps the case of a pasted API key and drops its line break', () => {
  const login = parseSupplierLogin({ accountNumber: 'A', apiKey: ' sk_AbC\n' });

  expect(login?.apiKey).toBe('sk_AbC');
});

it('accepts two blank fields, because the account is optional', () => {
  expect(validateSupplierLogin({ accountNumber: ' ', apiKey: '' })).toEqual([]);
});

it('requires the API key once an account number is typed', () => {
  expect(validateSupplierLogin({ accountNumber: 'A', apiKey: '' })).toEqual([
    { field: 'apiKey', cause: 'required' },
  ]);
});

it('refuses an API key of more than 200 characters', () => {
  const login = { accountNumber: 'A', apiKey: 'k'.repeat(201) };

  expect(validateSupplierLogin(login)).toEqual([
    { field: 'apiKey', cause: 'tooLong' },
  ]);
});
