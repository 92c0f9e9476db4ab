import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/utils/format';

const ICONS = {
  up: 'arrow-top-right',
  down: 'arrow-bottom-right',
  same: 'arrow-right',
} as const;

function getDirection(changePercent: number): keyof typeof ICONS {
  if (changePercent === 0) {
    return 'same';
  }
  return changePercent > 0 ? 'up' : 'down';
}

/** Grey in both directions, because more is not better for every series. */
export function ChangeLabel({
  changePercent,
}: {
  changePercent: number;
}): ReactElement {
  const { t } = useTranslation();
  const direction = getDirection(changePercent);
  return (
    <View style={styles.label}>
      <Icon name={ICONS[direction]} size={13} />
      <Text variant="small" color="onSurfaceVariant">
        {t(`statistics.change.${direction}`, {
          percent: formatNumber(Math.abs(changePercent)),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
