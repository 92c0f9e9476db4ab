// Run as a child process: a test cannot change its own time zone.
import fc from 'fast-check';

import { createPlan } from '@/domain/planner/createPlan';

import { planInputArbitrary } from './arbitraries';

const inputs = fc.sample(planInputArbitrary, { seed: 4, numRuns: 40 });
process.stdout.write(
  JSON.stringify({
    offsetMinutes: new Date(Date.UTC(2027, 0, 1)).getTimezoneOffset(),
    plans: inputs.map(createPlan),
  }),
);
