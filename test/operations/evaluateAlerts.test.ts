import { listAlertEvents } from '@/database/alertEventRepository';
import { updateAlertSettings } from '@/operations/alerts/alertSettings';
import { evaluateAlerts } from '@/operations/alerts/evaluateAlerts';
import { runPeriodicCheck } from '@/operations/checks/runPeriodicCheck';
import { pollPlant } from '@/operations/plants/pollPlant';
import { updatePreferences } from '@/slices/preferences';
import { HOUR_MS, MINUTE_MS } from '@/utils/duration';
import { PLANT_IDS } from '@dev/fakes/cloud/plants';

import {
  createAlertContext,
  listFiredTitles,
  receiveReading,
} from '../support/alerts';
import { PLANT_ID } from '../support/builders';
import type { TestContext } from '../support/createTestServices';

let context: TestContext;

beforeEach(async () => {
  context = await createAlertContext();
});

describe('thresholds', () => {
  it('names the plant, the SOC and the threshold of a low battery', async () => {
    await receiveReading(context, { soc: 18 });

    expect(context.fakes.notifier.getState().fired).toMatchObject([
      {
        channel: 'battery',
        title: 'Low battery at Maple Cottage',
        body: 'The battery is at 18%, below your 20% alert level.',
        target: { plantId: PLANT_ID, screen: 'Dashboard' },
      },
    ]);
  });

  it('gives a high load and its threshold in the owner’s unit', async () => {
    context.services.store.dispatch(updatePreferences({ powerUnit: 'kW' }));

    await receiveReading(context, { loadW: 7420 });

    expect(context.fakes.notifier.getState().fired).toMatchObject([
      {
        channel: 'load',
        title: 'High load at Maple Cottage',
        body: 'Your home is using 7.42\u00A0kW, above your 6.00\u00A0kW alert level.',
      },
    ]);
  });

  it('raises nothing for values that equal the thresholds', async () => {
    await receiveReading(context, { soc: 20, loadW: 6000 });

    expect(listFiredTitles(context)).toEqual([]);
  });

  it('uses the threshold that the owner saved', async () => {
    await updateAlertSettings(context.services, { lowSoc: 60 });

    await receiveReading(context, { soc: 59 });

    expect(listFiredTitles(context)).toEqual(['Low battery at Maple Cottage']);
  });

  it('raises no low battery for an inverter without a battery', async () => {
    context.fakes.cloud.updatePlant(PLANT_ID, {
      inverters: [{ serial: '2304100001', name: 'Garage', batteryKwh: 0 }],
    });

    await receiveReading(context, { soc: 0 });

    expect(listFiredTitles(context)).toEqual([]);
  });

  it('raises alerts for a reading that is exactly 15 minutes old', async () => {
    context.fakes.cloud.setState({ readingAgeMs: 15 * MINUTE_MS });

    await receiveReading(context, { soc: 5, loadW: 9000 });

    expect(listFiredTitles(context)).toHaveLength(2);
  });

  it('raises no battery or load alert for a reading over 15 minutes old', async () => {
    context.fakes.cloud.setState({ readingAgeMs: 15 * MINUTE_MS + 1 });

    await receiveReading(context, { soc: 5, loadW: 9000 });

    expect(listFiredTitles(context)).toEqual([]);
  });
});

describe('system events', () => {
  it('names the inverter that has a fault', async () => {
    context.fakes.cloud.updatePlant(PLANT_ID, { status: 'fault' });

    await receiveReading(context);

    expect(context.fakes.notifier.getState().fired).toMatchObject([
      {
        channel: 'system',
        title: 'Inverter fault at Maple Cottage',
        body: 'Garage reports a fault. Check its display for the code.',
      },
    ]);
  });

  it('reports one offline inverter of a parallel pair', async () => {
    const { cloud, notifier } = context.fakes;
    cloud.updatePlant(PLANT_IDS.parallel, {
      inverters: cloud
        .getPlant(PLANT_IDS.parallel)
        .inverters.map((inverter, index) => ({
          ...inverter,
          status: index === 1 ? 'offline' : 'online',
        })),
    });

    await receiveReading(context, {}, PLANT_IDS.parallel);

    expect(notifier.getState().fired.map(({ body }) => body)).toEqual([
      'Barn west has stopped reporting. Check its power and Wi-Fi.',
    ]);
  });

  it('raises none while system events are off', async () => {
    await updateAlertSettings(context.services, { systemEvents: false });

    await receiveReading(context, {}, PLANT_IDS.offline);

    expect(listFiredTitles(context)).toEqual([]);
  });

  it('does not repeat an alert from an old stored snapshot', async () => {
    await receiveReading(context, {}, PLANT_IDS.offline);
    context.fakes.clock.advance(13 * HOUR_MS);

    await evaluateAlerts(context.services, PLANT_IDS.offline);

    expect(listFiredTitles(context)).toEqual([
      'Inverter offline at Harbour View',
    ]);
  });
});

describe('background checks', () => {
  it('evaluates every plant', async () => {
    context.fakes.cloud.setSoc(PLANT_IDS.single, 12);
    context.fakes.cloud.setSoc(PLANT_IDS.parallel, 12);

    await runPeriodicCheck(context.services);

    expect(listFiredTitles(context)).toEqual([
      'Low battery at Maple Cottage',
      'Low battery at Orchard Farm',
      'Inverter offline at Harbour View',
    ]);
  });

  it('reports no inverter as offline when the phone has no network', async () => {
    await receiveReading(context);
    context.fakes.network.setOnline(false);

    await runPeriodicCheck(context.services);

    expect(listFiredTitles(context)).toEqual([]);
  });

  it('tells the owner when the session expires', async () => {
    context.fakes.cloud.setState({ connectionFault: 'unauthorized' });

    await runPeriodicCheck(context.services);

    expect(listFiredTitles(context)).toEqual([
      'Your Sunsynk session has ended',
    ]);
  });
});

it('evaluates a dashboard reading', async () => {
  context.fakes.cloud.setSoc(PLANT_ID, 12);

  await pollPlant(context.services, PLANT_ID);

  expect(listFiredTitles(context)).toEqual(['Low battery at Maple Cottage']);
});

it('records the history while notifications are denied', async () => {
  context.fakes.notifier.setState({ permission: 'denied' });

  await receiveReading(context, { soc: 18 });

  expect(await listAlertEvents(context.services.database)).toMatchObject([
    { type: 'lowBattery', plantId: PLANT_ID, read: false },
  ]);
});

it('records nothing for a free owner', async () => {
  const freeContext = await createAlertContext({ isPro: false });

  await receiveReading(freeContext, { soc: 18 });

  expect(await listAlertEvents(freeContext.services.database)).toEqual([]);
  expect(listFiredTitles(freeContext)).toEqual([]);
});
