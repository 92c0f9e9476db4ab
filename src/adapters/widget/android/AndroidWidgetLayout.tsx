import type { ReactElement } from 'react';
import type { HexColor } from 'react-native-android-widget';
import { FlexWidget } from 'react-native-android-widget';

import { WIDGET_FRAME, WidgetLayout } from '@/domain/widget/WidgetLayout';
import type { WidgetContent, WidgetSize } from '@/types/widget';

import { ANDROID_PARTS } from './androidParts';

interface AndroidWidgetLayoutProps {
  content: WidgetContent;
  size: WidgetSize;
}

export function AndroidWidgetLayout({
  content,
  size,
}: AndroidWidgetLayoutProps): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={content.accessibilityLabel}
      style={{
        ...WIDGET_FRAME,
        width: 'match_parent',
        height: 'match_parent',
        backgroundColor: content.backgroundColor as HexColor,
      }}
    >
      <WidgetLayout parts={ANDROID_PARTS} content={content} size={size} />
    </FlexWidget>
  );
}
