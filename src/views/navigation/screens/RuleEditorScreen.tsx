import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingScreen } from '@/components/LoadingScreen';
import { RuleForm } from '@/components/rules/RuleForm';
import { createRule } from '@/components/rules/ruleTemplates';
import { ruleRepository } from '@/database/ruleRepository';
import { usePlantRecord } from '@/hooks/useRecord';
import type { StackScreenProps } from '@/types/navigation';

export function RuleEditorScreen({
  route,
}: StackScreenProps<'RuleEditor'>): ReactElement {
  const { t } = useTranslation();
  const { ruleId, template } = route.params;
  const rules = usePlantRecord(ruleRepository);
  const [newRule] = useState(() => createRule(template));
  const title = t(ruleId ? 'rules.editor.editTitle' : 'rules.editor.newTitle');
  if (rules === undefined) {
    return <LoadingScreen title={title} />;
  }
  const rule = rules?.find(({ id }) => id === ruleId) ?? newRule;
  return <RuleForm title={title} initialRule={rule} />;
}
