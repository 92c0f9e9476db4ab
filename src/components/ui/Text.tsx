import type { ReactElement } from 'react';
import type { TextProps as NativeTextProps, TextStyle } from 'react-native';
import { Text as NativeText } from 'react-native';

import type { ColorName } from '@/theme/palette';
import { useAppTheme } from '@/theme/themes';
import type { TextVariant } from '@/theme/typography';
import { TEXT_STYLES } from '@/theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Captions default to `onSurfaceVariant`, and the rest to `onSurface`. */
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Text({
  variant = 'body',
  color = variant === 'caption' ? 'onSurfaceVariant' : 'onSurface',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
