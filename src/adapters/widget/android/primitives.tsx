import type { ReactElement } from 'react';
import type { HexColor, TextWidgetStyle } from 'react-native-android-widget';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import type { WidgetMetric } from '@/types/widget';

const ICON_SHAPES: Record<WidgetMetric['kind'], string> = {
  solar:
    '<circle cx="12" cy="12" r="4"/><path d="M12 2v2M12 20v2M2 12h2M20 12h2M5 5l1.4 1.4M17.6 17.6L19 19M5 19l1.4-1.4M17.6 6.4L19 5"/>',
  home: '<path d="M4 11l8-7 8 7v9h-5v-6H9v6H4z"/>',
};

interface LabelProps {
  text: string;
  size: number;
  color: string;
  weight?: TextWidgetStyle['fontWeight'];
  maxLines?: number;
}

/** Ignores the system's font scale, because a widget cannot grow or scroll. */
export function Label({
  text,
  size,
  color,
  weight = '400',
  maxLines = 1,
}: LabelProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ fontSize: size, fontWeight: weight, color: color as HexColor }}
    />
  );
}

interface IconProps {
  kind: WidgetMetric['kind'];
  size: number;
  color: string;
}

export function Icon({ kind, size, color }: IconProps): ReactElement {
  return (
    <SvgWidget
      svg={`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><g fill="${color}" stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">${ICON_SHAPES[kind]}</g></svg>`}
      style={{ width: size, height: size }}
    />
  );
}

/** Takes the free space along its parent's direction. */
export function Spacer(): ReactElement {
  return <FlexWidget style={{ flex: 1 }} />;
}

interface BatteryCellsProps {
  colors: string[];
  height: number;
}

export function BatteryCells({
  colors,
  height,
}: BatteryCellsProps): ReactElement {
  return (
    <FlexWidget
      style={{ flexDirection: 'row', width: 'match_parent', flexGap: 2 }}
    >
      {colors.map((color, index) => (
        <FlexWidget
          key={index}
          style={{
            flex: 1,
            width: 0,
            height,
            borderRadius: 2,
            backgroundColor: color as HexColor,
          }}
        />
      ))}
    </FlexWidget>
  );
}
