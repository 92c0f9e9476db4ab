import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Fills the box that the dashboard reserves for the banner. */
export function EmptyAdSlot(): ReactElement {
  return <View testID="ad-slot" style={styles.banner} />;
}

const styles = StyleSheet.create({ banner: { flex: 1 } });
