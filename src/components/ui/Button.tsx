import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { GUTTER, PILL_RADIUS, SPACING } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';

import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'tonal' | 'outlined' | 'text' | 'danger';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  filled: 'onPrimary',
  tonal: 'onPrimaryContainer',
  outlined: 'onSurface',
  text: 'primary',
  danger: 'onError',
};

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = isDisabled ? 'onSurfaceVariant' : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isDisabled && variant !== 'text' && styles.disabled,
        style,
      ]}
    >
      {isBusy && <Spinner color={color} />}
      {icon && !isBusy && <Icon name={icon} color={color} size={20} />}
      <Text variant="strong" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: 48,
    paddingHorizontal: GUTTER + SPACING / 2,
    paddingVertical: SPACING,
    borderRadius: PILL_RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING,
  },
  label: { flexShrink: 1 },
  filled: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.primaryContainer },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  text: { paddingHorizontal: SPACING },
  danger: { backgroundColor: colors.error },
  disabled: {
    backgroundColor: colors.surfaceVariant,
    borderColor: colors.surfaceVariant,
  },
}));
