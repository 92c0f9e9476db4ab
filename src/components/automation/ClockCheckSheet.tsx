import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Footnote } from '@/components/ui/Footnote';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { usePlant } from '@/hooks/usePlant';
import { SPACING } from '@/theme/metrics';
import { toPlantMoment } from '@/utils/plantTime';

interface ClockCheckSheetProps {
  onConfirm: () => void;
  onCancel: () => void;
}

export function ClockCheckSheet(props: ClockCheckSheetProps): ReactElement {
  const { t } = useTranslation();
  const time = toPlantMoment(useNow(), usePlant().timeZone);
  return (
    <ConfirmSheet
      {...props}
      title={t('automation.clock.title')}
      message={t('automation.clock.message')}
      confirmLabel={t('automation.clock.confirm')}
      cancelLabel={t('automation.clock.cancel')}
    >
      <Card accessible style={styles.clock}>
        <IconBadge name="clock-check-outline" size={48} />
        <View style={styles.time}>
          <Text variant="display">{time.format('HH:mm')}</Text>
          <Text variant="caption">{time.format('dddd D MMMM')}</Text>
        </View>
      </Card>
      <Footnote text={t('automation.clock.note')} />
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  clock: { flexDirection: 'row', alignItems: 'center', gap: 2 * SPACING },
  time: { flex: 1 },
});
