import { createPlantRepository } from '@/database/createRepository';
import { openDatabase } from '@/database/openDatabase';
import { listPlants, savePlants } from '@/database/plantRepository';

import { PLANT_ID } from '../support/builders';
import { createSqlConnection } from '../support/createSqlConnection';
import { createTestServices } from '../support/createTestServices';

const FIRST_MIGRATION = 'CREATE TABLE a (n); INSERT INTO a VALUES (1)';

describe('openDatabase', () => {
  it('applies only the new migrations', async () => {
    const sql = await createSqlConnection();
    await openDatabase(sql, [FIRST_MIGRATION]);

    await openDatabase(sql, [FIRST_MIGRATION, 'UPDATE a SET n = n + 1']);

    expect(await sql.getAllAsync('SELECT n FROM a', [])).toEqual([{ n: 2 }]);
  });

  it('rolls back a migration that fails', async () => {
    const sql = await createSqlConnection();

    await openDatabase(sql, [FIRST_MIGRATION, 'DELETE FROM a; INVALID']).catch(
      () => undefined,
    );

    expect(await sql.getAllAsync('SELECT n FROM a', [])).toEqual([{ n: 1 }]);
  });

  it('refuses a database of a later version', async () => {
    const sql = await createSqlConnection();
    await openDatabase(sql, [FIRST_MIGRATION]);

    await expect(openDatabase(sql, [])).rejects.toThrow(
      'user_version must be at most 0, received 1',
    );
  });
});

describe('a plant repository', () => {
  const repository = createPlantRepository<number>('counter');

  it('loses no concurrent update', async () => {
    const { database } = (await createTestServices()).services;

    await Promise.all(
      [1, 2, 3].map(() =>
        repository.update(database, PLANT_ID, (count = 0) => count + 1),
      ),
    );

    expect(await repository.get(database, PLANT_ID)).toBe(3);
  });

  it('announces no change for an equal value', async () => {
    const { database } = (await createTestServices()).services;
    await repository.set(database, PLANT_ID, 1);
    const listener = jest.fn();
    database.subscribe(listener);

    await repository.set(database, PLANT_ID, 1);

    expect(listener).not.toHaveBeenCalled();
  });

  it('keeps the record of a plant that the cloud omits once', async () => {
    const { database } = (await createTestServices()).services;
    const plants = await listPlants(database);
    await repository.set(database, PLANT_ID, 7);

    await savePlants(database, []);
    await savePlants(database, plants);

    expect(await repository.get(database, PLANT_ID)).toBe(7);
  });
});
