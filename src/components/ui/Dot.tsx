import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/palette';
import { useAppTheme } from '@/theme/themes';

export function Dot({ color }: { color: ColorName }): ReactElement {
  const { colors } = useAppTheme();
  return <View style={[styles.dot, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 7, height: 7, borderRadius: 4 },
});
