import { useTranslation } from 'react-i18next';

import { tariffRepository } from '@/database/tariffRepository';

import { usePlantRecord } from './useRecord';
import { useSupplierTariff } from './useSupplierTariff';

/** The name of the active plant's tariff. Undefined while it has none. */
export function useTariffName(): string | undefined {
  const { t } = useTranslation();
  const tariff = usePlantRecord(tariffRepository);
  const supplierTariff = useSupplierTariff(tariff?.supplierCode);
  return tariff ? (supplierTariff?.name ?? t('tariff.custom.name')) : undefined;
}
