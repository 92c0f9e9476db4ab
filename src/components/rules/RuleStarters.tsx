import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

import { describeRule } from './describeRule';
import { RULE_STYLES } from './ruleStyles';
import { createRule, RULE_TEMPLATES } from './ruleTemplates';

/** The empty state of the rule list. */
export function RuleStarters(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <EmptyState
        icon="format-list-numbered"
        title={t('rules.empty.title')}
        message={t('rules.empty.message')}
      />
      <ListGroup title={t('rules.empty.starters')}>
        {RULE_TEMPLATES.map(({ name, values }) => {
          const rule = createRule(values);
          return (
            <ListRow
              key={name}
              icon={RULE_STYLES[rule.action].icon}
              iconColor={RULE_STYLES[rule.action].color}
              title={t(`rules.templates.${name}`)}
              description={describeRule(rule)}
              onPress={() =>
                navigation.navigate('RuleEditor', { template: values })
              }
            />
          );
        })}
      </ListGroup>
    </>
  );
}
