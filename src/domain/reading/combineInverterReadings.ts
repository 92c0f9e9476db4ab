import type { PlantStatus } from '@/types/plant';
import type {
  InverterReading,
  InverterSnapshot,
  LiveReading,
  PowerFlow,
} from '@/types/reading';
import { getMean, sum } from '@/utils/math';

/** With no known capacity, every inverter's SOC has the same weight. */
function getWeightedSoc(readings: InverterReading[]): number {
  const totalKwh = sum(readings.map(reading => reading.batteryKwh));
  if (totalKwh === 0) {
    return getMean(readings.map(reading => reading.soc));
  }
  return (
    sum(readings.map(({ soc, batteryKwh }) => soc * batteryKwh)) / totalKwh
  );
}

export function combineInverterReadings(
  readings: InverterReading[],
): PowerFlow {
  return {
    pvW: sum(readings.map(reading => reading.pvW)),
    batteryW: sum(readings.map(reading => reading.batteryW)),
    gridW: sum(readings.map(reading => reading.gridW)),
    loadW: sum(readings.map(reading => reading.loadW)),
    soc: getWeightedSoc(readings),
  };
}

/**
 * An offline inverter repeats its last values, so it is left out while another
 * inverter is online. The result is as old as its oldest part.
 */
export function createLiveReading(
  plantId: string,
  inverters: InverterSnapshot[],
): LiveReading | undefined {
  const connected = inverters.filter(({ status }) => status !== 'offline');
  const readings = (connected.length > 0 ? connected : inverters).flatMap(
    inverter => inverter.reading ?? [],
  );
  if (readings.length === 0) {
    return undefined;
  }
  return {
    plantId,
    at: Math.min(...readings.map(reading => reading.at)),
    isPartial: readings.length < inverters.length,
    ...combineInverterReadings(readings),
  };
}

export function getPlantStatus(inverters: InverterSnapshot[]): PlantStatus {
  const statuses = inverters.map(inverter => inverter.status);
  if (statuses.includes('fault')) {
    return 'fault';
  }
  return statuses.includes('online') ? 'online' : 'offline';
}
