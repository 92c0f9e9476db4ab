import { clearAlertHistory } from '@/operations/alerts/alertHistory';
import { updateAlertSettings } from '@/operations/alerts/alertSettings';
import { sendTestAlert } from '@/operations/alerts/sendTestAlert';
import { purchasePro } from '@/operations/pro/purchases';
import { refreshEntitlement } from '@/operations/pro/refreshEntitlement';
import { hasPro } from '@/operations/pro/requirePro';
import type { Entitlement } from '@/types/entitlement';
import type { Services } from '@/types/services';
import { DAY_MS, sleep } from '@/utils/duration';

import { createTestServices } from '../support/createTestServices';

it('keeps a purchase across a restart with no network', async () => {
  const context = await createTestServices();
  await purchasePro(context.services);
  context.fakes.network.setOnline(false);

  const { services } = await context.restart();
  await refreshEntitlement(services);

  expect(await hasPro(services)).toBe(true);
});

it.each([
  ['keeps Pro to the end of', 37 * DAY_MS - 1, true],
  ['ends Pro after', 37 * DAY_MS, false],
])(
  '%s the 7-day grace period while refreshes fail',
  async (_, elapsedMs, expectedHasPro) => {
    const { services, fakes } = await createTestServices({ isPro: true });
    fakes.billing.setState({ isRefreshFailing: true });
    fakes.clock.advance(elapsedMs);

    await refreshEntitlement(services);

    expect(await hasPro(services)).toBe(expectedHasPro);
  },
);

it('extends Pro when the store reports a renewal', async () => {
  const { services, fakes } = await createTestServices({ isPro: true });
  fakes.clock.advance(40 * DAY_MS);

  await refreshEntitlement(services);

  expect(await hasPro(services)).toBe(true);
});

it('ends Pro at once when the store says that it has ended', async () => {
  const { services, fakes } = await createTestServices({ isPro: true });
  fakes.billing.setPro(false);

  await refreshEntitlement(services);

  expect(await hasPro(services)).toBe(false);
});

it('keeps a purchase when a slower, earlier refresh reports the free tier', async () => {
  const getEntitlement = async (): Promise<Entitlement> => {
    await sleep(20);
    return { pro: false };
  };
  const { services } = await createTestServices({
    createAdapters: (_, fakes) => ({
      billing: { ...fakes.billing, getEntitlement },
    }),
  });

  await Promise.all([refreshEntitlement(services), purchasePro(services)]);

  expect(await hasPro(services)).toBe(true);
});

it('fails a purchase that the store completes without granting Pro', async () => {
  const { services } = await createTestServices({
    createAdapters: (_, fakes) => ({
      billing: { ...fakes.billing, purchasePro: async () => ({ pro: false }) },
    }),
  });

  await expect(purchasePro(services)).rejects.toMatchObject({
    code: 'purchaseFailed',
  });
});

it.each([
  ['sendTestAlert', sendTestAlert],
  ['clearAlertHistory', clearAlertHistory],
  [
    'updateAlertSettings',
    (services: Services) => updateAlertSettings(services, { lowSoc: 30 }),
  ],
])('refuses %s for a free owner', async (_, operation) => {
  const { services } = await createTestServices();

  await expect(operation(services)).rejects.toMatchObject({
    code: 'proRequired',
  });
});
