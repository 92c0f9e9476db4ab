import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { upsertRule } from '@/domain/rules/ruleList';
import { changeRule, deleteRule, saveRule } from '@/operations/rules/editRules';
import type { Rule } from '@/types/rule';
import { showToast } from '@/utils/showToast';

import { useOperation } from './useOperation';
import { usePlant } from './usePlant';

interface RuleActions {
  /** The stored rules, with a move that is still being stored. */
  rules: Rule[];
  switchRule: (rule: Rule, enabled: boolean) => void;
  moveRule: (rule: Rule, order: number) => void;
  deleteRuleWithUndo: (rule: Rule) => void;
}

export function useRuleActions(storedRules: Rule[]): RuleActions {
  const { t } = useTranslation();
  const plantId = usePlant().id;
  // A dropped card would spring back if the list waited for the database.
  const [movedRule, setMovedRule] = useState<Rule>();

  const switchMutation = useOperation((services, { id, enabled }: Rule) =>
    changeRule(services, plantId, id, { enabled }),
  );
  const moveMutation = useOperation(
    (services, { id, order }: Rule) =>
      changeRule(services, plantId, id, { order }),
    {
      onSuccess: (_, { order }) =>
        AccessibilityInfo.announceForAccessibility(
          t('rules.list.moved', { position: order + 1 }),
        ),
    },
  );
  const restoreMutation = useOperation((services, rule: Rule) =>
    saveRule(services, plantId, rule),
  );
  const deleteMutation = useOperation(
    (services, { id }: Rule) => deleteRule(services, plantId, id),
    {
      onSuccess: (_, rule) =>
        showToast('success', t('rules.list.deleted'), {
          label: t('rules.list.undo'),
          onPress: () => restoreMutation.mutate(rule),
        }),
    },
  );

  return {
    rules: movedRule ? upsertRule(storedRules, movedRule) : storedRules,
    switchRule: (rule, enabled) => switchMutation.mutate({ ...rule, enabled }),
    moveRule: (rule, order) => {
      setMovedRule({ ...rule, order });
      moveMutation.mutate(
        { ...rule, order },
        { onSettled: () => setMovedRule(undefined) },
      );
    },
    deleteRuleWithUndo: deleteMutation.mutate,
  };
}
