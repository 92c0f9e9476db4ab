import type { ReactElement } from 'react';
import { useEffect } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedProps,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';

import { getFlowDirection } from '@/domain/dashboard/getFlowDirection';
import { useAppTheme } from '@/theme/themes';
import { clamp } from '@/utils/math';

interface CableProps {
  path: string;
  /** Positive when power flows from the path's start to its end. */
  powerW: number;
  color: string;
  isMoving: boolean;
}

const AnimatedPath = Animated.createAnimatedComponent(Path);

const DASH_PATTERN = [5, 8];
const DASH_PERIOD = 13;

/** From 1.4 s per dash at 200 W to 0.3 s above 4 kW. */
function getDashDurationMs(powerW: number): number {
  return clamp(20_000 / Math.sqrt(Math.abs(powerW)), 300, 1400);
}

function Current({ path, powerW, color, isMoving }: CableProps): ReactElement {
  const progress = useSharedValue(0);
  const direction = getFlowDirection(powerW);
  const duration = getDashDurationMs(powerW);

  // Reanimated skips this animation when the system asks for reduced motion.
  useEffect(() => {
    if (isMoving) {
      progress.set(0);
      progress.set(
        withRepeat(withTiming(1, { duration, easing: Easing.linear }), -1),
      );
    }
    return () => cancelAnimation(progress);
  }, [progress, duration, isMoving]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: -direction * progress.get() * DASH_PERIOD,
  }));

  return (
    <G stroke={color}>
      <Path d={path} strokeWidth={6} opacity={0.25} />
      <AnimatedPath
        d={path}
        strokeWidth={3}
        strokeDasharray={DASH_PATTERN}
        animatedProps={animatedProps}
      />
    </G>
  );
}

/** Lights up only while it carries power. */
export function Cable(props: CableProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {getFlowDirection(props.powerW) === 0 ? (
        <Path d={props.path} stroke={colors.idle} strokeWidth={2} />
      ) : (
        <Current {...props} />
      )}
    </G>
  );
}
