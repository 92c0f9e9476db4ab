import fc from 'fast-check';

import { getReportFileName } from '@/domain/reports/getReportFileName';

it.each([
  ['Maple Cottage', 'Maple-Cottage-2026-05.pdf'],
  ['<b>Tom & Jo’s</b>', 'b-Tom-Jos-b-2026-05.pdf'],
  ['../Flat 2/3: roof', 'Flat-2-3-roof-2026-05.pdf'],
  ['Tŷ Gwyn', 'Tŷ-Gwyn-2026-05.pdf'],
  ['🏠', 'Sunslot-2026-05.pdf'],
])('names the report of %s', (plantName, fileName) => {
  expect(getReportFileName(plantName, '2026-05')).toBe(fileName);
});

it('keeps the longest name within 255 bytes', () => {
  expect(
    Buffer.byteLength(getReportFileName('𠮷'.repeat(300), '2026-05')),
  ).toBe(212);
});

it('holds no character that a file system or a URL reserves', () => {
  fc.assert(
    fc.property(fc.string(), plantName => {
      expect(getReportFileName(plantName, '2026-05')).toMatch(
        /^[A-Za-z0-9-]+\.pdf$/,
      );
    }),
    { seed: 7 },
  );
});
