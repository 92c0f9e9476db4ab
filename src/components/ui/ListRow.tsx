import type { ReactElement, ReactNode } from 'react';
import type { AccessibilityProps } from 'react-native';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';

import { Chevron } from './Chevron';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  /** Ends the title's line, so that the description keeps the full width. */
  titleAccessory?: ReactNode;
  description?: string;
  descriptionColor?: ColorName;
  icon?: IconName;
  iconColor?: ColorName;
  /** Replaces the chevron of a row that has `onPress`. `false` removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  titleAccessory,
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
        <View style={styles.titleLine}>
          <Text
            variant="strong"
            color={isDisabled ? 'onSurfaceVariant' : 'onSurface'}
            style={styles.text}
          >
            {title}
          </Text>
          {titleAccessory && (
            <View style={styles.accessory}>{titleAccessory}</View>
          )}
        </View>
        {description ? (
          <Text variant="caption" color={descriptionColor}>
            {description}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <Chevron />)}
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
  accessory: { marginBottom: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING },
});
