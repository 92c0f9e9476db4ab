import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { SELL_RESERVE_SOC } from '@/domain/planner/directives';
import { SPACING } from '@/theme/metrics';

import { describeRuleIssue } from './describeRuleIssue';
import type { RuleSectionProps } from './RuleSectionProps';

const FIELDS = ['socAbove', 'socBelow'] as const;

export function RuleConditionSection({
  draft,
  issues,
  onChange,
}: RuleSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('rules.condition.title')} />
      <Card>
        <Text variant="caption">
          {t(`rules.actions.${draft.action}.condition`, {
            reserveSoc: SELL_RESERVE_SOC,
          })}
        </Text>
        <View style={styles.row}>
          {FIELDS.map(field => (
            <TextField
              key={field}
              label={t(`rules.condition.${field}`)}
              placeholder={t('rules.condition.any')}
              unit="%"
              inputMode="numeric"
              value={draft[field]}
              error={describeRuleIssue(field, draft, issues)}
              onChangeText={text => onChange({ [field]: text })}
              style={styles.field}
            />
          ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING },
  field: { flex: 1 },
});
