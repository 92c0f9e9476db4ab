import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { entitlementRepository } from '@/database/entitlementRepository';
import { getGraceEnd, GRACE_DAY_COUNT } from '@/domain/pro/isProActive';
import { useHasNetwork } from '@/hooks/useHasNetwork';
import { useHasPro } from '@/hooks/useHasPro';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useNow } from '@/hooks/useNow';
import { usePlant } from '@/hooks/usePlant';
import { useAppRecord } from '@/hooks/useRecord';
import { useStoreRequest } from '@/hooks/useStoreRequest';
import { SPACING } from '@/theme/metrics';
import type { Timestamp } from '@/types/time';
import { toPlantMoment } from '@/utils/plantTime';
import { showToast } from '@/utils/showToast';

import { StoreNotice } from './StoreNotice';
import { UpgradeSheet } from './UpgradeSheet';

function RenewalStatus(): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = usePlant();
  const now = useNow();
  const renewsAt = useAppRecord(entitlementRepository)?.renewsAt;
  const formatDate = (at: Timestamp): string =>
    toPlantMoment(at, timeZone).format('D MMMM YYYY');
  if (renewsAt === undefined) {
    return <Text variant="caption">{t('pro.card.active')}</Text>;
  }
  return now < renewsAt ? (
    <Text variant="caption">
      {t('pro.card.renews', {
        date: formatDate(renewsAt),
        count: GRACE_DAY_COUNT,
      })}
    </Text>
  ) : (
    <Text variant="caption" color="warning">
      {t('pro.card.grace', { date: formatDate(getGraceEnd(renewsAt)) })}
    </Text>
  );
}

export function ProSettingsCard(): ReactElement {
  const { t } = useTranslation();
  const hasPro = useHasPro();
  const hasNetwork = useHasNetwork();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { requestPermission } = useNotificationPermission();
  const request = useStoreRequest(() => {
    showToast('success', t('pro.card.restored'));
    requestPermission();
  });
  return (
    <Card>
      <View style={styles.summary}>
        <IconBadge
          name={hasPro ? 'check-decagram' : 'star-four-points-outline'}
          size={44}
        />
        <View style={styles.text}>
          <Text variant="subheading">
            {t(hasPro ? 'pro.name' : 'pro.card.free')}
          </Text>
          {hasPro ? (
            <RenewalStatus />
          ) : (
            <Text variant="caption">{t('pro.card.offer')}</Text>
          )}
        </View>
      </View>
      {!(hasPro && request.hasNothingToRestore) && (
        <StoreNotice request={request} />
      )}
      <View style={styles.actions}>
        {!hasPro && (
          <Button
            label={t('pro.card.upgrade')}
            onPress={() => setIsSheetOpen(true)}
            style={styles.action}
          />
        )}
        <Button
          variant="outlined"
          label={t(hasPro ? 'pro.restore' : 'pro.card.restore')}
          isBusy={request.pendingAction === 'restore'}
          isDisabled={!hasNetwork || request.pendingAction === 'purchase'}
          onPress={() => request.start('restore')}
          style={styles.action}
        />
      </View>
      {isSheetOpen && <UpgradeSheet onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 1.5 * SPACING },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING },
  action: { flexGrow: 1 },
});
