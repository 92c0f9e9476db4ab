import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/palette';
import { applyOpacity } from '@/theme/palette';
import { useAppTheme } from '@/theme/themes';

import type { IconName } from './Icon';
import { Icon } from './Icon';

interface IconBadgeProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function IconBadge({
  name,
  color = 'primary',
  size = 36,
}: IconBadgeProps): ReactElement {
  const { colors } = useAppTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: applyOpacity(colors[color], 0.15),
  };
  return (
    <View style={[styles.badge, shape]}>
      <Icon name={name} color={color} size={Math.round(size * 0.56)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
