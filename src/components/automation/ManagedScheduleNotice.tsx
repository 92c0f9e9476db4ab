import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { getPauseCause } from '@/domain/automation/getAutomationStatus';
import { getOwnerSlots } from '@/domain/automation/ownership';
import { useAutomationRecords } from '@/hooks/useAutomationRecords';
import { useRestoreSchedule } from '@/hooks/useRestoreSchedule';

import type { AutomationProps } from './AutomationProps';
import { RestoreSheet } from './RestoreSheet';

function LeftoverPlanNotice({ records }: AutomationProps): ReactElement | null {
  const { t } = useTranslation();
  const { isRestoring } = useRestoreSchedule();
  const [isAsking, setIsAsking] = useState(false);
  const { controls } = records;
  const ownerSlots = controls && getOwnerSlots(records, controls);
  if (!ownerSlots || isEqual(ownerSlots, controls.state.slots)) {
    return null;
  }
  return (
    <>
      <Notice
        icon="auto-fix"
        title={t('automation.managed.leftTitle')}
        message={t('automation.managed.leftMessage')}
        isBusy={isRestoring}
        action={{
          label: t('automation.restore.action'),
          onPress: () => setIsAsking(true),
        }}
      />
      {isAsking && (
        <RestoreSheet slots={ownerSlots} onClose={() => setIsAsking(false)} />
      )}
    </>
  );
}

/** Tells the schedule editor's user whose table the inverter holds. */
export function ManagedScheduleNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useAutomationRecords();
  if (!records?.settings.isEnabled) {
    return records ? <LeftoverPlanNotice records={records} /> : null;
  }
  if (getPauseCause(records)) {
    return (
      <Notice
        tone="warning"
        icon="pause-circle-outline"
        title={t('automation.pause.title')}
        message={t('automation.managed.pausedMessage')}
        action={{
          label: t('automation.managed.open'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Automation' }),
        }}
      />
    );
  }
  return (
    <Notice
      tone="success"
      icon="auto-fix"
      title={t('automation.managed.title')}
      message={t('automation.managed.message')}
    />
  );
}
