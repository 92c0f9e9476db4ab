import type { Database } from '@/types/database';

import { entitlementRepository } from './entitlementRepository';
import { reviewRepository } from './reviewRepository';

/** Keeps only the records that belong to the phone's store account. */
export async function deleteAccountRecords(database: Database): Promise<void> {
  await database.sql.execAsync('DELETE FROM plants; DELETE FROM alert_events');
  await database.sql.runAsync(
    'DELETE FROM app_records WHERE type NOT IN (?, ?)',
    [entitlementRepository.recordType, reviewRepository.recordType],
  );
  database.notifyChange();
}
