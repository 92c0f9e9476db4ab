import { onDeviceForecast } from '@/adapters/onDeviceForecast';
import {
  getClearSkyRadiation,
  getPredictedKwh,
} from '@/domain/forecast/clearSky';
import { getClearSkyIndex } from '@/domain/forecast/getClearSkyIndex';
import { DAY_MS, HALF_HOUR_MS, HOUR_MS } from '@/utils/duration';

const GREENWICH = { lat: 51.48, lon: 0, arrayKwp: 4 };
const MIDNIGHT = Date.parse('2027-03-20T00:00Z');

/** `getIndex` receives 1 for yesterday. */
function createHistory(dayCount: number, getIndex: (age: number) => number) {
  return Array.from({ length: dayCount * 48 }, (_, index) => {
    const start = MIDNIGHT - dayCount * DAY_MS + index * HALF_HOUR_MS;
    const radiationWm2 = getClearSkyRadiation(
      start + HALF_HOUR_MS / 2,
      GREENWICH,
    );
    const clearSkyKwh = getPredictedKwh(radiationWm2, GREENWICH.arrayKwp) / 2;
    return {
      start,
      genKwh: clearSkyKwh * getIndex(dayCount - Math.floor(index / 48)),
    };
  });
}

describe('clear-sky radiation', () => {
  it('is about 906 W/m² at Greenwich at noon on 21 June', () => {
    // The zenith angle is 51.48° − 23.44°.
    expect(
      getClearSkyRadiation(Date.parse('2027-06-21T12:02Z'), GREENWICH),
    ).toBeCloseTo(906, -1);
  });

  it('is 0 at night', () => {
    expect(getClearSkyRadiation(MIDNIGHT, GREENWICH)).toBe(0);
  });

  it('gives 1.6 kWh an hour from 4 kWp at 500 W/m²', () => {
    expect(getPredictedKwh(500, 4)).toBe(1.6);
  });
});

describe('the clear-sky index', () => {
  it('is 0.63 with no history', () => {
    expect(getClearSkyIndex([], GREENWICH)).toBeCloseTo(0.63);
  });

  it('weights the last day by one third', () => {
    // Yesterday is also about 5 % of the 28 days' clear-sky energy.
    const history = createHistory(28, age => (age === 1 ? 0.9 : 0));

    expect(getClearSkyIndex(history, GREENWICH)).toBeCloseTo(0.33);
  });

  it('ignores days over four weeks old', () => {
    const history = createHistory(40, age => (age > 28 ? 1 : 0.4));

    expect(getClearSkyIndex(history, GREENWICH)).toBeCloseTo(0.4);
  });

  it('does not count a gap as darkness', () => {
    const history = createHistory(5, () => 0.4).map(({ start, genKwh }) => ({
      start,
      genKwh: start < MIDNIGHT - DAY_MS ? genKwh : undefined,
    }));

    expect(getClearSkyIndex(history, GREENWICH)).toBeCloseTo(0.4);
  });
});

describe('the on-device forecast', () => {
  const request = {
    location: GREENWICH,
    range: { start: MIDNIGHT, end: MIDNIGHT + DAY_MS },
    history: createHistory(28, () => 0.6),
  };

  it('has one entry for each hour of the range', async () => {
    expect(await onDeviceForecast.readForecast(request)).toHaveLength(24);
  });

  it('is the same at 16:00 as at midnight until another day is measured', async () => {
    const history = createHistory(28, age => (age === 1 ? 0.9 : 0.3));
    const readLastKwh = async (start: number) => {
      const range = { start, end: MIDNIGHT + 36 * HOUR_MS };
      const forecast = await onDeviceForecast.readForecast({
        ...request,
        history,
        range,
      });
      return forecast.at(-1)?.predictedKwh;
    };

    expect(await readLastKwh(MIDNIGHT + 16 * HOUR_MS)).toBe(
      await readLastKwh(MIDNIGHT),
    );
  });

  it('is two thirds of the estimate', async () => {
    const noon = (await onDeviceForecast.readForecast(request))[12]!;
    const clearSkyWm2 = getClearSkyRadiation(
      noon.hour + HALF_HOUR_MS,
      GREENWICH,
    );

    expect(noon.radiationWm2 / clearSkyWm2).toBeCloseTo(0.4);
  });
});
