import { clearAlertHistory } from '@/operations/alerts/alertHistory';
import { updateAlertSettings } from '@/operations/alerts/alertSettings';
import { raiseAlert } from '@/operations/alerts/raiseAlert';
import { runPeriodicCheck } from '@/operations/checks/runPeriodicCheck';
import { pollPlant } from '@/operations/plants/pollPlant';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/duration';
import { PLANT_IDS } from '@dev/fakes/cloud/plants';

import {
  createAlertContext,
  listFiredTitles,
  receiveReading,
} from '../support/alerts';
import { PLANT_ID } from '../support/builders';
import type { TestContext } from '../support/createTestServices';

const LOW_BATTERY = 'Low battery at Maple Cottage';

let context: TestContext;

beforeEach(async () => {
  context = await createAlertContext();
});

describe('after a low-battery alert', () => {
  beforeEach(() => receiveReading(context, { soc: 18 }));

  it.each([
    [59, 1],
    [60, 2],
  ])(
    'a new dip %i minutes later brings the count to %i',
    async (minuteCount, expectedCount) => {
      await receiveReading(context, { soc: 40 });
      context.fakes.clock.advance(minuteCount * MINUTE_MS);

      await receiveReading(context, { soc: 18 });

      expect(listFiredTitles(context)).toHaveLength(expectedCount);
    },
  );

  it.each([
    [719, 1],
    [720, 2],
  ])(
    'a battery that stays low for %i minutes brings the count to %i',
    async (minuteCount, expectedCount) => {
      context.fakes.clock.advance(minuteCount * MINUTE_MS);

      await receiveReading(context, { soc: 18 });

      expect(listFiredTitles(context)).toHaveLength(expectedCount);
    },
  );

  it('an old reading does not count as a recovery', async () => {
    context.fakes.cloud.setState({ readingAgeMs: HOUR_MS });
    await receiveReading(context, { soc: 40 });
    context.fakes.cloud.setState({ readingAgeMs: 0 });
    context.fakes.clock.advance(2 * HOUR_MS);

    await receiveReading(context, { soc: 18 });

    expect(listFiredTitles(context)).toEqual([LOW_BATTERY]);
  });

  it('a restart does not end the cooldown', async () => {
    await receiveReading(await context.restart(), { soc: 17 });

    expect(listFiredTitles(context)).toEqual([LOW_BATTERY]);
  });

  it('clearing the history does not end the cooldown', async () => {
    await clearAlertHistory(context.services);

    await receiveReading(context, { soc: 17 });

    expect(listFiredTitles(context)).toEqual([LOW_BATTERY]);
  });

  it('a clock that is set back by days does not silence alerts', async () => {
    context.fakes.clock.advance(-3 * DAY_MS);

    await receiveReading(context, { soc: 17 });

    expect(listFiredTitles(context)).toHaveLength(2);
  });

  it('another type still fires', async () => {
    await receiveReading(context, { soc: 18, loadW: 9000 });

    expect(listFiredTitles(context)).toEqual([
      LOW_BATTERY,
      'High load at Maple Cottage',
    ]);
  });

  it('another plant still fires', async () => {
    await receiveReading(context, { soc: 18 }, PLANT_IDS.parallel);

    expect(listFiredTitles(context)).toEqual([
      LOW_BATTERY,
      'Low battery at Orchard Farm',
    ]);
  });
});

it('fires once when a check and dashboard readings coincide', async () => {
  const { services, fakes } = context;
  await updateAlertSettings(services, { systemEvents: false });
  fakes.cloud.setSoc(PLANT_ID, 18);

  await Promise.all([
    runPeriodicCheck(services),
    pollPlant(services, PLANT_ID),
    pollPlant(services, PLANT_ID),
  ]);

  expect(listFiredTitles(context)).toEqual([LOW_BATTERY]);
});

it.each([
  ['automationPaused', 'Automation paused at Maple Cottage'],
  ['planFailed', 'Plan not applied at Maple Cottage'],
] as const)(
  'sends %s even while system events are off',
  async (type, title) => {
    const { services, fakes } = context;
    await updateAlertSettings(services, { systemEvents: false });

    await raiseAlert(services, {
      type,
      plantId: PLANT_ID,
      reason: 'A reason.',
    });

    expect(fakes.notifier.getState().fired).toMatchObject([
      {
        title,
        body: 'A reason.',
        channel: 'automation',
        target: { plantId: PLANT_ID, screen: 'Automation' },
      },
    ]);
  },
);
