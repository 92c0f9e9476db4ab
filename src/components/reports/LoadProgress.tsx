import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { PILL_RADIUS, SPACING } from '@/theme/metrics';

interface LoadProgressProps {
  title: string;
  unit: 'day' | 'month';
  loadedCount: number;
  totalCount: number;
}

export function LoadProgress({
  title,
  unit,
  loadedCount,
  totalCount,
}: LoadProgressProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={title}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={loadedCount}
    >
      <View style={styles.text}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption">
          {t(`reports.${unit}Progress`, { loadedCount, totalCount })}
        </Text>
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles.fill,
            { width: `${(100 * loadedCount) / totalCount}%` },
          ]}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  text: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING,
  },
  track: { borderRadius: PILL_RADIUS, backgroundColor: colors.surfaceVariant },
  fill: {
    height: 6,
    minWidth: 6,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.primary,
  },
}));
