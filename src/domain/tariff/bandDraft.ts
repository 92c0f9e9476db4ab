import type { Band, BandTimes, TimeBasis } from '@/types/tariff';
import { toClockTime } from '@/utils/clockTime';
import { createId } from '@/utils/createId';
import { MINUTES_PER_HALF_HOUR, wrapHalfHour } from '@/utils/halfHours';
import type { ParsedInput } from '@/utils/parseInput';
import { parseClockTime, parsePrice } from '@/utils/parseInput';

import { listBandHalfHours } from './listBandHalfHours';

export type BandField = 'start' | 'end' | 'importP' | 'exportP';

/** A band as the owner typed it. */
export interface BandDraft extends Record<BandField, string> {
  id: string;
}

export function toBandDraft({ start, end, importP, exportP }: Band): BandDraft {
  return {
    id: createId(),
    start,
    end,
    importP: String(importP),
    exportP: String(exportP),
  };
}

export function parseBandField(
  field: BandField,
  text: string,
): ParsedInput<string | number> {
  return field === 'start' || field === 'end'
    ? parseClockTime(text)
    : parsePrice(text);
}

/** A field that cannot be read is undefined. */
export function parseBandDraft(
  draft: BandDraft,
  timeBasis: TimeBasis,
): Partial<Band> {
  return {
    start: parseClockTime(draft.start).value,
    end: parseClockTime(draft.end).value,
    importP: parsePrice(draft.importP).value,
    exportP: parsePrice(draft.exportP).value,
    timeBasis,
  };
}

export function parseBandTimes(draft: BandDraft): BandTimes | undefined {
  const start = parseClockTime(draft.start).value;
  const end = parseClockTime(draft.end).value;
  return start && end ? { start, end } : undefined;
}

export function sortBandDrafts(drafts: BandDraft[]): BandDraft[] {
  const getSortKey = (draft: BandDraft): string =>
    parseBandTimes(draft)?.start ?? '24:00';
  return [...drafts].sort((first, second) =>
    getSortKey(first).localeCompare(getSortKey(second)),
  );
}

/** Returns the parts of `times` that are outside `removedTimes`. */
function subtractTimes(times: BandTimes, removedTimes: BandTimes): BandTimes[] {
  const removed = listBandHalfHours(removedTimes);
  const kept = listBandHalfHours(times).filter(
    index => !removed.includes(index),
  );
  const isKept = (index: number): boolean => kept.includes(wrapHalfHour(index));
  return kept
    .filter(index => !isKept(index - 1))
    .map(startIndex => {
      let endIndex = startIndex;
      while (isKept(endIndex)) {
        endIndex += 1;
      }
      return {
        start: toClockTime(startIndex * MINUTES_PER_HALF_HOUR),
        end: toClockTime(endIndex * MINUTES_PER_HALF_HOUR),
      };
    });
}

/** Shortens, splits or removes each other band so that none overlaps `band`. */
export function trimOverlappingBands(
  drafts: BandDraft[],
  band: BandDraft,
): BandDraft[] {
  const bandTimes = parseBandTimes(band);
  return drafts.flatMap(draft => {
    const times = parseBandTimes(draft);
    if (draft.id === band.id || !times || !bandTimes) {
      return [draft];
    }
    return subtractTimes(times, bandTimes).map(part => ({
      ...draft,
      ...part,
      id: createId(),
    }));
  });
}
