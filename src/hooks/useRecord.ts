import type {
  AppRepository,
  PlantRepository,
} from '@/database/createRepository';

import { useDatabaseQuery } from './useDatabaseQuery';
import { usePlant } from './usePlant';

/** Undefined while loading, and null when no record is stored. */
export function useAppRecord<Value>(
  repository: AppRepository<Value>,
): Value | null | undefined {
  return useDatabaseQuery({
    key: [repository.recordType],
    recordTypes: [repository.recordType],
    read: ({ database }) => repository.get(database),
  }).data;
}

/** The active plant's record: undefined while loading, null when not stored. */
export function usePlantRecord<Value>(
  repository: PlantRepository<Value>,
): Value | null | undefined {
  const plantId = usePlant().id;
  return useDatabaseQuery({
    key: [repository.recordType, plantId],
    recordTypes: [repository.recordType],
    read: ({ database }) => repository.get(database, plantId),
  }).data;
}
