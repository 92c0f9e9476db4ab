import { unconnectedBilling } from '@/adapters/unconnectedBilling';

import { registerApp } from './entry/registerApp';

registerApp(unconnectedBilling);
