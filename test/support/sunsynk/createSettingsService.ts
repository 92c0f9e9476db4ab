import type { Clock } from '@/types/adapters';

import type { ServerInverter } from './plantFixtures';
import type { Reply } from './replies';
import { createRefusal, createSuccess, NO_PERMISSION } from './replies';
import type { Settings } from './settingsFixtures';
import { listWriteGroups } from './settingsFixtures';

/** How the server treats the writes that it receives from now on. */
interface WriteBehavior {
  /** `lost` is acknowledged and never applied. */
  outcome: 'applied' | 'lost' | 'refused' | 'notPermitted';
  delayMs: number;
  /** The inverter keeps its old value for a key that this accepts. */
  isIgnored(key: string, value: unknown): boolean;
}

interface QueuedWrite {
  inverter: ServerInverter;
  values: Settings;
  appliesAt: number;
}

const HEALTHY_WRITES: WriteBehavior = {
  outcome: 'applied',
  delayMs: 0,
  isIgnored: () => false,
};

/** Tells `"true"` from `"1"`, and both from a boolean or a number. */
function getWireType(value: unknown): string {
  return value === 'true' || value === 'false' ? 'flagText' : typeof value;
}

function isCompleteGroup(values: Settings, settings: Settings): boolean {
  const keys = Object.keys(values).sort().join();
  return listWriteGroups(settings).some(group => group.sort().join() === keys);
}

function isSlave({ settings }: ServerInverter): boolean {
  return settings.parallel === '1' && settings.equipMode === '0';
}

export function createSettingsService(clock: Clock) {
  let behavior = HEALTHY_WRITES;
  let queue: QueuedWrite[] = [];

  /** Writes are applied by due time, which can differ from the order of sending. */
  function applyDueWrites() {
    const dueWrites = queue.filter(write => write.appliesAt <= clock.now());
    queue = queue.filter(write => !dueWrites.includes(write));
    dueWrites.sort((first, second) => first.appliesAt - second.appliesAt);
    for (const { inverter, values } of dueWrites) {
      Object.assign(inverter.settings, values);
    }
  }

  /** Acknowledges and drops a partial write, a mistyped value, or a write to a slave. */
  function serveWrite(inverter: ServerInverter, body: Settings): Reply {
    const { sn, ...values } = body;
    if (behavior.outcome === 'notPermitted') {
      return NO_PERMISSION;
    }
    if (behavior.outcome === 'refused' || sn !== inverter.sn) {
      return createRefusal(1, 'Device is offline');
    }
    const { settings } = inverter;
    if (
      behavior.outcome === 'applied' &&
      isCompleteGroup(values, settings) &&
      !isSlave(inverter)
    ) {
      const acceptedEntries = Object.entries(values).filter(
        ([key, value]) =>
          getWireType(value) === getWireType(settings[key]) &&
          !behavior.isIgnored(key, value),
      );
      queue.push({
        inverter,
        values: Object.fromEntries(acceptedEntries),
        appliesAt: clock.now() + behavior.delayMs,
      });
    }
    return createSuccess(null);
  }

  return {
    applyDueWrites,
    serveWrite,
    hasQueuedWrites: () => queue.some(write => write.appliesAt > clock.now()),
    setWriteBehavior: (changes: Partial<WriteBehavior> = {}) => {
      behavior = { ...HEALTHY_WRITES, ...changes };
    },
  };
}
