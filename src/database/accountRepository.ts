import type { InverterAccount } from '@/types/account';

import { createAppRepository } from './createRepository';

export const accountRepository =
  createAppRepository<InverterAccount>('account');
