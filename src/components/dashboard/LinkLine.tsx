import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chevron } from '@/components/ui/Chevron';
import type { IconName } from '@/components/ui/Icon';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { GUTTER, MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';

interface LinkLineProps {
  icon: IconName;
  color: ColorName;
  text: string;
  onPress: () => void;
}

/** A slim row of the summary card. */
export function LinkLine({
  icon,
  color,
  text,
  onPress,
}: LinkLineProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.line}>
      <Icon name={icon} color={color} size={20} />
      <Text style={styles.text}>{text}</Text>
      <Chevron />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING / 2,
  },
  text: { flex: 1, fontSize: 14 },
});
