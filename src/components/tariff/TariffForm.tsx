import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/EditorScreen';
import { Card } from '@/components/ui/Card';
import { parseSupplierLogin } from '@/domain/tariff/supplierLogin';
import type { TariffDraft, TariffInput } from '@/domain/tariff/tariffDraft';
import { checkBands, toTariffDraft } from '@/domain/tariff/tariffDraft';
import { useOperation } from '@/hooks/useOperation';
import { usePlant } from '@/hooks/usePlant';
import { useSupplierTariff } from '@/hooks/useSupplierTariff';
import { saveTariff } from '@/operations/tariff/saveTariff';
import { showToast } from '@/utils/showToast';

import { CustomBands } from './CustomBands';
import { describeBlockedSave } from './describeBlockedSave';
import { describePriceDate } from './describeTariff';
import { PriceChart } from './PriceChart';
import { SaveStatusNotice } from './SaveStatusNotice';
import { SupplierSections } from './SupplierSections';

export function TariffForm({
  initialTariff,
}: {
  initialTariff: TariffInput;
}): ReactElement {
  const { t } = useTranslation();
  const plant = usePlant();
  const [initialDraft] = useState(() => toTariffDraft(initialTariff));
  const [draft, setDraft] = useState(initialDraft);
  const supplierTariff = useSupplierTariff(draft.supplierCode);
  const check = checkBands(draft);
  const login = parseSupplierLogin(draft.login);
  const input: TariffInput = {
    supplierCode: draft.supplierCode,
    regionCode: draft.regionCode,
    accountNumber: draft.linkedAccountNumber,
    bands: check.validBands,
  };
  const save = useOperation(
    services => saveTariff(services, plant.id, input, login),
    {
      onSuccess: () => showToast('success', t('tariff.editor.saved')),
      // SaveStatusNotice shows the failure instead of a toast.
      onError: undefined,
    },
  );

  function changeDraft(changes: Partial<TariffDraft>): void {
    if (save.isError) {
      save.reset();
    }
    setDraft(current => ({ ...current, ...changes }));
  }

  const sectionProps = { draft, check, onChange: changeDraft };
  return (
    <EditorScreen
      title={supplierTariff?.name ?? t('tariff.custom.name')}
      subtitle={supplierTariff ? describePriceDate(supplierTariff) : plant.name}
      hasChanges={!isEqual(draft, initialDraft)}
      blockedReason={describeBlockedSave(draft, check, supplierTariff)}
      summary={
        <SaveStatusNotice
          isChecking={save.isPending && login !== undefined}
          error={save.error}
        />
      }
      saveLabel={t(login ? 'tariff.editor.checkAndSave' : 'tariff.editor.save')}
      saveStatus={save.status}
      onSave={save.mutate}
    >
      {draft.bands.length > 0 && (
        <Card>
          <PriceChart
            bands={check.validBands}
            coverageIssues={check.coverageIssues}
          />
        </Card>
      )}
      {supplierTariff ? (
        <SupplierSections
          {...sectionProps}
          supplierTariff={supplierTariff}
          initialBands={initialTariff.bands}
        />
      ) : (
        <CustomBands {...sectionProps} />
      )}
    </EditorScreen>
  );
}
