import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WIDGET_FRAME, WidgetLayout } from '@/domain/widget/WidgetLayout';
import type { WidgetContent, WidgetSize } from '@/types/widget';

import { PREVIEW_PARTS } from './previewParts';

const HEIGHT = 158;
const WIDTHS: Record<WidgetSize, number> = { small: HEIGHT, medium: 326 };

interface WidgetPreviewProps {
  content: WidgetContent;
  size: WidgetSize;
  /** A wider widget is scaled down. */
  maxWidth: number;
}

export function WidgetPreview({
  content,
  size,
  maxWidth,
}: WidgetPreviewProps): ReactElement {
  const width = WIDTHS[size];
  const transform = [{ scale: Math.min(1, maxWidth / width) }];
  return (
    <View
      accessible
      role="img"
      aria-label={content.accessibilityLabel}
      style={[
        styles.widget,
        { width, transform, backgroundColor: content.backgroundColor },
      ]}
    >
      <WidgetLayout parts={PREVIEW_PARTS} content={content} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  widget: {
    ...WIDGET_FRAME,
    height: HEIGHT,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.2)',
  },
});
