import { accountRepository } from '@/database/accountRepository';
import type { Services } from '@/types/services';

export async function hasActiveSession({
  database,
}: Services): Promise<boolean> {
  const account = await accountRepository.get(database);
  return account?.isSessionExpired === false;
}
