import type { ReactElement } from 'react';
import type { HexColor } from 'react-native-android-widget';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import type { WidgetMetric } from '@/types/widget';
import type {
  BoxLength,
  BoxProps,
  IconProps,
  LabelProps,
  WidgetParts,
} from '@/types/widgetParts';

const ICON_SHAPES: Record<WidgetMetric['kind'], string> = {
  solar:
    '<circle cx="12" cy="12" r="4"/><path d="M12 2v2M12 20v2M2 12h2M20 12h2M5 5l1.4 1.4M17.6 17.6L19 19M5 19l1.4-1.4M17.6 6.4L19 5"/>',
  home: '<path d="M4 11l8-7 8 7v9h-5v-6H9v6H4z"/>',
};

const FONT_WEIGHTS = { regular: '400', semiBold: '600', bold: '700' } as const;

function Label({
  text,
  size,
  color,
  weight = 'regular',
  maxLines = 1,
}: LabelProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{
        fontSize: size,
        fontWeight: FONT_WEIGHTS[weight],
        color: color as HexColor,
      }}
    />
  );
}

function Icon({ kind, size, color }: IconProps): ReactElement {
  return (
    <SvgWidget
      svg={`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><g fill="${color}" stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">${ICON_SHAPES[kind]}</g></svg>`}
      style={{ width: size, height: size }}
    />
  );
}

function toAndroidLength(
  length?: BoxLength,
): number | 'match_parent' | undefined {
  if (length === 'fill') {
    return 'match_parent';
  }
  // A weighted view grows from a length of 0.
  return length === 'share' ? 0 : length;
}

function Box({
  isRow,
  width,
  height,
  gap,
  color,
  children,
  ...spacing
}: BoxProps): ReactElement {
  return (
    <FlexWidget
      style={{
        ...spacing,
        ...(isRow && { flexDirection: 'row', alignItems: 'center' }),
        flex: width === 'share' || height === 'share' ? 1 : undefined,
        width: toAndroidLength(width),
        height: toAndroidLength(height),
        flexGap: gap,
        backgroundColor: color as HexColor | undefined,
      }}
    >
      {children}
    </FlexWidget>
  );
}

export const ANDROID_PARTS: WidgetParts = { Box, Icon, Label };
