import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { controlsRepository } from '@/database/controlsRepository';
import { listPhoneDependencies } from '@/domain/rules/listPhoneDependencies';
import { getRuleEffect } from '@/domain/rules/rulePriority';
import { usePlantRecord } from '@/hooks/useRecord';
import type { Rule } from '@/types/rule';

/** Says where the rule runs, or that this inverter cannot follow it. */
export function RuleRunNotice({ rule }: { rule: Rule }): ReactElement {
  const { t } = useTranslation();
  const limits = usePlantRecord(controlsRepository)?.state.limits;
  const dependencies = listPhoneDependencies(rule);
  if (getRuleEffect(rule) === 'sell' && limits?.supportsSell === false) {
    return (
      <Notice
        tone="warning"
        title={t('rules.cannotSell.title')}
        message={t('rules.cannotSell.message')}
      />
    );
  }
  if (dependencies.length === 0) {
    return (
      <Notice
        tone="success"
        title={t('rules.runs.inverter')}
        message={t('rules.runs.inverterMessage')}
      />
    );
  }
  const reasons = dependencies.map(name => t(`rules.runs.reasons.${name}`));
  return (
    <Notice
      tone="warning"
      icon="cellphone"
      title={t('rules.runs.phone')}
      message={t('rules.runs.phoneMessage', {
        reasons: reasons.join(t('rules.runs.reasonSeparator')),
      })}
    />
  );
}
