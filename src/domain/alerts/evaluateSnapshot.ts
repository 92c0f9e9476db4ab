import type { AlertSettings, SnapshotAlert } from '@/types/alert';
import type { LiveReading, PlantSnapshot } from '@/types/reading';
import type { Timestamp } from '@/types/time';
import { MINUTE_MS } from '@/utils/duration';

const MAX_AGE_MS = 15 * MINUTE_MS;

interface AlertCondition {
  alert: SnapshotAlert;
  isMet: boolean;
}

/** An inverter without a battery reports no capacity and a SOC of 0. */
function hasBattery({ inverters }: PlantSnapshot): boolean {
  return inverters.some(
    ({ reading }) => reading && (reading.batteryKwh > 0 || reading.soc > 0),
  );
}

/** Values are compared as they are shown, so "20% is below 20%" cannot occur. */
function evaluateReading(
  snapshot: PlantSnapshot,
  reading: LiveReading,
  { lowSoc, highLoadW }: AlertSettings,
): AlertCondition[] {
  const soc = Math.round(reading.soc);
  const loadW = Math.round(reading.loadW);
  const highLoad: AlertCondition = {
    alert: { type: 'highLoad', loadW, highLoadW },
    isMet: loadW > highLoadW,
  };
  const lowBattery: AlertCondition = {
    alert: { type: 'lowBattery', soc, lowSoc },
    isMet: soc < lowSoc,
  };
  return hasBattery(snapshot) ? [lowBattery, highLoad] : [highLoad];
}

function evaluateStatus(
  { inverters }: PlantSnapshot,
  type: 'fault' | 'offline',
  { systemEvents }: AlertSettings,
): AlertCondition {
  const inverterNames = inverters
    .filter(({ status }) => status === type)
    .map(({ name }) => name);
  return {
    alert: { type, inverterNames },
    isMet: systemEvents && inverterNames.length > 0,
  };
}

/**
 * Omits each condition whose data is over 15 minutes old, so that it is neither
 * raised nor cleared.
 */
export function evaluateSnapshot(
  snapshot: PlantSnapshot,
  settings: AlertSettings,
  now: Timestamp,
): AlertCondition[] {
  if (now - snapshot.fetchedAt > MAX_AGE_MS) {
    return [];
  }
  const { reading } = snapshot;
  const isReadingRecent = reading && now - reading.at <= MAX_AGE_MS;
  return [
    ...(isReadingRecent ? evaluateReading(snapshot, reading, settings) : []),
    evaluateStatus(snapshot, 'fault', settings),
    evaluateStatus(snapshot, 'offline', settings),
  ];
}
