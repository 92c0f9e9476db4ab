import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';

/** Marks a row that opens something. */
export function Chevron(): ReactElement {
  return (
    <View style={styles.chevron}>
      <Icon name="chevron-right" />
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the glyph's side bearings, which aligns it with the row's edge.
  chevron: { marginHorizontal: -6 },
});
