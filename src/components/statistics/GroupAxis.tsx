import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getGroupCenter } from '@/domain/statistics/barChart';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { PILL_RADIUS, SPACING } from '@/theme/metrics';
import { clamp } from '@/utils/math';

import type { ChartGroup } from './chartGroups';

/** Axis labels have fixed positions, so larger text would overlap. */
export const MAX_AXIS_FONT_SCALE = 1.3;

const TICK_WIDTH = 48;
const PILL_WIDTH = 104;

interface GroupAxisProps {
  groups: ChartGroup[];
  width: number;
  selectedIndex: number | undefined;
}

/** The tick labels below a plot, or the name of the selected group. */
export function GroupAxis({
  groups,
  width,
  selectedIndex,
}: GroupAxisProps): ReactElement {
  const styles = useStyles();
  const getCenter = (index: number): number =>
    getGroupCenter(index, groups.length, width);
  if (selectedIndex !== undefined) {
    const left = clamp(
      getCenter(selectedIndex) - PILL_WIDTH / 2,
      -SPACING,
      width + 3 * SPACING - PILL_WIDTH,
    );
    return (
      <View style={styles.axis}>
        <View style={[styles.pill, { left }]}>
          <Text
            variant="small"
            color="inverseOnSurface"
            align="center"
            maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
          >
            {groups[selectedIndex]?.label}
          </Text>
        </View>
      </View>
    );
  }
  return (
    <View style={styles.axis}>
      {groups.map(
        ({ tickLabel }, index) =>
          tickLabel && (
            <Text
              key={index}
              variant="small"
              color="onSurfaceVariant"
              align="center"
              maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
              style={[styles.tick, { left: getCenter(index) - TICK_WIDTH / 2 }]}
            >
              {tickLabel}
            </Text>
          ),
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  axis: { height: 20 },
  tick: { position: 'absolute', top: 7, width: TICK_WIDTH },
  pill: {
    position: 'absolute',
    top: 4,
    width: PILL_WIDTH,
    paddingVertical: 3,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.inverseSurface,
  },
}));
