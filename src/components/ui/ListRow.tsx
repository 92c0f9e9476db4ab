import type { ReactElement, ReactNode } from 'react';
import type { AccessibilityProps } from 'react-native';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';

import type { IconName } from './Icon';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  description?: string;
  descriptionColor?: ColorName;
  icon?: IconName;
  iconColor?: ColorName;
  /** Replaces the chevron of a row that has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  description,
  descriptionColor,
  icon,
  iconColor,
  trailing,
  onPress,
  isDisabled = false,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && (
        <IconBadge
          name={icon}
          color={isDisabled ? 'onSurfaceVariant' : iconColor}
        />
      )}
      <View style={styles.text}>
        <Text
          variant="strong"
          color={isDisabled ? 'onSurfaceVariant' : 'onSurface'}
        >
          {title}
        </Text>
        {description ? (
          <Text variant="caption" color={descriptionColor}>
            {description}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" />)}
    </>
  );
  if (!onPress) {
    return (
      <View {...accessibilityProps} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1.5 * SPACING,
  },
  text: { flex: 1 },
});
