import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { GUTTER, RADIUS, SPACING } from '@/theme/metrics';
import type { Plant } from '@/types/plant';

import { StatusTag } from './StatusTag';

interface PlantCardProps {
  plant: Plant;
  isActive: boolean;
  onPress: () => void;
}

export function PlantCard({
  plant,
  isActive,
  onPress,
}: PlantCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const inverterCount = plant.inverterSerials.length;
  const hasInverters = inverterCount > 0;
  const facts = [
    plant.capacityKw > 0 &&
      t('plants.capacity', { capacity: plant.capacityKw }),
    t('plants.inverterCount', { count: inverterCount }),
  ];
  return (
    <Touchable
      disabled={!hasInverters}
      onPress={onPress}
      style={[styles.card, isActive && styles.activeCard]}
    >
      <IconBadge
        name={hasInverters ? 'solar-power-variant' : 'power-plug-off-outline'}
        color={
          hasInverters && plant.status !== 'offline'
            ? 'solar'
            : 'onSurfaceVariant'
        }
        size={48}
      />
      <View style={styles.text}>
        <Text variant="subheading" numberOfLines={2}>
          {plant.name}
        </Text>
        <Text variant="caption">
          {hasInverters
            ? facts.filter(Boolean).join(' · ')
            : t('plants.noInverters')}
        </Text>
        {isActive && (
          <Text variant="label" color="primary">
            {t('plants.active')}
          </Text>
        )}
      </View>
      {hasInverters && <StatusTag status={plant.status} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1.5 * SPACING,
    padding: GUTTER - 2,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  activeCard: { borderColor: colors.primary },
  text: { flex: 1, gap: 2 },
}));
