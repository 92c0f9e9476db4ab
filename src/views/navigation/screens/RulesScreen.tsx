import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingScreen } from '@/components/LoadingScreen';
import { RestrictionNotice } from '@/components/RestrictionNotice';
import { RuleList } from '@/components/rules/RuleList';
import { RuleStarters } from '@/components/rules/RuleStarters';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { ruleRepository } from '@/database/ruleRepository';
import { MAX_RULE_COUNT } from '@/domain/rules/validateRule';
import { usePlant } from '@/hooks/usePlant';
import { usePlantRecord } from '@/hooks/useRecord';
import type { StackScreenProps } from '@/types/navigation';

export function RulesScreen({
  navigation,
}: StackScreenProps<'Rules'>): ReactElement {
  const { t } = useTranslation();
  const plant = usePlant();
  const storedRules = usePlantRecord(ruleRepository);
  const title = t('rules.title');
  if (storedRules === undefined) {
    return <LoadingScreen title={title} />;
  }
  const rules = storedRules ?? [];
  const isEmpty = rules.length === 0;
  const isFull = rules.length >= MAX_RULE_COUNT;
  return (
    <Screen
      isScrollable={isEmpty}
      header={
        <ScreenHeader hasBackButton title={title} subtitle={plant.name} />
      }
      footer={
        <>
          {isFull && (
            <Text variant="caption" align="center">
              {t('errors.ruleLimitReached')}
            </Text>
          )}
          <Button
            icon="plus"
            label={t('rules.add')}
            isDisabled={isFull}
            onPress={() => navigation.navigate('RuleEditor', {})}
          />
        </>
      }
    >
      {isEmpty ? (
        <>
          <RestrictionNotice />
          <RuleStarters />
        </>
      ) : (
        <RuleList storedRules={rules} />
      )}
    </Screen>
  );
}
