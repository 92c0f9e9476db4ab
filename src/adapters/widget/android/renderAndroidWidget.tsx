import type { ReactElement } from 'react';

import { formatWidget } from '@/domain/widget/formatWidget';
import type { Palette } from '@/theme/palette';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/theme/palette';
import type { Timestamp } from '@/types/time';
import type { WidgetData } from '@/types/widget';

import { AndroidWidgetLayout } from './AndroidWidgetLayout';

const MIN_MEDIUM_WIDTH_DP = 270;

/** The owner can resize either widget, so `widthDp` selects the layout. */
export function renderAndroidWidget(
  data: WidgetData,
  now: Timestamp,
  widthDp: number,
): Record<'light' | 'dark', ReactElement> {
  const renderLayout = (colors: Palette): ReactElement => (
    <AndroidWidgetLayout
      content={formatWidget(data, now, colors)}
      size={widthDp < MIN_MEDIUM_WIDTH_DP ? 'small' : 'medium'}
    />
  );
  return {
    light: renderLayout(LIGHT_PALETTE),
    dark: renderLayout(DARK_PALETTE),
  };
}
