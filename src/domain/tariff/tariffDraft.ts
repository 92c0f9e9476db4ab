import type {
  Band,
  BandCoverageIssue,
  BandIssue,
  Tariff,
  TimeBasis,
} from '@/types/tariff';
import { createId } from '@/utils/createId';

import type { BandDraft } from './bandDraft';
import { parseBandDraft, toBandDraft } from './bandDraft';
import { hasUtcBands } from './prices';
import type { SupplierLogin } from './supplierLogin';
import { validateBands } from './validateBands';

/** `accountNumber` is present only to keep the account that is already linked. */
export type TariffInput = Omit<Tariff, 'id' | 'kind'>;

/** A tariff as the owner typed it. Without `supplierCode` it is custom. */
export interface TariffDraft {
  supplierCode?: string;
  regionCode?: string;
  /** The account that is already linked, for as long as the owner keeps it. */
  linkedAccountNumber?: string;
  login: SupplierLogin;
  timeBasis: TimeBasis;
  bands: BandDraft[];
}

export interface BandCheck {
  /** The bands that have no fault in a field of their own. */
  validBands: Band[];
  issues: BandIssue[];
  coverageIssues: BandCoverageIssue[];
}

export function toTariffDraft({
  supplierCode,
  regionCode,
  accountNumber,
  bands,
}: TariffInput): TariffDraft {
  return {
    supplierCode,
    regionCode,
    linkedAccountNumber: accountNumber,
    login: { apiKey: '', accountNumber: '' },
    timeBasis: hasUtcBands(bands) ? 'utc' : 'local',
    bands: bands.map(toBandDraft),
  };
}

/** Keeps the bands, and drops everything that belongs to a supplier. */
export function toCustomDraft({ timeBasis, bands }: TariffDraft): TariffDraft {
  return { ...toTariffDraft({ bands: [] }), timeBasis, bands };
}

export function checkBands({ bands, timeBasis }: TariffDraft): BandCheck {
  const parsedBands = bands.map(band => parseBandDraft(band, timeBasis));
  const issues = validateBands(parsedBands);
  const faultyIndices = issues.flatMap(issue =>
    'bandIndex' in issue ? [issue.bandIndex] : [],
  );
  return {
    validBands: parsedBands.filter(
      (band, index): band is Band => !faultyIndices.includes(index),
    ),
    issues,
    coverageIssues: issues.filter(issue => 'bandIndices' in issue),
  };
}

/** Takes each price from `nextBands`, unless the owner has changed it. */
export function replaceListedPrices(
  drafts: BandDraft[],
  previousBands: Band[],
  nextBands: Band[],
): BandDraft[] {
  return drafts.map(draft => {
    const previous = previousBands.find(({ start }) => start === draft.start);
    const next = nextBands.find(({ start }) => start === draft.start);
    const choosePrice = (field: 'importP' | 'exportP'): string =>
      previous && next && draft[field] === String(previous[field])
        ? String(next[field])
        : draft[field];
    return {
      ...draft,
      importP: choosePrice('importP'),
      exportP: choosePrice('exportP'),
    };
  });
}

/** Returns the issues in which the band at `bandIndex` takes part. */
export function listBandIssues(
  issues: BandIssue[],
  bandIndex: number,
): BandIssue[] {
  return issues.filter(issue =>
    'bandIndices' in issue
      ? issue.bandIndices.includes(bandIndex)
      : 'bandIndex' in issue && issue.bandIndex === bandIndex,
  );
}

/** Returns a band that fills the first gap, at the export price in use. */
export function createNextBand(
  { bands }: TariffDraft,
  { coverageIssues }: BandCheck,
): BandDraft {
  const gap = coverageIssues.find(({ cause }) => cause === 'gap');
  return {
    id: createId(),
    start: gap?.start ?? '',
    end: gap?.end ?? '',
    importP: '',
    exportP: bands.at(-1)?.exportP ?? '',
  };
}
