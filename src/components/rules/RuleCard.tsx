import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { IconButton } from '@/components/ui/IconButton';
import { Switch } from '@/components/ui/Switch';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { listPhoneDependencies } from '@/domain/rules/listPhoneDependencies';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useServices } from '@/hooks/useServices';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';
import type { Rule } from '@/types/rule';

import { describeRule } from './describeRule';
import { RULE_STYLES } from './ruleStyles';
import { RuleWindowBar } from './RuleWindowBar';

interface RuleCardProps {
  rule: Rule;
  /** Says which higher rule overrides this one. */
  overrideNote?: string;
  isReadOnly: boolean;
  onEdit: () => void;
  onSwitch: (enabled: boolean) => void;
  onOpenMenu: () => void;
}

export const DRAG_DELAY_MS = 250;

function RuleStatusTag({ rule }: { rule: Rule }): ReactElement {
  const { t } = useTranslation();
  if (!rule.enabled) {
    return <Tag label={t('rules.list.off')} color="onSurfaceVariant" />;
  }
  return listPhoneDependencies(rule).length > 0 ? (
    <Tag label={t('rules.runs.phone')} icon="cellphone" color="warning" />
  ) : (
    <Tag label={t('rules.runs.inverter')} icon="check" />
  );
}

export function RuleCard({
  rule,
  overrideNote,
  isReadOnly,
  onEdit,
  onSwitch,
  onOpenMenu,
}: RuleCardProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const isNarrow = useIsNarrowWindow();
  const drag = useReorderableDrag();
  const sentence = describeRule(rule);
  const { icon, color: actionColor } = RULE_STYLES[rule.action];
  const color = rule.enabled ? actionColor : 'outline';

  function startDrag(): void {
    haptics.playSelection();
    drag();
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touchable
          aria-label={sentence}
          accessibilityHint={t('rules.list.editHint')}
          onPress={onEdit}
          delayLongPress={DRAG_DELAY_MS}
          onLongPress={isReadOnly ? undefined : startDrag}
          style={[styles.row, styles.fill]}
        >
          {!isNarrow && <IconBadge name={icon} color={color} />}
          <Text
            variant="strong"
            color={rule.enabled ? 'onSurface' : 'onSurfaceVariant'}
            style={styles.fill}
          >
            {sentence}
          </Text>
        </Touchable>
        <Switch
          label={sentence}
          isOn={rule.enabled}
          isDisabled={isReadOnly}
          onChange={onSwitch}
        />
      </View>
      <RuleWindowBar rule={rule} color={color} height={6} />
      {overrideNote && (
        <View style={styles.note}>
          <Icon name="layers-outline" color="warning" size={18} />
          <Text variant="caption" color="warning" style={styles.fill}>
            {overrideNote}
          </Text>
        </View>
      )}
      <View style={styles.footer}>
        <View style={styles.status}>
          <RuleStatusTag rule={rule} />
        </View>
        <IconButton
          icon="dots-horizontal"
          color="onSurfaceVariant"
          label={t('rules.menu.open', { sentence })}
          isDisabled={isReadOnly}
          onPress={onOpenMenu}
        />
        <Touchable
          aria-label={t('rules.list.move', { sentence })}
          disabled={isReadOnly}
          delayLongPress={DRAG_DELAY_MS}
          onLongPress={startDrag}
          onPress={onOpenMenu}
          style={styles.handle}
        >
          <Icon
            name="drag-horizontal-variant"
            color={isReadOnly ? 'idle' : 'onSurfaceVariant'}
            size={24}
          />
        </Touchable>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginBottom: SPACING,
    paddingTop: 1.5 * SPACING,
    paddingBottom: SPACING / 2,
  },
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1.5 * SPACING,
  },
  fill: { flex: 1 },
  note: { flexDirection: 'row', gap: SPACING },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACING,
    marginRight: -SPACING,
  },
  status: { flex: 1, alignItems: 'flex-start' },
  handle: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
