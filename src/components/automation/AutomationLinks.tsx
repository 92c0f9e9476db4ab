import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useTariffName } from '@/hooks/useTariffName';

import type { AutomationProps } from './AutomationProps';
import { RestoreScheduleRow } from './RestoreScheduleRow';

export function AutomationLinks({ records }: AutomationProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tariffName = useTariffName();
  const ruleCount = records.rules.filter(rule => rule.enabled).length;
  return (
    <ListGroup title={t('automation.links.title')}>
      <ListRow
        icon="tag-outline"
        iconColor="gridImport"
        title={t('automation.links.tariff')}
        description={tariffName ?? t('automation.links.noTariff')}
        onPress={() => navigation.navigate('Tariff')}
      />
      <ListRow
        icon="format-list-numbered"
        title={t('automation.links.rules')}
        description={t('automation.links.ruleCount', { count: ruleCount })}
        onPress={() => navigation.navigate('Rules')}
      />
      <ListRow
        icon="history"
        iconColor="onSurfaceVariant"
        title={t('automation.activity.title')}
        description={t('automation.links.activityDescription')}
        onPress={() => navigation.navigate('Activity')}
      />
      {records.manualSchedule && <RestoreScheduleRow />}
    </ListGroup>
  );
}
