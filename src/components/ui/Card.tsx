import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { GUTTER, RADIUS, SPACING } from '@/theme/metrics';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    padding: GUTTER,
    gap: 1.5 * SPACING,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
}));
