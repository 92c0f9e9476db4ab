import { bundledTariffFeed } from '@/adapters/bundledTariffFeed';
import { tariffRepository } from '@/database/tariffRepository';
import { startAutomation } from '@/operations/automation/changeAutomation';
import { removeTariff } from '@/operations/tariff/removeTariff';
import { saveTariff } from '@/operations/tariff/saveTariff';
import { TEST_SUPPLIER_ACCOUNT } from '@dev/testLogins';

import { PLANT_ID } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { waitForPlan } from '../support/waitForPlan';

function createInput(supplierCode: string) {
  return { supplierCode, bands: bundledTariffFeed.getBands(supplierCode) };
}

const GO = createInput('octopus-go');
const INTELLIGENT_GO = createInput('octopus-intelligent-go');

async function createContext() {
  const { services, fakes } = await createTestServices({ isPro: true });
  return {
    services,
    fakes,
    link: (input = INTELLIGENT_GO) =>
      saveTariff(services, PLANT_ID, input, TEST_SUPPLIER_ACCOUNT),
    readTariff: () => tariffRepository.get(services.database, PLANT_ID),
    readApiKey: () => fakes.secureStorage.getItem(`supplierKey.${PLANT_ID}`),
  };
}

it('stores a tariff with no supplier as custom', async () => {
  const { services, readTariff } = await createContext();

  await saveTariff(services, PLANT_ID, { bands: GO.bands });

  expect((await readTariff())?.kind).toBe('custom');
});

it('refuses bands with a gap', async () => {
  const { services } = await createContext();

  await expect(
    saveTariff(services, PLANT_ID, { bands: GO.bands.slice(1) }),
  ).rejects.toThrow('gap');
});

it('refuses a tariff on the free tier', async () => {
  const { services } = await createTestServices();

  await expect(saveTariff(services, PLANT_ID, GO)).rejects.toMatchObject({
    code: 'proRequired',
  });
});

it('writes the new cheap hours to the inverter while automation is on', async () => {
  const { services, fakes } = await createContext();
  await startAutomation(services, PLANT_ID);

  await saveTariff(services, PLANT_ID, createInput('british-gas-ev-power'));
  await waitForPlan(services, PLANT_ID);

  expect(fakes.cloud.getPlant(PLANT_ID).slots[0]).toMatchObject({
    start: '00:00',
    gridCharge: true,
  });
});

it('resolves while the inverter has not yet answered', async () => {
  const { services, fakes, readTariff } = await createContext();
  await startAutomation(services, PLANT_ID);
  fakes.cloud.setState({ connectionFault: 'hang' });

  await saveTariff(services, PLANT_ID, GO);

  expect((await readTariff())?.supplierCode).toBe('octopus-go');
  fakes.cloud.setState({ connectionFault: 'none' });
  await waitForPlan(services, PLANT_ID);
});

describe('linking a supplier account', () => {
  it('stores the API key in secure storage', async () => {
    const { link, readApiKey } = await createContext();

    await link();

    expect(await readApiKey()).toBe('sk_test_sunslot');
  });

  it('stores the account number, and not the API key, in SQLite', async () => {
    const { services, link } = await createContext();

    await link();
    await waitForPlan(services, PLANT_ID);

    const rows = await services.database.sql.getAllAsync(
      'SELECT value FROM plant_records UNION ALL SELECT value FROM app_records',
      [],
    );
    expect(JSON.stringify(rows)).toContain('A-1234ABCD');
    expect(JSON.stringify(rows)).not.toContain('sk_test_sunslot');
  });

  it('takes import prices from the account and keeps a typed export rate', async () => {
    const { fakes, link, readTariff } = await createContext();
    const { bands } = INTELLIGENT_GO;
    fakes.tariffFeed.setState({
      rates: bands.map(band => ({ ...band, importP: 7 })),
    });

    await link({
      ...INTELLIGENT_GO,
      bands: bands.map(band => ({ ...band, exportP: 15 })),
    });

    expect((await readTariff())?.bands[0]).toMatchObject({
      importP: 7,
      exportP: 15,
    });
  });

  it.each([
    ['rejected', 'supplierRejected'],
    ['unreachable', 'supplierUnreachable'],
  ] as const)(
    'stores nothing when the supplier fault is %s',
    async (fault, code) => {
      const { fakes, link, readTariff, readApiKey } = await createContext();
      fakes.tariffFeed.setState({ fault });

      await expect(link()).rejects.toMatchObject({ code });

      expect([await readTariff(), await readApiKey()]).toEqual([
        undefined,
        null,
      ]);
    },
  );

  it('refuses account rates that have a gap', async () => {
    const { fakes, link } = await createContext();
    fakes.tariffFeed.setState({ rates: GO.bands.slice(1) });

    await expect(link()).rejects.toMatchObject({ code: 'supplierUnreachable' });
  });

  it('stores no tariff when secure storage is locked', async () => {
    const { fakes, link, readTariff } = await createContext();
    fakes.secureStorage.setState({ isLocked: true });

    await expect(link()).rejects.toMatchObject({ code: 'secureStorageLocked' });

    expect(await readTariff()).toBeUndefined();
  });
});

describe('the API key of a linked account', () => {
  it('stays when only the prices change', async () => {
    const { services, link, readApiKey } = await createContext();
    await link();

    await saveTariff(services, PLANT_ID, {
      ...INTELLIGENT_GO,
      accountNumber: 'A-1234ABCD',
    });

    expect(await readApiKey()).toBe('sk_test_sunslot');
  });

  it('is deleted when another tariff is saved', async () => {
    const { services, link, readApiKey } = await createContext();
    await link();

    await saveTariff(services, PLANT_ID, GO);

    expect(await readApiKey()).toBeNull();
  });

  it('is deleted with the tariff', async () => {
    const { services, link, readApiKey } = await createContext();
    await link();

    await removeTariff(services, PLANT_ID);

    expect(await readApiKey()).toBeNull();
  });
});
