import i18next from 'i18next';

import { validateSupplierLogin } from '@/domain/tariff/supplierLogin';
import type { BandCheck, TariffDraft } from '@/domain/tariff/tariffDraft';
import { MAX_BAND_COUNT } from '@/domain/tariff/validateBands';
import type { SupplierTariff } from '@/types/tariff';

import { describeCoverageIssue } from './describeTariff';

/** Returns why the draft cannot be saved, or undefined when it can. */
export function describeBlockedSave(
  draft: TariffDraft,
  { issues: [issue] }: BandCheck,
  supplierTariff: SupplierTariff | undefined,
): string | undefined {
  if (issue && 'bandIndices' in issue) {
    return describeCoverageIssue(issue);
  }
  if (issue?.cause === 'noBands' || issue?.cause === 'tooManyBands') {
    return i18next.t(`tariff.blocked.${issue.cause}`, { max: MAX_BAND_COUNT });
  }
  if (issue) {
    return i18next.t(`tariff.blocked.${supplierTariff ? 'price' : 'band'}`);
  }
  if (supplierTariff?.isRegional && !draft.regionCode) {
    return i18next.t('tariff.blocked.region');
  }
  return validateSupplierLogin(draft.login).length > 0
    ? i18next.t('tariff.blocked.login')
    : undefined;
}
