import type { ReactElement, ReactNode, Ref } from 'react';
import { useState } from 'react';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';
import { TextInput, View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/themes';
import { FONTS } from '@/theme/typography';

import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shown inside the field, after the text. */
  unit?: string;
  hint?: string;
  /** Replaces `hint` and highlights the field. */
  error?: string;
  /** Marks the field when its error is shown elsewhere. */
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  unit,
  hint,
  error,
  isInvalid = Boolean(error),
  leading,
  trailing,
  style,
  textAlign,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const message = error ?? hint;
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="label" color="onSurfaceVariant">
        {label}
      </Text>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          isInvalid && styles.invalid,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardAppearance={dark ? 'dark' : 'light'}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, textAlign === 'center' && styles.centredInput]}
        />
        {unit && (
          <Text variant="caption" style={styles.unit}>
            {unit}
          </Text>
        )}
        {trailing}
      </View>
      {message ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'error' : undefined}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 1.5 * SPACING,
    fontFamily: FONTS.medium,
    fontSize: 16,
    color: colors.onSurface,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  centredInput: { textAlign: 'center', paddingHorizontal: 0 },
  unit: { marginRight: 1.5 * SPACING },
}));
