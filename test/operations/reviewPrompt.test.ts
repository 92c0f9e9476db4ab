import { deleteAccountRecords } from '@/database/deleteAccountRecords';
import { recordError } from '@/operations/pro/recordError';
import { recordSuccessfulSave } from '@/operations/pro/recordSuccessfulSave';
import { DAY_MS, HOUR_MS } from '@/utils/duration';

import type { TestContext } from '../support/createTestServices';
import { createTestServices } from '../support/createTestServices';

let context: TestContext;

async function recordSaves(saveCount: number, intervalMs = DAY_MS) {
  for (let index = 0; index < saveCount; index += 1) {
    context.fakes.clock.advance(intervalMs);
    await recordSuccessfulSave(context.services);
  }
}

function getRequestCount() {
  return context.fakes.reviewPrompt.getState().requestCount;
}

beforeEach(async () => {
  context = await createTestServices();
});

it('does not ask after saves on two days', async () => {
  await recordSaves(2);

  expect(getRequestCount()).toBe(0);
});

it('asks after saves on three days', async () => {
  await recordSaves(3);

  expect(getRequestCount()).toBe(1);
});

it('does not ask after many saves on one day', async () => {
  await recordSaves(5, HOUR_MS);

  expect(getRequestCount()).toBe(0);
});

it('asks only once', async () => {
  await recordSaves(10);

  expect(getRequestCount()).toBe(1);
});

it('does not ask again after the account is unlinked', async () => {
  await recordSaves(3);
  await deleteAccountRecords(context.services.database);

  await recordSaves(3);

  expect(getRequestCount()).toBe(1);
});

it('does not ask on a save that follows an error', async () => {
  await recordSaves(2);
  context.fakes.clock.advance(DAY_MS);
  await recordError(context.services);

  await recordSaves(1, HOUR_MS);

  expect(getRequestCount()).toBe(0);
});

it('asks once a day has passed without an error', async () => {
  await recordSaves(2);
  await recordError(context.services);

  await recordSaves(1);

  expect(getRequestCount()).toBe(1);
});
