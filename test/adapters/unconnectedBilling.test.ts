import { unconnectedBilling } from '@/adapters/unconnectedBilling';

it('reports the free tier', async () => {
  expect(await unconnectedBilling.getEntitlement()).toEqual({ pro: false });
});

it.each(['purchasePro', 'restore'] as const)(
  'rejects %s with storeUnavailable',
  async method => {
    await expect(unconnectedBilling[method]()).rejects.toMatchObject({
      code: 'storeUnavailable',
    });
  },
);
