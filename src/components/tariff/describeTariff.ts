import i18next from 'i18next';
import moment from 'moment';

import type { BandDraft, BandField } from '@/domain/tariff/bandDraft';
import { parseBandField } from '@/domain/tariff/bandDraft';
import { MAX_PRICE_P, MIN_PRICE_P } from '@/domain/tariff/validateBands';
import type {
  BandCoverageIssue,
  BandIssue,
  BandTimes,
  SupplierTariff,
} from '@/types/tariff';
import { formatPrice } from '@/utils/format';

export function describeTimes({ start, end }: BandTimes): string {
  return start === end ? i18next.t('tariff.allDay') : `${start}–${end}`;
}

export function describePriceDate({ priceDate }: SupplierTariff): string {
  return i18next.t('tariff.priceDate', {
    date: moment(priceDate).format('D MMM YYYY'),
  });
}

export function describeCoverageIssue(issue: BandCoverageIssue): string {
  const extent = issue.start === issue.end ? 'allDay' : 'part';
  return i18next.t(`tariff.issue.${issue.cause}.${extent}`, {
    start: issue.start,
    end: issue.end,
  });
}

export function getBandFieldLabel(field: BandField): string {
  return field === 'start' || field === 'end'
    ? i18next.t(`common.timeRange.${field}`)
    : i18next.t(`tariff.band.${field}`);
}

/** `issues` are those of the band. Returns undefined for a valid field. */
export function describeFieldIssue(
  band: BandDraft,
  field: BandField,
  issues: BandIssue[],
  label = getBandFieldLabel(field),
): string | undefined {
  const issue = issues.find(other => 'field' in other && other.field === field);
  if (!issue) {
    return undefined;
  }
  const { fault } = parseBandField(field, band[field]);
  if (fault) {
    return i18next.t(`input.${fault}`, { field: label });
  }
  return issue.cause === 'notHalfHour'
    ? i18next.t('tariff.issue.notHalfHour', { field: label })
    : i18next.t('input.outOfRange', {
        field: label,
        min: formatPrice(MIN_PRICE_P),
        max: formatPrice(MAX_PRICE_P),
      });
}
