import fc from 'fast-check';

import { getHandleLayout } from '@/components/schedule/timeline/geometry';

const NARROW_CHART_WIDTH = 256;

it('gives a handle with no close neighbour a 44 pt target on its boundary', () => {
  expect(getHandleLayout([0, 240, 480, 720, 960, 1200], 3, 360)).toEqual({
    boundaryX: 180,
    handleX: 180,
    targetLeft: 158,
    targetWidth: 44,
  });
});

it('gives every handle at least 30 pt of its own, however close the starts', () => {
  const anyStarts = fc
    .array(fc.integer({ min: 0, max: 1439 }), { minLength: 6, maxLength: 6 })
    .map(minutes => minutes.sort((first, second) => first - second));

  fc.assert(
    fc.property(
      anyStarts,
      fc.integer({ min: 1, max: 5 }),
      (minutes, arrayIndex) => {
        const previous = getHandleLayout(
          minutes,
          arrayIndex - 1,
          NARROW_CHART_WIDTH,
        );
        const current = getHandleLayout(
          minutes,
          arrayIndex,
          NARROW_CHART_WIDTH,
        );
        const ownWidth =
          current.targetLeft +
          current.targetWidth -
          Math.max(
            current.targetLeft,
            previous.targetLeft + previous.targetWidth,
          );
        expect(ownWidth).toBeGreaterThan(29.99);
      },
    ),
    { seed: 1 },
  );
});
