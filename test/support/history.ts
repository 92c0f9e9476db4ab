import { tariffRepository } from '@/database/tariffRepository';
import type { Band } from '@/types/tariff';

import { PLANT_ID } from './builders';
import type { TestContext, TestServicesOptions } from './createTestServices';

const DAY = {
  genKwh: 24,
  loadKwh: 12,
  importKwh: 4.8,
  exportKwh: 16.8,
  chargeKwh: 9.6,
  dischargeKwh: 9.6,
};
const HALF_HOUR = {
  genKwh: 0.5,
  loadKwh: 0.25,
  importKwh: 0.1,
  exportKwh: 0.35,
  chargeKwh: 0.2,
  dischargeKwh: 0.2,
};

const FLAT_BAND: Band = {
  start: '00:00',
  end: '00:00',
  importP: 20,
  exportP: 10,
  timeBasis: 'local',
};

/** Keeps the fake cloud's gaps and faults, and gives every day the same figures. */
export const createSteadyAdapters: TestServicesOptions['createAdapters'] = (
  _,
  { cloud },
) => ({
  cloud: {
    ...cloud,
    readDailyStats: async (...args) =>
      (await cloud.readDailyStats(...args)).map(({ date }) => ({
        date,
        ...DAY,
      })),
    readEnergyIntervals: async (...args) =>
      (await cloud.readEnergyIntervals(...args)).map(({ start }) => ({
        start,
        ...HALF_HOUR,
      })),
  },
});

export function storeFlatTariff({ services }: TestContext) {
  return tariffRepository.set(services.database, PLANT_ID, {
    id: 'flat',
    kind: 'custom',
    bands: [FLAT_BAND],
  });
}
