import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { PeriodSelection } from '@/hooks/usePeriodSelection';
import { GUTTER, MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';
import type { PeriodKind } from '@/types/statistics';

import { describePeriod } from './describePeriod';

const PERIOD_KINDS: PeriodKind[] = ['day', 'week', 'month'];

export function PeriodControls({
  selection,
}: {
  selection: PeriodSelection;
}): ReactElement {
  const { t } = useTranslation();
  const { period, today, isCurrent } = selection;
  const { kind } = period;
  const title = describePeriod(period, today);
  const titleText = (
    <Text
      variant="subheading"
      align="center"
      aria-live="polite"
      style={styles.titleText}
    >
      {title}
    </Text>
  );
  return (
    <View style={styles.controls}>
      <SegmentedControl
        label={t('statistics.periodKind')}
        options={PERIOD_KINDS.map(value => ({
          value,
          label: t(`statistics.kinds.${value}`),
        }))}
        value={kind}
        onChange={selection.setKind}
      />
      <View style={styles.navigation}>
        <IconButton
          icon="chevron-left"
          label={t(`statistics.previous.${kind}`)}
          onPress={selection.showPrevious}
        />
        {isCurrent ? (
          <View style={styles.title}>{titleText}</View>
        ) : (
          <Touchable
            aria-label={`${title}. ${t(`statistics.showCurrent.${kind}`)}`}
            onPress={selection.showCurrent}
            style={styles.title}
          >
            {titleText}
            <Icon name="calendar-today-outline" color="primary" size={18} />
          </Touchable>
        )}
        <IconButton
          icon="chevron-right"
          label={t(`statistics.next.${kind}`)}
          onPress={selection.showNext}
          isDisabled={isCurrent}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: GUTTER,
    paddingTop: SPACING / 2,
    gap: SPACING / 2,
  },
  navigation: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  title: {
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING,
  },
  titleText: { flexShrink: 1 },
});
