import type { OverrideKind } from '@/types/control';
import type { Services } from '@/types/services';
import type { FakeClock } from '@dev/fakes/fakeClock';

import { PLANT_ID } from '../support/builders';
import { createCloudCalls } from '../support/createCloudCalls';
import { createTestServices } from '../support/createTestServices';
import { createSunsynkContext } from '../support/sunsynk/createSunsynkContext';
import { createPlant, createSeries } from '../support/sunsynk/plantFixtures';
import { BLOCKED_SETTINGS } from '../support/sunsynk/settingsFixtures';

/** A linked account with one plant, and the means to disturb its cloud. */
interface CloudHarness {
  services: Services;
  clock: FakeClock;
  client: ReturnType<typeof createCloudCalls>;
  expireAccessToken(): void;
  delayWrites(delayMs: number): void;
  refuseWrites(): void;
  denyWrites(): void;
  turnTimerOff(): void;
  blockExternally(kind: OverrideKind): void;
}

async function createFakeHarness(): Promise<CloudHarness> {
  const { services, fakes } = await createTestServices();
  const { cloud, clock } = fakes;
  const { mode, overrides } = cloud.getPlant(PLANT_ID);
  return {
    services,
    clock,
    client: createCloudCalls(() => services, PLANT_ID),
    expireAccessToken: cloud.expireAccessToken,
    delayWrites: writeDelayMs => cloud.setState({ writeDelayMs }),
    refuseWrites: () => cloud.setState({ writeFault: 'refused' }),
    denyWrites: () => cloud.setState({ access: 'deniedOnWrite' }),
    turnTimerOff: () =>
      cloud.updatePlant(PLANT_ID, { mode: { ...mode, isTimerOn: false } }),
    blockExternally: kind =>
      cloud.updatePlant(PLANT_ID, {
        overrides: { ...overrides, [`${kind}On`]: false },
        missingBaselines: [kind],
      }),
  };
}

async function createSunsynkHarness(): Promise<CloudHarness> {
  const dates = ['2026-06-17', '2026-06-16', '2026-06-18'];
  const times = ['13:30', '13:45', '14:00', '14:05'];
  const charts = {
    '2026-06': [
      createSeries(
        'PV',
        'kWh',
        dates.map(date => [date, 0]),
      ),
    ],
    '2026-06-17': [
      createSeries(
        'PV',
        'W',
        times.map(time => [time, 900]),
      ),
    ],
  };
  const { services, fakes, client, server } = await createSunsynkContext({
    plants: [createPlant({ charts })],
  });
  return {
    services,
    clock: fakes.clock,
    client,
    expireAccessToken: server.expireAccessToken,
    delayWrites: delayMs => server.setWriteBehavior({ delayMs }),
    refuseWrites: () => server.setWriteBehavior({ outcome: 'refused' }),
    denyWrites: () => server.setWriteBehavior({ outcome: 'notPermitted' }),
    turnTimerOff: () => server.editSettings({ peakAndVallery: '0' }),
    blockExternally: kind => server.editSettings(BLOCKED_SETTINGS[kind]),
  };
}

export const CLOUD_HARNESSES: [string, () => Promise<CloudHarness>][] = [
  ['fake', createFakeHarness],
  ['Sunsynk client', createSunsynkHarness],
];
