import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityList } from '@/components/automation/ActivityList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { usePlant } from '@/hooks/usePlant';

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const { name } = usePlant();
  return (
    <Screen
      header={
        <ScreenHeader
          hasBackButton
          title={t('automation.activity.title')}
          subtitle={name}
        />
      }
    >
      <ActivityList />
    </Screen>
  );
}
