import type { Database } from '@/types/database';
import type { Plant } from '@/types/plant';

export const PLANT_RECORD_TYPE = 'plant';

/** Returns the plants that the cloud listed last, in the cloud's order. */
export async function listPlants(database: Database): Promise<Plant[]> {
  const rows = await database.sql.getAllAsync<{ value: string }>(
    'SELECT value FROM plants WHERE list_index IS NOT NULL ORDER BY list_index',
    [],
  );
  return rows.map(row => JSON.parse(row.value) as Plant);
}

/** Includes the hidden plants. */
export async function listStoredPlantIds(
  database: Database,
): Promise<string[]> {
  const rows = await database.sql.getAllAsync<{ id: string }>(
    'SELECT id FROM plants',
    [],
  );
  return rows.map(row => row.id);
}

export async function getPlant(
  database: Database,
  plantId: string,
): Promise<Plant> {
  const [row] = await database.sql.getAllAsync<{ value: string }>(
    'SELECT value FROM plants WHERE id = ?',
    [plantId],
  );
  if (!row) {
    throw new RangeError(`plantId must name a plant, received ${plantId}`);
  }
  return JSON.parse(row.value) as Plant;
}

/**
 * A stored plant that is absent from `plants` is hidden but keeps its records,
 * because the cloud may omit it only for a while.
 */
export async function savePlants(
  database: Database,
  plants: Plant[],
): Promise<void> {
  const plantsJson = JSON.stringify(plants);
  await database.sql.runAsync(
    `INSERT INTO plants (id, list_index, value)
     SELECT value ->> 'id', key, value FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE
     SET list_index = excluded.list_index, value = excluded.value`,
    [plantsJson],
  );
  await database.sql.runAsync(
    `UPDATE plants SET list_index = NULL
     WHERE id NOT IN (SELECT value ->> 'id' FROM json_each(?))`,
    [plantsJson],
  );
  database.notifyChange(PLANT_RECORD_TYPE);
}

/** Also deletes every record of those plants. */
export async function deleteHiddenPlants(database: Database): Promise<void> {
  await database.sql.execAsync('DELETE FROM plants WHERE list_index IS NULL');
  database.notifyChange();
}
