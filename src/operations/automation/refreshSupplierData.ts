import isEqual from 'fast-deep-equal';

import { dispatchSlotRepository } from '@/database/dispatchSlotRepository';
import { supplierRatesRepository } from '@/database/supplierRatesRepository';
import { tariffRepository } from '@/database/tariffRepository';
import { listCurrentSlots } from '@/domain/automation/extraSlots';
import { mergeSupplierRates } from '@/domain/automation/mergeSupplierRates';
import { validateBands } from '@/domain/tariff/validateBands';
import { runCloudRequest } from '@/operations/session/runCloudRequest';
import { getSupplierKeyName, readSecret } from '@/operations/session/secrets';
import type { SourceFailure } from '@/types/automation';
import type { Services } from '@/types/services';
import type { Band, DispatchSlot, SupplierAccount } from '@/types/tariff';
import { AppError, hasErrorCode } from '@/utils/AppError';

/** The owner's edits are kept until the supplier's rates themselves change. */
async function storeRates(
  { database }: Services,
  plantId: string,
  { supplierCode, accountNumber }: SupplierAccount,
  bands: Band[],
): Promise<void> {
  const [issue] = validateBands(bands);
  if (issue) {
    throw new AppError('invalidResponse', `The rates have ${issue.cause}`);
  }
  const previous = await supplierRatesRepository.get(database, plantId);
  const tariff = await tariffRepository.get(database, plantId);
  const isSameAccount = [previous, tariff].every(
    record =>
      record?.supplierCode === supplierCode &&
      record.accountNumber === accountNumber,
  );
  if (previous && tariff && isSameAccount && !isEqual(previous.bands, bands)) {
    await tariffRepository.set(database, plantId, {
      ...tariff,
      bands: mergeSupplierRates(tariff.bands, previous.bands, bands),
    });
  }
  await supplierRatesRepository.set(database, plantId, {
    supplierCode,
    accountNumber,
    bands,
  });
}

/** Drops ended slots. Without `bumpSlots`, the supplier's stored slots stay. */
async function storeBumpSlots(
  { database, clock }: Services,
  plantId: string,
  bumpSlots?: DispatchSlot[],
): Promise<void> {
  await dispatchSlotRepository.update(database, plantId, (slots = []) =>
    listCurrentSlots(
      bumpSlots
        ? [...slots.filter(slot => slot.source !== 'bump'), ...bumpSlots]
        : slots,
      clock.now(),
    ),
  );
}

async function readSupplierAccount(
  services: Services,
  plantId: string,
): Promise<void> {
  const feed = services.tariffFeed.accounts;
  const { supplierCode, accountNumber } =
    (await tariffRepository.get(services.database, plantId)) ?? {};
  if (!feed || !supplierCode || !accountNumber) {
    await supplierRatesRepository.remove(services.database, plantId);
    return storeBumpSlots(services, plantId, []);
  }
  const apiKey = await readSecret(services, getSupplierKeyName(plantId));
  if (apiKey === null) {
    throw new AppError('supplierRejected', `Plant ${plantId} has no API key`);
  }
  const account = { supplierCode, accountNumber, apiKey };
  const bumpSlots = await runCloudRequest(services, () =>
    feed.readBumpSlots(account),
  );
  await storeBumpSlots(services, plantId, bumpSlots);
  const bands = await runCloudRequest(services, () => feed.readRates(account));
  await storeRates(services, plantId, account, bands);
}

/** Stores the linked supplier account's rates and bump slots. */
export async function refreshSupplierData(
  services: Services,
  plantId: string,
): Promise<SourceFailure | undefined> {
  try {
    await readSupplierAccount(services, plantId);
    return undefined;
  } catch (error) {
    await storeBumpSlots(services, plantId);
    return hasErrorCode(error, 'supplierRejected')
      ? 'supplierRejected'
      : 'supplierUnreachable';
  }
}
