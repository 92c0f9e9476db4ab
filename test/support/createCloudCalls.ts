import { getPlantTarget } from '@/operations/plants/getPlantTarget';
import { callCloud } from '@/operations/session/callCloud';
import type { OverrideChange } from '@/types/control';
import type { ScheduleSlot } from '@/types/schedule';
import type { Services } from '@/types/services';

/** Calls the cloud of `getServices()` directly, with a session and a target. */
export function createCloudCalls(getServices: () => Services, plantId: string) {
  const withTarget = async <Result>(
    call: (
      cloud: Services['cloud'],
      ...args: Parameters<Services['cloud']['readControls']>
    ) => Promise<Result>,
  ) => {
    const services = getServices();
    const target = await getPlantTarget(services, plantId);
    return callCloud(services, session =>
      call(services.cloud, session, target),
    );
  };
  return {
    readProfile: () =>
      withTarget(async (_cloud, _session, target) => target.profile),
    readInverters: () =>
      withTarget((cloud, ...args) => cloud.readInverters(...args)),
    readControls: () =>
      withTarget((cloud, ...args) => cloud.readControls(...args)),
    writeSchedule: (slots: ScheduleSlot[], enableTimer?: boolean) =>
      withTarget((cloud, ...args) =>
        cloud.writeSchedule(...args, { slots, enableTimer }),
      ),
    writeOverride: (change: OverrideChange) =>
      withTarget((cloud, ...args) => cloud.writeOverride(...args, change)),
    readDailyStats: (month: string) =>
      withTarget((cloud, session, { plant }) =>
        cloud.readDailyStats(session, plant, month),
      ),
    readEnergyIntervals: (date: string) =>
      withTarget((cloud, session, { plant }) =>
        cloud.readEnergyIntervals(session, plant, date),
      ),
  };
}
