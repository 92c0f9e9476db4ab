import type { Rule } from '@/types/rule';
import type { FakePlant } from '@dev/fakes/cloud/plants';
import { PLANT_IDS } from '@dev/fakes/cloud/plants';
import { TEST_SUPPLIER_ACCOUNT } from '@dev/testLogins';

import type { AppDriver } from './fixtures';

interface AutomationOptions {
  /** Defaults to Octopus Flux. `null` leaves the plant without a tariff. */
  supplierCode?: string | null;
  hasSupplierAccount?: boolean;
  isEnabled?: boolean;
  rules?: Rule[];
  plant?: Partial<FakePlant>;
  now?: string;
}

/** Opens the app with Pro on Maple Cottage, at the dashboard. */
export function prepareAutomation(
  app: AppDriver,
  { now, supplierCode = 'octopus-flux', ...options }: AutomationOptions = {},
): Promise<void> {
  return app.open({
    isPro: true,
    now,
    input: {
      ...options,
      ...TEST_SUPPLIER_ACCOUNT,
      supplierCode,
      plantId: PLANT_IDS.single,
    },
    prepare: async ({ services, fakes, operations }, input) => {
      const { plantId, supplierCode, hasSupplierAccount } = input;
      const store = (type: string, value: unknown) =>
        operations
          .createPlantRepository(type)
          .set(services.database, plantId, value);
      fakes.cloud.updatePlant(plantId, input.plant ?? {});
      await store('rules', input.rules ?? []);
      if (supplierCode) {
        await store('tariff', {
          id: 'tariff',
          kind: 'supplier',
          supplierCode,
          accountNumber: hasSupplierAccount ? input.accountNumber : undefined,
          bands: fakes.tariffFeed.getBands(supplierCode),
        });
      }
      if (hasSupplierAccount) {
        await fakes.secureStorage.setItem(
          `supplierKey.${plantId}`,
          input.apiKey,
        );
      }
      if (input.isEnabled) {
        fakes.notifier.setState({ permission: 'granted' });
        await operations.startAutomation(services, plantId);
      }
    },
  });
}

export async function openAutomation(
  app: AppDriver,
  options?: AutomationOptions,
): Promise<void> {
  await prepareAutomation(app, options);
  await app.openTab('Automation');
}

export function runCheck(app: AppDriver): Promise<void> {
  return app.run(({ services, operations }) =>
    operations.runPeriodicCheck(services),
  );
}
