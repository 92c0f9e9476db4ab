import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { RestrictionNotice } from '@/components/RestrictionNotice';
import { Footnote } from '@/components/ui/Footnote';
import { getRuleOverrides } from '@/domain/rules/rulePriority';
import { useDropHandlers } from '@/hooks/useDropHandlers';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRuleActions } from '@/hooks/useRuleActions';
import { GUTTER, SPACING } from '@/theme/metrics';
import type { Rule } from '@/types/rule';

import { AutomationOffNotice } from './AutomationOffNotice';
import { describeRule } from './describeRule';
import { DRAG_DELAY_MS, RuleCard } from './RuleCard';
import { RuleMenuSheet } from './RuleMenuSheet';

/** The library's advice: just after the long press that starts a drag. */
const PAN_DELAY_MS = DRAG_DELAY_MS + 20;

export function RuleList({
  storedRules,
}: {
  storedRules: Rule[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { rules, switchRule, moveRule, deleteRuleWithUndo } =
    useRuleActions(storedRules);
  const dropHandlers = useDropHandlers(rules, moveRule);
  const [menuRule, setMenuRule] = useState<Rule>();
  const overrides = useMemo(() => getRuleOverrides(rules), [rules]);
  // An immediate pan would take over scrolling and the swipe to go back.
  const [panGesture] = useState(() =>
    Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS),
  );

  function editRule({ id }: Rule): void {
    navigation.navigate('RuleEditor', { ruleId: id });
  }

  function describeOverride({ id }: Rule): string | undefined {
    const override = overrides.get(id);
    const higherRule = rules.find(rule => rule.id === override?.byRuleId);
    return override && higherRule
      ? t(`rules.override.${override.extent}`, {
          sentence: describeRule(higherRule),
        })
      : undefined;
  }

  return (
    <>
      <ReorderableList
        testID="screen-content"
        data={rules}
        // A moved card remounts, which clears its drag offset.
        keyExtractor={({ id, order }) => `${id}:${order}`}
        panGesture={panGesture}
        {...dropHandlers}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <RestrictionNotice />
            <AutomationOffNotice />
            <Footnote text={t('rules.list.priority')} />
          </View>
        }
        ListFooterComponent={<Footnote text={t('rules.list.footnote')} />}
        renderItem={({ item: rule }) => (
          <RuleCard
            rule={rule}
            overrideNote={describeOverride(rule)}
            isReadOnly={isOffline}
            onEdit={() => editRule(rule)}
            onSwitch={enabled => switchRule(rule, enabled)}
            onOpenMenu={() => setMenuRule(rule)}
          />
        )}
      />
      {menuRule && (
        <RuleMenuSheet
          rule={menuRule}
          ruleCount={rules.length}
          onEdit={() => editRule(menuRule)}
          onMove={order => moveRule(menuRule, order)}
          onDelete={() => deleteRuleWithUndo(menuRule)}
          onClose={() => setMenuRule(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: GUTTER,
    paddingTop: SPACING / 2,
    paddingBottom: GUTTER,
  },
  header: { gap: SPACING, paddingBottom: SPACING },
});
