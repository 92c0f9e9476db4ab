// The release app with Pro unlocked, for a real phone and a real inverter.
import { systemClock } from '@/adapters/systemClock';
import { createFakeBilling } from '@dev/fakes/fakeBilling';

import { registerApp } from '../../entry/registerApp';

// The fake's state is in memory, so every start, also a background one, sets it.
const billing = createFakeBilling(systemClock);
billing.setPro(true);

registerApp(billing);
