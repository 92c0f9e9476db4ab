import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import {
  findPlanningBlocker,
  hasPlanningGoal,
} from '@/domain/automation/blockers';
import { usePlanOperation } from '@/hooks/usePlanOperation';
import { replan } from '@/operations/automation/replan';
import type { PlanningBlocker } from '@/types/automation';

import type { AutomationProps } from './AutomationProps';

const BLOCKER_ICONS: Record<PlanningBlocker, IconName> = {
  unsupported: 'clock-remove-outline',
  independent: 'call-split',
  detailsMissing: 'battery-unknown',
  noReading: 'access-point-off',
};

/** Says why there is no plan, and what to do about it. */
export function UnplannedState({ records }: AutomationProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const retry = usePlanOperation((services, id) => replan(services, id));
  const retryAction = { label: t('common.retry'), onPress: retry.mutate };
  const blocker = findPlanningBlocker(records);

  if (blocker) {
    const actions = {
      unsupported: undefined,
      independent: undefined,
      noReading: retryAction,
      detailsMissing: {
        label: t('automation.blockers.detailsMissing.action'),
        onPress: () => navigation.navigate('PlantDetails'),
      },
    };
    return (
      <EmptyState
        icon={BLOCKER_ICONS[blocker]}
        title={t(`automation.blockers.${blocker}.title`)}
        message={t(`automation.blockers.${blocker}.message`)}
        action={actions[blocker]}
      />
    );
  }
  if (hasPlanningGoal(records)) {
    return (
      <EmptyState
        icon="cloud-alert-outline"
        color="warning"
        title={t('common.loadFailed')}
        message={t(`errors.${records.state.checkFailure ?? 'unexpected'}`)}
        action={retryAction}
      />
    );
  }
  return (
    <EmptyState
      icon="auto-fix"
      title={t('automation.noTariff.title')}
      message={t('automation.noTariff.message')}
      action={{
        label: t('automation.noTariff.action'),
        onPress: () => navigation.navigate('Tariff'),
      }}
    />
  );
}
