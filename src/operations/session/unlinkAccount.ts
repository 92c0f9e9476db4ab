import { deleteAccountRecords } from '@/database/deleteAccountRecords';
import { listStoredPlantIds } from '@/database/plantRepository';
import type { Services } from '@/types/services';

import { SESSION_LOCK } from './callCloud';
import { deleteSupplierKeys, deleteTokens } from './secrets';

/** Deletes the secrets, the reminders and the account's records. */
export function unlinkAccount(services: Services): Promise<void> {
  const { database, notifier } = services;
  return services.runExclusive(SESSION_LOCK, async () => {
    await deleteSupplierKeys(services, await listStoredPlantIds(database));
    await deleteAccountRecords(database);
    await deleteTokens(services);
    await notifier.cancelAll();
  });
}
