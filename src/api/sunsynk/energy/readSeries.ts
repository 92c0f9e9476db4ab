import { array, object, string } from 'yup';

import type { Api } from '../http/createApi';
import { optionalNumber, optionalText } from '../http/schemas';

const chartSchema = object({
  infos: array(
    object({
      label: optionalText(),
      unit: optionalText(),
      records: array(
        object({ time: string().required(), value: optionalNumber() }),
      ).nullable(),
    }),
  ).nullable(),
}).nullable();

export interface SeriesRecord {
  time: string;
  value: number;
}

interface ChartRequest<Name> {
  plantId: string;
  period: 'day' | 'month';
  date: string;
  /** Labels differ between releases of the cloud. The first match names a series. */
  labelPatterns: [Name, RegExp][];
  /** The factor for each accepted unit, in lower case. Other series are ignored. */
  unitFactors: Record<string, number>;
}

/** Returns the records that have a value, by series name, in the cloud's order. */
export async function readSeries<Name>(
  api: Api,
  { plantId, period, date, labelPatterns, unitFactors }: ChartRequest<Name>,
): Promise<Map<Name, SeriesRecord[]>> {
  const chart = await api.get(
    `/plant/energy/${encodeURIComponent(plantId)}/${period}`,
    { lan: 'en', id: plantId, date },
    chartSchema,
  );
  const series = new Map<Name, SeriesRecord[]>();
  for (const { label = '', unit = '', records } of chart?.infos ?? []) {
    const name = labelPatterns.find(([, pattern]) => pattern.test(label))?.[0];
    const factor = unitFactors[unit.toLowerCase()];
    if (name !== undefined && factor !== undefined && !series.has(name)) {
      series.set(
        name,
        (records ?? []).flatMap(({ time, value }) =>
          value === undefined ? [] : { time, value: value * factor },
        ),
      );
    }
  }
  return series;
}
