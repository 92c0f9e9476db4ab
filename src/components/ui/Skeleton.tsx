import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS } from '@/theme/metrics';

import { LoadingPulse } from './LoadingPulse';

interface SkeletonProps {
  height: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ height, style }: SkeletonProps): ReactElement {
  const styles = useStyles();
  return <LoadingPulse style={[styles.block, { height }, style]} />;
}

const useStyles = createThemedStyles(colors => ({
  block: { borderRadius: RADIUS, backgroundColor: colors.surfaceVariant },
}));
