import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { hasSameTimes } from '@/domain/tariff/rates';
import {
  replaceListedPrices,
  toCustomDraft,
} from '@/domain/tariff/tariffDraft';
import { useServices } from '@/hooks/useServices';
import type { Band, SupplierTariff } from '@/types/tariff';

import { RateFields } from './RateFields';
import { RegionPicker } from './RegionPicker';
import { SupplierAccountSection } from './SupplierAccountSection';
import type { TariffSectionProps } from './TariffSectionProps';

interface SupplierSectionsProps extends TariffSectionProps {
  supplierTariff: SupplierTariff;
  initialBands: Band[];
}

export function SupplierSections({
  supplierTariff: { code, isRegional, needsAccount },
  initialBands,
  ...sectionProps
}: SupplierSectionsProps): ReactElement {
  const { t } = useTranslation();
  const { tariffFeed } = useServices();
  const { draft, onChange } = sectionProps;
  const listedBands = tariffFeed.getBands(code, draft.regionCode);

  function changeRegion(regionCode: string): void {
    const nextBands = tariffFeed.getBands(code, regionCode);
    const bands = replaceListedPrices(draft.bands, listedBands, nextBands);
    onChange({ regionCode, bands });
  }

  return (
    <>
      {isRegional && (
        <RegionPicker regionCode={draft.regionCode} onChange={changeRegion} />
      )}
      <RateFields
        {...sectionProps}
        // An account's rates can have other hours than the listed tariff.
        referenceBands={
          hasSameTimes(listedBands, initialBands) ? listedBands : initialBands
        }
      />
      {needsAccount &&
        (tariffFeed.accounts ? (
          <SupplierAccountSection {...sectionProps} />
        ) : (
          <Notice
            icon="clock-plus-outline"
            title={t('tariff.account.title')}
            message={t('tariff.account.unavailable')}
          />
        ))}
      <ListGroup>
        <ListRow
          icon="clock-edit-outline"
          iconColor="gridImport"
          title={t('tariff.editor.otherHours')}
          description={t('tariff.editor.otherHoursDescription')}
          onPress={() => onChange(toCustomDraft(draft))}
        />
      </ListGroup>
    </>
  );
}
