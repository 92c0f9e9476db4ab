import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { FONTS } from '@/theme/typography';
import type { WidgetMetric } from '@/types/widget';

interface LabelProps {
  text: string;
  size: number;
  color: string;
  weight?: keyof typeof FONTS;
  maxLines?: number;
}

/** Keeps its size under large text, as the real widget does. */
export function Label({
  text,
  size,
  color,
  weight = 'regular',
  maxLines = 1,
}: LabelProps): ReactElement {
  const style = {
    color,
    fontFamily: FONTS[weight],
    fontSize: size,
    lineHeight: Math.round(size * 1.25),
    letterSpacing: -size / 100,
  };
  return (
    <Text allowFontScaling={false} numberOfLines={maxLines} style={style}>
      {text}
    </Text>
  );
}

interface MetricIconProps {
  kind: WidgetMetric['kind'];
  size: number;
  color: string;
}

export function MetricIcon({
  kind,
  size,
  color,
}: MetricIconProps): ReactElement {
  const name = kind === 'solar' ? 'white-balance-sunny' : 'home-variant';
  return <MaterialDesignIcons name={name} size={size} color={color} />;
}

interface BatteryCellsProps {
  colors: string[];
  height: number;
}

export function BatteryCells({
  colors,
  height,
}: BatteryCellsProps): ReactElement {
  return (
    <View style={[styles.cells, { height }]}>
      {colors.map((backgroundColor, index) => (
        <View key={index} style={[styles.cell, { backgroundColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: 2 },
  cell: { flex: 1, borderRadius: 2.5 },
});
