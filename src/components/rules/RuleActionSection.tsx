import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { RadioRow } from '@/components/ui/RadioRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { RULE_ACTIONS } from '@/domain/rules/validateRule';

import type { RuleSectionProps } from './RuleSectionProps';
import { RULE_STYLES } from './ruleStyles';

export function RuleActionSection({
  draft,
  onChange,
}: RuleSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ListGroup title={t('rules.editor.what')}>
        {RULE_ACTIONS.map(action => (
          <RadioRow
            key={action}
            icon={RULE_STYLES[action].icon}
            iconColor={RULE_STYLES[action].color}
            title={t(`rules.actions.${action}.title`)}
            description={t(`rules.actions.${action}.description`)}
            isSelected={action === draft.action}
            onPress={() => onChange({ action })}
          />
        ))}
      </ListGroup>
      {draft.action === 'blockExport' && (
        <ListGroup>
          <SwitchRow
            icon="solar-power-variant"
            iconColor="solar"
            title={t('rules.blockSolar.title')}
            description={t('rules.blockSolar.description')}
            isOn={draft.blocksSolar}
            onChange={blocksSolar => onChange({ blocksSolar })}
          />
        </ListGroup>
      )}
    </>
  );
}
