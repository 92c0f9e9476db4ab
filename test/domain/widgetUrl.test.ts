import fc from 'fast-check';

import { createWidgetUrl, parseWidgetUrl } from '@/domain/widget/widgetUrl';

it('parses the plant ID of any link that it creates', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), plantId => {
      expect(parseWidgetUrl(createWidgetUrl(plantId))).toBe(plantId);
    }),
    { seed: 1 },
  );
});

it.each([
  'sunslot://',
  'sunslot://plant/',
  'sunslot://plant/%E0%',
  'other://plant/1',
])('finds no plant ID in %s', url => {
  expect(parseWidgetUrl(url)).toBeUndefined();
});
