import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useAppTheme } from '@/theme/themes';

import { CHART_HEIGHT, LABEL_HEIGHT, toBarHeight } from './geometry';

const MARKER_WIDTH = 40;
const LINE_HEIGHT = CHART_HEIGHT + 8;

interface NowMarkerProps {
  x: number;
  /** The line stops above the label of a bar at this SOC. */
  barSoc: number;
}

export function NowMarker({ x, barSoc }: NowMarkerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={[styles.marker, { left: x - MARKER_WIDTH / 2 }]}>
      <Text
        variant="small"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={1.3}
      >
        {t('schedule.timeline.now')}
      </Text>
      <Svg width={2} height={LINE_HEIGHT}>
        <Line
          x1={1}
          x2={1}
          y1={2}
          y2={LINE_HEIGHT - toBarHeight(barSoc) - LABEL_HEIGHT}
          stroke={colors.onSurfaceVariant}
          strokeWidth={1.5}
          strokeDasharray="2 3"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    bottom: 0,
    width: MARKER_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
