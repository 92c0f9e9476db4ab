import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayAxis } from '@/components/DayAxis';
import { TimeRangeFields } from '@/components/TimeRangeFields';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/metrics';

import { DayPicker } from './DayPicker';
import { describeRuleIssue } from './describeRuleIssue';
import type { RuleSectionProps } from './RuleSectionProps';
import { RULE_STYLES } from './ruleStyles';
import { RuleWindowBar } from './RuleWindowBar';

const STEP_MINUTES = 5;

export function RuleTimeSection({
  draft,
  rule,
  issues,
  onChange,
}: RuleSectionProps): ReactElement {
  const { t } = useTranslation();
  const hasNoDays = issues.some(({ field }) => field === 'days');
  const crossesMidnight = rule.end > '00:00' && rule.end < rule.start;
  return (
    <>
      <SectionTitle title={t('rules.editor.when')} />
      <Card>
        <DayPicker
          days={draft.days}
          isInvalid={hasNoDays}
          onChange={days => onChange({ days })}
        />
        {hasNoDays && (
          <Text role="alert" variant="caption" color="error">
            {t('rules.issue.noDays')}
          </Text>
        )}
        <TimeRangeFields
          value={draft}
          stepMinutes={STEP_MINUTES}
          getError={field => describeRuleIssue(field, draft, issues)}
          onChange={onChange}
        />
        <View style={styles.timeline}>
          <RuleWindowBar
            rule={rule}
            color={RULE_STYLES[rule.action].color}
            height={12}
          />
          <DayAxis />
        </View>
        {crossesMidnight && (
          <Text variant="caption">
            {t('rules.editor.crossesMidnight', { end: rule.end })}
          </Text>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: 6, marginTop: SPACING / 2 },
});
