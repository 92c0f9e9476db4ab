import fc from 'fast-check';

import type { BandDraft } from '@/domain/tariff/bandDraft';
import {
  parseBandDraft,
  sortBandDrafts,
  trimOverlappingBands,
} from '@/domain/tariff/bandDraft';
import { validateBands } from '@/domain/tariff/validateBands';
import { toClockTime } from '@/utils/clockTime';

function createDraft(start: string, end: string, importP = '30'): BandDraft {
  return {
    id: `${start}-${end}-${importP}`,
    start,
    end,
    importP,
    exportP: '12',
  };
}

function listTimes(drafts: BandDraft[]) {
  return sortBandDrafts(drafts).map(({ start, end }) => `${start}-${end}`);
}

describe('parseBandDraft', () => {
  it.each(['7,5', '7.5p', ' 7.5 '])('reads the price "%s" as 7.5', text => {
    const draft = createDraft('00:30', '05:30', text);

    expect(parseBandDraft(draft, 'local').importP).toBe(7.5);
  });

  it.each(['5:30', '0530', '05.30'])('reads the time "%s" as 05:30', text => {
    expect(parseBandDraft(createDraft(text, '07:00'), 'local').start).toBe(
      '05:30',
    );
  });

  it('leaves an unreadable price undefined', () => {
    const draft = createDraft('00:30', '05:30', '7.5.1');

    expect(parseBandDraft(draft, 'local').importP).toBeUndefined();
  });
});

describe('trimOverlappingBands', () => {
  const peak = createDraft('16:00', '19:00', '40');

  it('splits a band that surrounds the given one', () => {
    const drafts = [createDraft('05:30', '00:30'), peak];

    expect(listTimes(trimOverlappingBands(drafts, peak))).toEqual([
      '05:30-16:00',
      '16:00-19:00',
      '19:00-00:30',
    ]);
  });

  it('removes a band that the given one covers', () => {
    const drafts = [createDraft('17:00', '18:00'), peak];

    expect(listTimes(trimOverlappingBands(drafts, peak))).toEqual([
      '16:00-19:00',
    ]);
  });

  it('leaves one band across midnight from an all-day band', () => {
    const drafts = [createDraft('00:00', '00:00'), peak];

    expect(listTimes(trimOverlappingBands(drafts, peak))).toEqual([
      '16:00-19:00',
      '19:00-16:00',
    ]);
  });

  it('changes nothing for a band with no readable times', () => {
    const untimed = createDraft('', '');
    const allDay = createDraft('00:00', '00:00');

    expect(trimOverlappingBands([allDay, untimed], untimed)).toEqual([
      allDay,
      untimed,
    ]);
  });

  it('gives a valid tariff for any band added to a valid tariff', () => {
    const time = fc.nat(47).map(index => toClockTime(index * 30));
    const starts = fc.uniqueArray(time, { minLength: 1, maxLength: 8 });

    fc.assert(
      fc.property(starts, time, time, (times, start, end) => {
        const drafts = times
          .sort()
          .map((from, index) =>
            createDraft(from, times[(index + 1) % times.length]!),
          );
        const added = createDraft(start, end, '5');
        const bands = trimOverlappingBands([...drafts, added], added).map(
          draft => parseBandDraft(draft, 'local'),
        );

        expect(validateBands(bands)).toEqual([]);
      }),
      { seed: 4, numRuns: 100 },
    );
  });
});
