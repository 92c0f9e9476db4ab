import { tariffRepository } from '@/database/tariffRepository';
import type { SupplierLogin } from '@/domain/tariff/supplierLogin';
import type { TariffInput } from '@/domain/tariff/tariffDraft';
import { validateBands } from '@/domain/tariff/validateBands';
import { replan } from '@/operations/automation/replan';
import { requirePro } from '@/operations/pro/requirePro';
import {
  deleteSecret,
  getSupplierKeyName,
  saveSecret,
} from '@/operations/session/secrets';
import type { Services } from '@/types/services';
import { createId } from '@/utils/createId';

/** Stores the API key once the supplier accepts it, and takes its rates. */
async function linkSupplierAccount(
  services: Services,
  plantId: string,
  input: TariffInput,
  login: SupplierLogin,
): Promise<TariffInput> {
  const { accounts } = services.tariffFeed;
  const { supplierCode } = input;
  if (!accounts || !supplierCode) {
    throw new RangeError(
      `login requires tariffFeed.accounts and a supplierCode, received ${supplierCode}`,
    );
  }
  const bands = await accounts.readRates({ ...login, supplierCode });
  await saveSecret(services, getSupplierKeyName(plantId), login.apiKey);
  return { ...input, accountNumber: login.accountNumber, bands };
}

/** Resolves once the tariff is stored, while the new plan is still on its way. */
export async function saveTariff(
  services: Services,
  plantId: string,
  input: TariffInput,
  login?: SupplierLogin,
): Promise<void> {
  await requirePro(services);
  const issues = validateBands(input.bands);
  if (issues.length > 0) {
    throw new RangeError(`input.bands has issues: ${JSON.stringify(issues)}`);
  }
  const tariff = login
    ? await linkSupplierAccount(services, plantId, input, login)
    : input;
  if (!tariff.accountNumber) {
    await deleteSecret(services, getSupplierKeyName(plantId));
  }
  await tariffRepository.set(services.database, plantId, {
    ...tariff,
    id: createId(),
    kind: tariff.supplierCode ? 'supplier' : 'custom',
  });
  void replan(services, plantId, 'ratesChanged');
}
