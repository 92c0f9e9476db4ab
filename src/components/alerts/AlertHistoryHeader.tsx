import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useOperation } from '@/hooks/useOperation';
import { clearAlertHistory } from '@/operations/alerts/alertHistory';
import { SPACING } from '@/theme/metrics';
import type { AlertEvent } from '@/types/alert';

interface AlertHistoryHeaderProps {
  events: AlertEvent[];
  onMarkRead: (eventIds: string[]) => void;
}

export function AlertHistoryHeader({
  events,
  onMarkRead,
}: AlertHistoryHeaderProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const clearHistory = useOperation(clearAlertHistory, {
    onSuccess: () => setIsConfirming(false),
  });
  const unreadIds = events.filter(({ read }) => !read).map(({ id }) => id);
  return (
    <View style={styles.header}>
      <Text role="heading" variant="subheading" style={styles.title}>
        {t('alerts.history.title')}
      </Text>
      {unreadIds.length > 0 && (
        <Button
          variant="text"
          label={t('alerts.history.markAllRead')}
          onPress={() => onMarkRead(unreadIds)}
        />
      )}
      <IconButton
        icon="trash-can-outline"
        color="onSurfaceVariant"
        label={t('alerts.history.clear.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('alerts.history.clear.title')}
          message={t('alerts.history.clear.message')}
          confirmLabel={t('alerts.history.clear.confirm')}
          isBusy={clearHistory.isPending}
          onConfirm={clearHistory.mutate}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 48, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginLeft: SPACING / 2 },
});
