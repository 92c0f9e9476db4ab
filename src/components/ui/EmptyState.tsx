import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { GUTTER, SPACING } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { useAppTheme } from '@/theme/themes';

import { Button } from './Button';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

/** A picture, one sentence and one action, centred in the available space. */
export function EmptyState({
  icon,
  color = 'primary',
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useAppTheme();
  const tint = colors[color];
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.picture}>
        <Svg viewBox="0 0 200 132" style={StyleSheet.absoluteFill}>
          <Circle cx={100} cy={66} r={64} fill={tint} opacity={0.07} />
          <Circle cx={146} cy={28} r={15} fill={colors.solarFill} />
          <Circle cx={100} cy={66} r={46} fill={colors.surface} />
          <Circle cx={100} cy={66} r={46} fill={tint} opacity={0.16} />
          <Rect
            x={4}
            y={84}
            width={42}
            height={8}
            rx={4}
            fill={tint}
            opacity={0.25}
          />
          <Rect
            x={22}
            y={98}
            width={34}
            height={8}
            rx={4}
            fill={tint}
            opacity={0.14}
          />
          <Rect
            x={156}
            y={74}
            width={38}
            height={8}
            rx={4}
            fill={tint}
            opacity={0.2}
          />
        </Svg>
        <Icon name={icon} color={color} size={46} />
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="onSurfaceVariant" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING,
    padding: GUTTER,
  },
  picture: {
    width: 200,
    height: 132,
    marginBottom: SPACING,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { maxWidth: 320 },
  action: { marginTop: SPACING, minWidth: 160 },
});
