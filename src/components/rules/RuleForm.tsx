import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/EditorScreen';
import type { RuleDraft } from '@/domain/rules/ruleDraft';
import { applyRuleDraft, toRuleDraft } from '@/domain/rules/ruleDraft';
import { validateRule } from '@/domain/rules/validateRule';
import { useOperation } from '@/hooks/useOperation';
import { usePlant } from '@/hooks/usePlant';
import { saveRule } from '@/operations/rules/editRules';
import type { Rule } from '@/types/rule';
import { showToast } from '@/utils/showToast';

import { RuleActionSection } from './RuleActionSection';
import { RuleConditionSection } from './RuleConditionSection';
import { RulePreview } from './RulePreview';
import { RuleRunNotice } from './RuleRunNotice';
import { RuleTimeSection } from './RuleTimeSection';

interface RuleFormProps {
  title: string;
  initialRule: Rule;
}

export function RuleForm({ title, initialRule }: RuleFormProps): ReactElement {
  const { t } = useTranslation();
  const plant = usePlant();
  const [draft, setDraft] = useState(() => toRuleDraft(initialRule));
  const rule = applyRuleDraft(initialRule, draft);
  const issues = validateRule(rule);
  const [firstIssue] = issues;
  const save = useOperation(services => saveRule(services, plant.id, rule), {
    onSuccess: () => showToast('success', t('rules.editor.saved')),
  });
  const onChange = (changes: Partial<RuleDraft>): void =>
    setDraft(current => ({ ...current, ...changes }));
  const sectionProps = { draft, rule, issues, onChange };
  return (
    <EditorScreen
      title={title}
      subtitle={plant.name}
      hasChanges={!isEqual(draft, toRuleDraft(initialRule))}
      blockedReason={
        firstIssue &&
        t('rules.editor.blocked', {
          field: t(`rules.editor.fields.${firstIssue.field}`),
        })
      }
      summary={<RulePreview rule={rule} />}
      saveLabel={t('rules.editor.save')}
      saveStatus={save.status}
      onSave={save.mutate}
    >
      <RuleTimeSection {...sectionProps} />
      <RuleActionSection {...sectionProps} />
      <RuleConditionSection {...sectionProps} />
      <RuleRunNotice rule={rule} />
    </EditorScreen>
  );
}
