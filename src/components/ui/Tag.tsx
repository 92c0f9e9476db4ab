import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PILL_RADIUS, SPACING } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { applyOpacity } from '@/theme/palette';
import { useAppTheme } from '@/theme/themes';

import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
}

/** A short status word on a tinted pill. */
export function Tag({
  label,
  color = 'primary',
  icon,
}: TagProps): ReactElement {
  const { colors } = useAppTheme();
  const backgroundColor = applyOpacity(colors[color], 0.1);
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      {icon && <Icon name={icon} color={color} size={13} />}
      <Text variant="small" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING / 2,
    paddingHorizontal: SPACING,
    paddingVertical: SPACING / 2,
    borderRadius: PILL_RADIUS,
  },
});
