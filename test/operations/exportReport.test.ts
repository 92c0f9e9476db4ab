import { exportReport } from '@/operations/reports/exportReport';
import { createFakePlant } from '@dev/fakes/cloud/plants';

import { PLANT_ID } from '../support/builders';
import type {
  TestContext,
  TestServicesOptions,
} from '../support/createTestServices';
import { createTestServices } from '../support/createTestServices';
import { createSteadyAdapters, storeFlatTariff } from '../support/history';

function setUp(options?: TestServicesOptions) {
  return createTestServices({
    isPro: true,
    createAdapters: createSteadyAdapters,
    ...options,
  });
}

async function exportHtml({ services, fakes }: TestContext, month = '2026-05') {
  await exportReport(services, PLANT_ID, month);
  return fakes.pdfExporter.getState().documents.at(-1)?.html ?? '';
}

async function exportText(context: TestContext, month?: string) {
  return (await exportHtml(context, month)).replace(/(<[^>]*>|\s)+/g, ' ');
}

it('keeps markup in a plant name as text', async () => {
  const plants = [createFakePlant({ name: '<b>Tom & Jo’s</b>' })];
  const context = await setUp({
    prepareFakes: ({ cloud }) => cloud.setState({ plants }),
  });

  const html = await exportHtml(context);

  expect(html).toContain('&#60;b&#62;Tom &#38; Jo’s&#60;/b&#62;');
  expect(html).not.toContain('<b>');
});

it('loads no other resource', async () => {
  expect(await exportHtml(await setUp())).not.toMatch(
    /src=|href=|url\(|@import|<script/,
  );
});

it('has a row for each day', async () => {
  expect(
    (await exportText(await setUp())).match(/May 24\.0 12\.0/g),
  ).toHaveLength(31);
});

it('shows a missing day as a gap', async () => {
  expect(await exportText(await setUp(), '2026-02')).toContain(
    'Wed 11 Feb No data',
  );
});

it('says how far the current month runs', async () => {
  expect(await exportText(await setUp(), '2026-06')).toContain(
    'This month is incomplete. Figures run to 17 June, 14:00.',
  );
});

it('prices the month on the tariff', async () => {
  const context = await setUp();
  await storeFlatTariff(context);

  expect(await exportText(context)).toContain(
    'Estimated saving £96.72 Import cost £29.76 Export income £52.08 Net income £22.32',
  );
});

it('says how much of a month with gaps is priced', async () => {
  const context = await setUp();
  await storeFlatTariff(context);

  expect(await exportText(context, '2026-02')).toContain(
    'Half-hourly data covers 93% of this time.',
  );
});

it('fetches no half hours without a tariff', async () => {
  const context = await setUp();

  await exportHtml(context);

  expect(context.fakes.cloud.getState().callCounts).toEqual({
    readDailyStats: 1,
  });
});

it('says that costs are left out when the half hours cannot be fetched', async () => {
  const context = await setUp();
  await storeFlatTariff(context);
  context.fakes.cloud.setState({
    connectionFault: 'serverError',
    faultyMethods: ['readEnergyIntervals'],
  });

  expect(await exportText(context)).toContain('Costs are left out');
});

it('exports a stored month offline', async () => {
  const context = await setUp();
  const onlineHtml = await exportHtml(context);
  context.fakes.network.setOnline(false);

  expect(await exportHtml(context)).toBe(onlineHtml);
});

it('rejects offline for a month that is not stored', async () => {
  const context = await setUp();
  context.fakes.network.setOnline(false);

  await expect(exportHtml(context)).rejects.toMatchObject({
    code: 'unreachable',
  });
});

it('rejects on the free tier', async () => {
  await expect(exportHtml(await setUp({ isPro: false }))).rejects.toMatchObject(
    { code: 'proRequired' },
  );
});
