import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Skeleton } from '@/components/ui/Skeleton';
import { useWidgetContent } from '@/hooks/useWidgetContent';
import { GUTTER, RADIUS } from '@/theme/metrics';
import type { WidgetSize } from '@/types/widget';

import { Wallpaper } from './Wallpaper';
import { WidgetPreview } from './WidgetPreview';

const SIZES: WidgetSize[] = ['small', 'medium'];
const WALLPAPER_HEIGHT = 230;

export function WidgetPreviewCard(): ReactElement {
  const { t } = useTranslation();
  const content = useWidgetContent();
  const [size, setSize] = useState<WidgetSize>('medium');
  // Less the screen's padding and an equal margin of wallpaper, on both sides.
  const maxWidth = useWindowDimensions().width - 4 * GUTTER;
  return (
    <>
      {content ? (
        <View style={styles.homeScreen}>
          <Wallpaper />
          <View style={styles.widgetArea}>
            <WidgetPreview content={content} size={size} maxWidth={maxWidth} />
          </View>
        </View>
      ) : (
        <Skeleton height={WALLPAPER_HEIGHT} />
      )}
      <SegmentedControl
        label={t('widget.settings.size')}
        options={SIZES.map(value => ({
          value,
          label: t(`widget.settings.${value}`),
        }))}
        value={size}
        onChange={setSize}
      />
    </>
  );
}

const styles = StyleSheet.create({
  homeScreen: {
    height: WALLPAPER_HEIGHT,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  widgetArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
