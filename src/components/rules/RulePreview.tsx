import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/metrics';
import type { Rule } from '@/types/rule';

import { describeRule } from './describeRule';
import { RULE_STYLES } from './ruleStyles';

export function RulePreview({ rule }: { rule: Rule }): ReactElement {
  const { icon, color } = RULE_STYLES[rule.action];
  return (
    <View role="status" style={styles.preview}>
      <Icon name={icon} color={color} />
      <Text variant="strong" style={styles.sentence}>
        {describeRule(rule)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING,
    padding: SPACING / 2,
  },
  sentence: { flexShrink: 1 },
});
