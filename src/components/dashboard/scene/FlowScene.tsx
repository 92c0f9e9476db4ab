import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { G, Path } from 'react-native-svg';

import {
  describeGridFlow,
  getGridColor,
} from '@/components/dashboard/describeFlow';
import { AD_HEIGHT_WITH_MARGINS } from '@/components/pro/DashboardAd';
import { useHasPro } from '@/hooks/useHasPro';
import { usePlantDetails } from '@/hooks/usePlantDetails';
import type { ReadingView } from '@/hooks/useReading';
import { GUTTER } from '@/theme/metrics';
import { useAppTheme } from '@/theme/themes';
import type { PowerFlow } from '@/types/reading';
import { clamp } from '@/utils/math';

import { FlowNode } from './FlowNode';
import { getSceneLayout } from './getSceneLayout';
import { HouseDrawing } from './HouseDrawing';
import { useBatteryCaption } from './useBatteryCaption';

const IDLE_FLOW: PowerFlow = {
  pvW: 0,
  batteryW: 0,
  gridW: 0,
  loadW: 0,
  soc: 0,
};

/** Sets the sun's strength when the array size is unknown. */
const TYPICAL_ARRAY_KWP = 4;

/** The animated house, with the four nodes in its corners. */
export function FlowScene({ view }: { view: ReadingView }): ReactElement {
  const { reading, isStale, isLoading } = view;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isFocused = useIsFocused();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const adHeight = useHasPro() ? 0 : AD_HEIGHT_WITH_MARGINS;
  const arrayKwp = usePlantDetails()?.arrayKwp || TYPICAL_ARRAY_KWP;
  const batteryCaption = useBatteryCaption(reading, isStale);

  const { height, transform, leaderPath, isCompact } = getSceneLayout(
    window.width,
    window.height - insets.top - insets.bottom - adHeight,
  );
  const flow = reading ?? IDLE_FLOW;
  const nodeState = { isCompact, isStale, isLoading };

  return (
    <View style={[styles.scene, { height }]}>
      <Svg aria-hidden width={window.width} height={height}>
        <G transform={transform} opacity={isStale || !reading ? 0.45 : 1}>
          <HouseDrawing
            flow={flow}
            sunStrength={clamp(flow.pvW / (arrayKwp * 1000), 0, 1)}
            isMoving={isFocused && !isStale}
          />
        </G>
        <Path
          d={leaderPath}
          fill="none"
          stroke={colors.outline}
          strokeWidth={0.8}
          opacity={0.7}
        />
      </Svg>
      <FlowNode
        {...nodeState}
        row="top"
        column="left"
        label={t('dashboard.nodes.solar')}
        color="solar"
        powerW={reading?.pvW}
      />
      <FlowNode
        {...nodeState}
        row="top"
        column="right"
        label={t('dashboard.nodes.home')}
        color="home"
        powerW={reading?.loadW}
      />
      <FlowNode
        {...nodeState}
        row="bottom"
        column="left"
        label={
          reading
            ? t('dashboard.nodes.batteryWithSoc', { soc: Math.round(flow.soc) })
            : t('dashboard.nodes.battery')
        }
        color="battery"
        powerW={reading?.batteryW}
        caption={batteryCaption}
      />
      <FlowNode
        {...nodeState}
        row="bottom"
        column="right"
        label={t('dashboard.nodes.grid')}
        color={getGridColor(flow.gridW)}
        powerW={reading?.gridW}
        caption={reading && describeGridFlow(flow.gridW)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { marginHorizontal: -GUTTER, marginBottom: 4 },
});
