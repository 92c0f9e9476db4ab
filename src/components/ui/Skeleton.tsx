import type { ReactElement } from 'react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS } from '@/theme/metrics';

interface SkeletonProps {
  height: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ height, style }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 900 }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.block, { height }, style, pulse]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  block: { borderRadius: RADIUS, backgroundColor: colors.surfaceVariant },
}));
