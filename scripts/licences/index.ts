// Rewrites the list that the Licences screen shows: `npm run licences`.
import { writeFileSync } from 'node:fs';

import { readLicences } from './readLicences';

writeFileSync(
  'src/components/licences/licences.json',
  `${JSON.stringify(readLicences(), null, 2)}\n`,
);
