import { reconcileControls } from '@/domain/control/reconcileControls';
import type {
  OverrideBlock,
  PendingWrite,
  PlantControls,
  WriteSource,
} from '@/types/control';
import { HOUR_MS, MINUTE_MS } from '@/utils/duration';

import { createControlState, createSlots, NOW } from '../support/builders';

const SENT_AT = NOW - MINUTE_MS;
const EXPORT_OFF = createControlState({
  overrides: { chargeOn: true, dischargeOn: true, exportOn: false },
});
const EDITED_SLOTS = createSlots({ 3: { start: '06:00' } });
const SCHEDULE_WRITE: PendingWrite = {
  id: 'schedule',
  type: 'schedule',
  change: { slots: EDITED_SLOTS },
  source: 'automation',
  reason: 'dailyPlan',
  sentAt: SENT_AT,
};

function createExportOffWrite(source: WriteSource): PendingWrite {
  return {
    id: 'export',
    type: 'override',
    change: { kind: 'export', isOn: false },
    source,
    reason: 'ownerEdit',
    sentAt: SENT_AT,
  };
}

function createControls(
  pendingWrites: PendingWrite[],
  exportBlock?: OverrideBlock,
): PlantControls {
  const controls = reconcileControls(undefined, createControlState(), SENT_AT);
  return { ...controls, pendingWrites, blocks: { export: exportBlock } };
}

describe('blocks', () => {
  it('dates an external block from its first sighting', () => {
    const first = reconcileControls(undefined, EXPORT_OFF, NOW);

    const second = reconcileControls(first, EXPORT_OFF, NOW + HOUR_MS);

    expect(second.blocks).toEqual({
      export: { source: 'external', since: NOW },
    });
  });

  it('dates a written block from its write', () => {
    const previous = createControls([createExportOffWrite('rule')]);

    expect(reconcileControls(previous, EXPORT_OFF, NOW).blocks).toEqual({
      export: { source: 'rule', since: SENT_AT },
    });
  });

  it.each([
    ['owner', 'rule', 'owner'],
    ['external', 'rule', 'external'],
    ['rule', 'owner', 'owner'],
  ] as const)(
    'gives a block by %s, written again by %s, to %s',
    (source, writer, expected) => {
      const previous = createControls([createExportOffWrite(writer)], {
        source,
        since: 0,
      });

      const { blocks } = reconcileControls(previous, EXPORT_OFF, NOW);

      expect(blocks.export?.source).toBe(expected);
    },
  );

  it('drops the block of a toggle that is on', () => {
    const previous = createControls([], { source: 'owner', since: 0 });

    expect(
      reconcileControls(previous, createControlState(), NOW).blocks,
    ).toEqual({});
  });
});

describe('pending writes', () => {
  it('confirms a table whenever it appears', () => {
    const state = createControlState({ slots: EDITED_SLOTS });
    const now = NOW + 5 * HOUR_MS;

    expect(
      reconcileControls(createControls([SCHEDULE_WRITE]), state, now),
    ).toMatchObject({
      pendingWrites: [],
      confirmedSchedule: {
        slots: EDITED_SLOTS,
        source: 'automation',
        confirmedAt: now,
      },
    });
  });

  it.each([
    [59, 1],
    [60, 0],
  ])(
    'after %d minutes without a match, keeps %d',
    (minuteCount, writeCount) => {
      const { pendingWrites } = reconcileControls(
        createControls([SCHEDULE_WRITE]),
        createControlState(),
        SENT_AT + minuteCount * MINUTE_MS,
      );

      expect(pendingWrites).toHaveLength(writeCount);
    },
  );

  it('does not confirm a write until the timer that it enables is on', () => {
    const change = { slots: EDITED_SLOTS, enableTimer: true };
    const mode = { ...createControlState().mode, isTimerOn: false };

    const { confirmedSchedule } = reconcileControls(
      createControls([{ ...SCHEDULE_WRITE, change }]),
      createControlState({ slots: EDITED_SLOTS, mode }),
      NOW,
    );

    expect(confirmedSchedule).toBeUndefined();
  });
});
