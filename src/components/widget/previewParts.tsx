import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import { StyleSheet, Text, View } from 'react-native';

import { FONTS } from '@/theme/typography';
import type {
  BoxLength,
  BoxProps,
  IconProps,
  LabelProps,
  WidgetParts,
} from '@/types/widgetParts';

function Label({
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

function Icon({ kind, size, color }: IconProps): ReactElement {
  const name = kind === 'solar' ? 'white-balance-sunny' : 'home-variant';
  return <MaterialDesignIcons name={name} size={size} color={color} />;
}

function toDimension(length?: BoxLength): DimensionValue | undefined {
  if (length === 'fill') {
    return '100%';
  }
  return length === 'share' ? undefined : length;
}

function Box({
  isRow,
  width,
  height,
  color,
  children,
  ...spacing
}: BoxProps): ReactElement {
  return (
    <View
      style={[
        spacing,
        isRow && styles.row,
        (width === 'share' || height === 'share') && styles.share,
        {
          width: toDimension(width),
          height: toDimension(height),
          backgroundColor: color,
        },
      ]}
    >
      {children}
    </View>
  );
}

export const PREVIEW_PARTS: WidgetParts = { Box, Icon, Label };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  share: { flex: 1 },
});
