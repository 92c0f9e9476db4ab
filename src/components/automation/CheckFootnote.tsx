import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote } from '@/components/ui/Footnote';
import { useFormatters } from '@/hooks/useFormatters';

import type { AutomationProps } from './AutomationProps';

export function CheckFootnote({ records }: AutomationProps): ReactElement {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const { checkedAt, appliedAt } = records.state;
  const sentences = [
    checkedAt &&
      t('automation.checks.last', { time: formatRecentTime(checkedAt) }),
    appliedAt &&
      t('automation.checks.lastApplied', { time: formatRecentTime(appliedAt) }),
    t('automation.checks.statement'),
  ];
  return <Footnote text={sentences.filter(Boolean).join(' ')} />;
}
