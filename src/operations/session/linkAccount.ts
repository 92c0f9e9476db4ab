import { accountRepository } from '@/database/accountRepository';
import {
  deleteHiddenPlants,
  listStoredPlantIds,
  savePlants,
} from '@/database/plantRepository';
import type { Credentials } from '@/types/account';
import type { Services } from '@/types/services';

import { SESSION_LOCK } from './callCloud';
import { runCloudRequest } from './runCloudRequest';
import { deleteSupplierKeys, saveTokens } from './secrets';

/**
 * Stores nothing unless both the sign-in and the plant list succeed. Linking
 * another account deletes the records of the plants that it cannot see.
 */
export async function linkAccount(
  services: Services,
  credentials: Credentials,
): Promise<void> {
  const { cloud, database } = services;
  const { password, region } = credentials;
  const username = credentials.username.trim();
  const id = `${region}:${username.toLowerCase()}`;

  const tokens = await runCloudRequest(services, signal =>
    cloud.signIn({ username, password, region }, signal),
  );
  const { accessToken, expiresAt } = tokens;
  const plants = await runCloudRequest(services, signal =>
    cloud.listPlants({ username, region, accessToken, signal }),
  );

  await services.runExclusive(SESSION_LOCK, async () => {
    const previousAccount = await accountRepository.get(database);
    await saveTokens(services, tokens);
    await savePlants(database, plants);
    if (previousAccount?.id !== id) {
      const hiddenIds = (await listStoredPlantIds(database)).filter(
        plantId => !plants.some(plant => plant.id === plantId),
      );
      await deleteSupplierKeys(services, hiddenIds);
      await deleteHiddenPlants(database);
    }
    await accountRepository.set(database, {
      id,
      username,
      region,
      expiresAt,
      isSessionExpired: false,
    });
  });
}
