import type { Clock } from '@/types/adapters';
import type { Timestamp } from '@/types/time';

import type { FakeStore } from './createFakeStore';
import { createFakeStore } from './createFakeStore';

interface FakeClockState {
  /** `null` while the clock runs, `offsetMs` ahead of the system clock. */
  stoppedAt: Timestamp | null;
  offsetMs: number;
}

export interface FakeClock extends Clock, FakeStore<FakeClockState> {
  /** Accepts a timestamp, or ISO 8601 with an offset. */
  set(time: Timestamp | string): void;
  advance(durationMs: number): void;
  /** A running clock follows `Date.now`, and so also Jest's fake timers. */
  setRunning(isRunning: boolean): void;
}

export function createFakeClock(): FakeClock {
  const store = createFakeStore<FakeClockState>({
    stoppedAt: null,
    offsetMs: 0,
  });
  const now = (): Timestamp => {
    const { stoppedAt, offsetMs } = store.getState();
    return stoppedAt ?? Date.now() + offsetMs;
  };
  const moveTo = (
    at: Timestamp,
    isRunning = store.getState().stoppedAt === null,
  ): void =>
    store.setState({
      stoppedAt: isRunning ? null : at,
      offsetMs: at - Date.now(),
    });

  return {
    ...store,
    now,
    set: time => moveTo(new Date(time).getTime()),
    advance: durationMs => moveTo(now() + durationMs),
    setRunning: isRunning => moveTo(now(), isRunning),
  };
}
