import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useOperation } from '@/hooks/useOperation';
import { usePlant } from '@/hooks/usePlant';
import { useServices } from '@/hooks/useServices';
import { useSupplierTariff } from '@/hooks/useSupplierTariff';
import { useTariffName } from '@/hooks/useTariffName';
import { removeTariff } from '@/operations/tariff/removeTariff';
import { SPACING } from '@/theme/metrics';
import type { Tariff } from '@/types/tariff';
import { showToast } from '@/utils/showToast';

import { PriceChart } from './PriceChart';

export function CurrentTariffCard({
  tariff,
}: {
  tariff: Tariff;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plantId = usePlant().id;
  const isOffline = useIsOffline();
  const name = useTariffName();
  const supplierCode = useSupplierTariff(tariff.supplierCode)?.code;
  const { regions } = useServices().tariffFeed;
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useOperation(services => removeTariff(services, plantId), {
    onSuccess: () => showToast('success', t('tariff.remove.done')),
  });
  const { accountNumber, regionCode } = tariff;
  const details = [
    regions.find(({ code }) => code === regionCode)?.name,
    accountNumber && t('tariff.account.number', { accountNumber }),
  ].filter(Boolean);
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.fill}>
          <Text role="heading" variant="subheading">
            {name}
          </Text>
          {details.length > 0 && (
            <Text variant="caption">{details.join(' · ')}</Text>
          )}
        </View>
        <Tag label={t('tariff.current.inUse')} icon="check" />
      </View>
      <PriceChart bands={tariff.bands} />
      <View style={styles.row}>
        <Button
          variant="tonal"
          icon="pencil-outline"
          label={t('tariff.current.edit')}
          onPress={() => navigation.navigate('TariffEditor', { supplierCode })}
          style={styles.fill}
        />
        <IconButton
          icon="trash-can-outline"
          color="onSurfaceVariant"
          label={t('tariff.remove.action')}
          isDisabled={isOffline}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('tariff.remove.title', { name })}
          message={t('tariff.remove.message')}
          confirmLabel={t('tariff.remove.confirm')}
          isBusy={removal.isPending}
          onConfirm={removal.mutate}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING },
  fill: { flex: 1 },
});
