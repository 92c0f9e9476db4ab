import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';

import type { ColorName } from '@/theme/palette';
import { useAppTheme } from '@/theme/themes';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: screen readers skip it, so its control needs a label. */
export function Icon({
  name,
  color = 'onSurfaceVariant',
  size = 22,
}: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      color={colors[color]}
      size={size}
    />
  );
}
