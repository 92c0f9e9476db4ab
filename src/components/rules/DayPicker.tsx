import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ALL_DAYS } from '@/domain/rules/ruleWindow';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { MIN_TARGET_SIZE, PILL_RADIUS, SPACING } from '@/theme/metrics';

import { DAY_GROUPS, findDayGroup, formatWeekday } from './describeRule';

interface DayPickerProps {
  days: number[];
  isInvalid: boolean;
  onChange: (days: number[]) => void;
}

export function DayPicker({
  days,
  isInvalid,
  onChange,
}: DayPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // In a narrow window, seven full-size targets need two rows.
  const isNarrow = useIsNarrowWindow();

  function toggleDay(toggledDay: number): void {
    onChange(
      ALL_DAYS.filter(day =>
        day === toggledDay ? !days.includes(day) : days.includes(day),
      ),
    );
  }

  return (
    <View>
      <View role="group" aria-label={t('rules.days.label')} style={styles.row}>
        {ALL_DAYS.map(day => {
          const isSelected = days.includes(day);
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-label={formatWeekday(day, 'long')}
              aria-checked={isSelected}
              onPress={() => toggleDay(day)}
              style={[styles.target, isNarrow ? styles.quarter : styles.fill]}
            >
              <View
                style={[
                  styles.day,
                  isSelected && styles.selectedDay,
                  isInvalid && styles.invalidDay,
                ]}
              >
                <Text
                  variant="label"
                  color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
                  maxFontSizeMultiplier={1.3}
                >
                  {formatWeekday(day, 'short')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      <View style={styles.row}>
        {DAY_GROUPS.map(group => {
          const isSelected = group === findDayGroup(days);
          return (
            <Touchable
              key={group.name}
              onPress={() => onChange([...group.days])}
              style={[styles.target, styles.fill, styles.groupTarget]}
            >
              <View style={[styles.group, isSelected && styles.selectedGroup]}>
                <Text
                  variant="label"
                  align="center"
                  maxFontSizeMultiplier={1.2}
                  color={isSelected ? 'primary' : 'onSurfaceVariant'}
                >
                  {t(`rules.days.${group.name}`)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -SPACING,
  },
  target: { minHeight: MIN_TARGET_SIZE, padding: 2 },
  fill: { flex: 1 },
  quarter: { width: '25%' },
  day: {
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: colors.outlineVariant,
  },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
  invalidDay: { borderColor: colors.error },
  groupTarget: { justifyContent: 'flex-end' },
  group: {
    paddingVertical: SPACING,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.background,
  },
  selectedGroup: { backgroundColor: colors.primaryContainer },
}));
