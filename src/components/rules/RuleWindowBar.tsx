import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { PILL_RADIUS } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { useAppTheme } from '@/theme/themes';
import type { Rule } from '@/types/rule';
import { MINUTES_PER_DAY } from '@/utils/clockTime';
import { listDaySegments } from '@/utils/listDaySegments';

interface RuleWindowBarProps {
  rule: Rule;
  color: ColorName;
  height: number;
}

/** The rule's window on a track from midnight to midnight. */
export function RuleWindowBar({
  rule,
  color,
  height,
}: RuleWindowBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const hasWindow = rule.start && rule.end && rule.start !== rule.end;
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      {(hasWindow ? listDaySegments(rule) : []).map(
        ({ startMinute, minuteCount }) => (
          <View
            key={startMinute}
            style={[
              styles.segment,
              {
                left: `${(100 * startMinute) / MINUTES_PER_DAY}%`,
                width: `${(100 * minuteCount) / MINUTES_PER_DAY}%`,
                backgroundColor: colors[color],
              },
            ]}
          />
        ),
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { borderRadius: PILL_RADIUS, backgroundColor: colors.surfaceVariant },
  segment: {
    position: 'absolute',
    height: '100%',
    minWidth: 3,
    borderRadius: PILL_RADIUS,
  },
}));
