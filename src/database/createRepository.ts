import type { Database } from '@/types/database';

type Transform<Value> = (value: Value | undefined) => Value;

/** Stores one JSON record for the whole app. */
export interface AppRepository<Value> {
  recordType: string;
  get(database: Database): Promise<Value | undefined>;
  set(database: Database, value: Value): Promise<Value>;
  /** Reads, transforms and stores the record with no write in between. */
  update(database: Database, transform: Transform<Value>): Promise<Value>;
  remove(database: Database): Promise<void>;
}

/** Stores one JSON record per plant. It is deleted with its plant. */
export interface PlantRepository<Value> {
  recordType: string;
  get(database: Database, plantId: string): Promise<Value | undefined>;
  set(database: Database, plantId: string, value: Value): Promise<Value>;
  /** Reads, transforms and stores the record with no write in between. */
  update(
    database: Database,
    plantId: string,
    transform: Transform<Value>,
  ): Promise<Value>;
  remove(database: Database, plantId: string): Promise<void>;
}

/** One row of a record table. `key` starts with the record type. */
interface RecordAddress {
  table: 'app_records' | 'plant_records';
  keyColumns: string;
  key: [recordType: string, ...rest: string[]];
}

function getKeyPlaceholders({ key }: RecordAddress): string {
  return key.map(() => '?').join(', ');
}

function getRowClause(address: RecordAddress): string {
  const { table, keyColumns } = address;
  return `FROM ${table} WHERE (${keyColumns}) = (${getKeyPlaceholders(address)})`;
}

async function readRecord<Value>(
  database: Database,
  address: RecordAddress,
): Promise<Value | undefined> {
  const [row] = await database.sql.getAllAsync<{ value: string }>(
    `SELECT value ${getRowClause(address)}`,
    address.key,
  );
  return row && (JSON.parse(row.value) as Value);
}

function updateRecord<Value>(
  database: Database,
  address: RecordAddress,
  transform: Transform<Value>,
): Promise<Value> {
  const { table, keyColumns, key } = address;
  return database.runExclusive(key.join(':'), async () => {
    const previousValue = await readRecord<Value>(database, address);
    const previousJson = JSON.stringify(previousValue);
    const value = transform(previousValue);
    const json = JSON.stringify(value);
    if (json !== previousJson) {
      await database.sql.runAsync(
        `INSERT OR REPLACE INTO ${table} (${keyColumns}, value)
         VALUES (${getKeyPlaceholders(address)}, ?)`,
        [...key, json],
      );
      database.notifyChange(key[0]);
    }
    return value;
  });
}

function removeRecord(
  database: Database,
  address: RecordAddress,
): Promise<void> {
  const { key } = address;
  return database.runExclusive(key.join(':'), async () => {
    await database.sql.runAsync(`DELETE ${getRowClause(address)}`, key);
    database.notifyChange(key[0]);
  });
}

export function createAppRepository<Value>(
  recordType: string,
): AppRepository<Value> {
  const address: RecordAddress = {
    table: 'app_records',
    keyColumns: 'type',
    key: [recordType],
  };
  return {
    recordType,
    get: database => readRecord(database, address),
    set: (database, value) => updateRecord(database, address, () => value),
    update: (database, transform) => updateRecord(database, address, transform),
    remove: database => removeRecord(database, address),
  };
}

export function createPlantRepository<Value>(
  recordType: string,
): PlantRepository<Value> {
  const getAddress = (plantId: string): RecordAddress => ({
    table: 'plant_records',
    keyColumns: 'type, plant_id',
    key: [recordType, plantId],
  });
  return {
    recordType,
    get: (database, plantId) => readRecord(database, getAddress(plantId)),
    set: (database, plantId, value) =>
      updateRecord(database, getAddress(plantId), () => value),
    update: (database, plantId, transform) =>
      updateRecord(database, getAddress(plantId), transform),
    remove: (database, plantId) => removeRecord(database, getAddress(plantId)),
  };
}
