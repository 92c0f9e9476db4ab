import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { Text } from './Text';

/** Small print below a card. */
export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" style={styles.footnote}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: { marginHorizontal: SPACING / 2 },
});
