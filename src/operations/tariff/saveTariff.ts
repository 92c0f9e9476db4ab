import { tariffRepository } from '@/database/tariffRepository';
import { mergeSupplierRates } from '@/domain/automation/mergeSupplierRates';
import type { SupplierLogin } from '@/domain/tariff/supplierLogin';
import type { TariffInput } from '@/domain/tariff/tariffDraft';
import { validateBands } from '@/domain/tariff/validateBands';
import { startReplan } from '@/operations/automation/replan';
import { requirePro } from '@/operations/pro/requirePro';
import { runCloudRequest } from '@/operations/session/runCloudRequest';
import {
  deleteSecret,
  getSupplierKeyName,
  saveSecret,
} from '@/operations/session/secrets';
import type { Services } from '@/types/services';
import type { Band, SupplierAccount } from '@/types/tariff';
import { AppError, hasErrorCode } from '@/utils/AppError';
import { createId } from '@/utils/createId';

function assertValidBands(bands: Band[]): void {
  const issues = validateBands(bands);
  if (issues.length > 0) {
    throw new RangeError(`bands has issues: ${JSON.stringify(issues)}`);
  }
}

/** Rejects with `supplierRejected` or `supplierUnreachable`. */
async function readAccountRates(
  services: Services,
  account: SupplierAccount,
): Promise<Band[]> {
  const { accounts } = services.tariffFeed;
  if (!accounts) {
    throw new RangeError('login requires tariffFeed.accounts');
  }
  try {
    const rates = await runCloudRequest(services, () =>
      accounts.readRates(account),
    );
    assertValidBands(rates);
    return rates;
  } catch (cause) {
    throw hasErrorCode(cause, 'supplierRejected')
      ? cause
      : new AppError(
          'supplierUnreachable',
          `No valid rates were read for ${account.supplierCode}`,
          { cause },
        );
  }
}

/** Stores the API key once the supplier accepts it, and takes its rates. */
async function linkSupplierAccount(
  services: Services,
  plantId: string,
  input: TariffInput,
  account: SupplierAccount,
): Promise<TariffInput> {
  const { supplierCode, accountNumber, apiKey } = account;
  const rates = await readAccountRates(services, account);
  await saveSecret(services, getSupplierKeyName(plantId), apiKey);
  const listedBands = services.tariffFeed.getBands(
    supplierCode,
    input.regionCode,
  );
  const bands = mergeSupplierRates(input.bands, listedBands, rates);
  return { ...input, accountNumber, bands };
}

/** Resolves once the tariff is stored, without waiting for the new plan. */
export async function saveTariff(
  services: Services,
  plantId: string,
  input: TariffInput,
  login?: SupplierLogin,
): Promise<void> {
  await requirePro(services);
  assertValidBands(input.bands);
  const { supplierCode } = input;
  const tariff =
    login && supplierCode
      ? await linkSupplierAccount(services, plantId, input, {
          ...login,
          supplierCode,
        })
      : input;
  if (!tariff.accountNumber) {
    await deleteSecret(services, getSupplierKeyName(plantId));
  }
  await tariffRepository.set(services.database, plantId, {
    ...tariff,
    id: createId(),
    kind: supplierCode ? 'supplier' : 'custom',
  });
  startReplan(services, plantId, 'ratesChanged');
}
