import licences from '@/components/licences/licences.json';

import { readLicences } from '../../scripts/licences/readLicences';

it('lists the installed licences (run `npm run licences` to update)', () => {
  expect(licences).toEqual(readLicences());
});
