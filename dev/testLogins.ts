import type { Credentials } from '@/types/account';

export const TEST_LOGIN: Credentials = {
  username: 'owner@example.com',
  password: 'sunny-roof',
  region: 'region2',
};

/** Sees the same plants, and may not change their settings. */
export const VIEW_ONLY_LOGIN: Credentials = {
  username: 'visitor@example.com',
  password: 'sunny-roof',
  region: 'region2',
};

export const TEST_SUPPLIER_ACCOUNT = {
  apiKey: 'sk_test_sunslot',
  accountNumber: 'A-1234ABCD',
};
