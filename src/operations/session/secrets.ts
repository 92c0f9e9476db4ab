import type { Tokens } from '@/types/account';
import type { Services } from '@/types/services';
import { AppError } from '@/utils/AppError';

type SecretKey = 'accessToken' | 'refreshToken' | `supplierKey.${string}`;

async function accessSecureStorage<Result>(
  key: SecretKey,
  access: () => Promise<Result>,
): Promise<Result> {
  try {
    return await access();
  } catch (cause) {
    throw new AppError(
      'secureStorageLocked',
      `Secure storage refused access to key ${key}`,
      { cause },
    );
  }
}

export function getSupplierKeyName(plantId: string): SecretKey {
  return `supplierKey.${plantId}`;
}

export function readSecret(
  { secureStorage }: Services,
  key: SecretKey,
): Promise<string | null> {
  return accessSecureStorage(key, () => secureStorage.getItem(key));
}

export function saveSecret(
  { secureStorage }: Services,
  key: SecretKey,
  value: string,
): Promise<void> {
  return accessSecureStorage(key, () => secureStorage.setItem(key, value));
}

export function deleteSecret(
  { secureStorage }: Services,
  key: SecretKey,
): Promise<void> {
  return accessSecureStorage(key, () => secureStorage.removeItem(key));
}

/** The refresh token goes first: it alone can recover an interrupted save. */
export async function saveTokens(
  services: Services,
  tokens: Tokens,
): Promise<void> {
  await saveSecret(services, 'refreshToken', tokens.refreshToken);
  await saveSecret(services, 'accessToken', tokens.accessToken);
}

export async function deleteSupplierKeys(
  services: Services,
  plantIds: string[],
): Promise<void> {
  for (const plantId of plantIds) {
    await deleteSecret(services, getSupplierKeyName(plantId));
  }
}

export async function deleteTokens(services: Services): Promise<void> {
  await deleteSecret(services, 'accessToken');
  await deleteSecret(services, 'refreshToken');
}
