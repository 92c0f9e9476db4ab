import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { createPlan } from '@/domain/planner/createPlan';
import { findActiveSlot } from '@/domain/schedule/slots';
import { validateSchedule } from '@/domain/schedule/validateSchedule';
import type { PlanInput, PlanProposal } from '@/types/plan';
import { DAY_MS } from '@/utils/duration';
import { getMinuteOfDay } from '@/utils/plantTime';

import { planInputArbitrary } from '../../support/planner/arbitraries';

function checkPlans(check: (plan: PlanProposal, input: PlanInput) => void) {
  fc.assert(
    fc.property(planInputArbitrary, input => check(createPlan(input), input)),
    { seed: 20270110, numRuns: 60 },
  );
}

function createPlansInZone(phoneTimeZone: string) {
  const script = require.resolve('../../support/planner/printSamplePlans');
  const output = execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', script],
    {
      env: { ...process.env, TZ: phoneTimeZone },
      encoding: 'utf8',
    },
  );
  return JSON.parse(output);
}

describe('every plan', () => {
  it('is a valid six-slot table', () => {
    checkPlans(({ slots }, { limits }) => {
      expect(validateSchedule(slots, limits)).toEqual([]);
    });
  });

  it('never sells below 20 %', () => {
    checkPlans(({ slots }) => {
      expect(slots.filter(slot => slot.sell && slot.targetSoc < 20)).toEqual(
        [],
      );
    });
  });

  it.each(['chargeOn', 'exportOn'] as const)(
    'sells nothing unless %s',
    toggle => {
      checkPlans(({ slots }, { overrides }) => {
        expect(slots.some(slot => slot.sell) && !overrides[toggle]).toBe(false);
      });
    },
  );

  it('lists the next 24 hours without a gap', () => {
    checkPlans(({ windows }, { now }) => {
      expect([...windows.map(window => window.start), now + DAY_MS]).toEqual([
        now,
        ...windows.map(window => window.end),
      ]);
    });
  });

  it('describes the slot that is in force now', () => {
    checkPlans(({ slots, windows }, { now, timeZone }) => {
      const slot = findActiveSlot(slots, getMinuteOfDay(now, timeZone));

      expect(slot.gridCharge).toBe(windows[0]?.action === 'charge');
    });
  });

  it('projects 48 half hours with a SOC from 0 to 100', () => {
    checkPlans(({ projection }) => {
      const socs = projection.map(point => Math.round(point.soc));

      expect(socs.filter(soc => soc >= 0 && soc <= 100)).toHaveLength(48);
    });
  });

  it('expires only in the future', () => {
    checkPlans(({ validUntil = Infinity }, { now }) => {
      expect(validUntil).toBeGreaterThan(now);
    });
  });

  it('is the same in any phone time zone', () => {
    const results = ['UTC', 'America/Los_Angeles', 'Asia/Kathmandu'].map(
      createPlansInZone,
    );

    expect(results.map(result => result.offsetMinutes)).toEqual([0, 480, -345]);
    expect(results[1].plans).toEqual(results[0].plans);
    expect(results[2].plans).toEqual(results[0].plans);
  });
});
