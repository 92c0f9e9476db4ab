import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/hooks/useServices';
import type { SupplierTariff, Tariff } from '@/types/tariff';

import { SupplierTariffRow } from './SupplierTariffRow';

/** A supplier with several tariffs has its own group, and the rest share one. */
function groupTariffs(
  tariffs: SupplierTariff[],
  sharedTitle: string,
): Map<string, SupplierTariff[]> {
  const groups = new Map<string, SupplierTariff[]>();
  for (const tariff of tariffs) {
    const hasSiblings = tariffs.some(
      other => other !== tariff && other.supplierName === tariff.supplierName,
    );
    const title = hasSiblings ? tariff.supplierName : sharedTitle;
    groups.set(title, [...(groups.get(title) ?? []), tariff]);
  }
  return groups;
}

export function TariffChoices({
  currentTariff,
}: {
  currentTariff: Tariff | null;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tariffFeed } = useServices();
  const groups = groupTariffs(tariffFeed.tariffs, t('tariff.list.others'));
  return (
    <>
      {[...groups].map(([title, tariffs]) => (
        <ListGroup key={title} title={title}>
          {tariffs.map(tariff => (
            <SupplierTariffRow
              key={tariff.code}
              tariff={tariff}
              regionCode={currentTariff?.regionCode}
            />
          ))}
        </ListGroup>
      ))}
      <ListGroup title={t('tariff.list.notListed')}>
        <ListRow
          icon="tune-vertical"
          iconColor="gridImport"
          title={t('tariff.custom.name')}
          description={t('tariff.custom.description')}
          onPress={() => navigation.navigate('TariffEditor', {})}
        />
      </ListGroup>
    </>
  );
}
