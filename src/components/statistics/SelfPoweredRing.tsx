import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { getSelfPoweredPercent } from '@/domain/statistics/getSelfPoweredPercent';
import { useAppTheme } from '@/theme/themes';
import type { EnergyTotals } from '@/types/energy';

const SIZES = {
  small: { diameter: 44, strokeWidth: 3.5, textVariant: 'small' },
  large: { diameter: 60, strokeWidth: 5.5, textVariant: 'strong' },
} as const;

interface SelfPoweredRingProps {
  totals: EnergyTotals;
  size: keyof typeof SIZES;
}

export function SelfPoweredRing({
  totals,
  size,
}: SelfPoweredRingProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { diameter, strokeWidth, textVariant } = SIZES[size];
  const percent = getSelfPoweredPercent(totals);
  const center = diameter / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - strokeWidth / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View
      accessible
      role="img"
      aria-label={
        percent === undefined
          ? t('statistics.selfPowered.unknown')
          : t('statistics.selfPowered.label', { percent })
      }
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <Svg width={diameter} height={diameter} style={styles.drawing}>
        <Circle {...circle} stroke={colors.outlineVariant} />
        {percent ? (
          <Circle
            {...circle}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[(circumference * percent) / 100, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        ) : null}
      </Svg>
      <Text variant={textVariant} maxFontSizeMultiplier={1.1}>
        {percent === undefined ? '–' : `${percent}%`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute' },
});
