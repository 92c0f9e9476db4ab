import type { Database } from '@/types/database';

import { entitlementRepository } from './entitlementRepository';

/** Deletes everything but the entitlement, which belongs to the store account. */
export async function deleteAccountRecords(database: Database): Promise<void> {
  await database.sql.execAsync('DELETE FROM plants; DELETE FROM alert_events');
  await database.sql.runAsync('DELETE FROM app_records WHERE type <> ?', [
    entitlementRepository.recordType,
  ]);
  database.notifyChange();
}
