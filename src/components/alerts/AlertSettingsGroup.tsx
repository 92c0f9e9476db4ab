import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSkeleton } from '@/components/ui/CardSkeletons';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { AlertThreshold } from '@/domain/alerts/alertSettings';
import { useAlertSettings } from '@/hooks/useAlertSettings';
import { useFormatters } from '@/hooks/useFormatters';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useOperation } from '@/hooks/useOperation';
import { updateAlertSettings } from '@/operations/alerts/alertSettings';

import { ALERT_ICONS } from './alertIcons';
import { TestAlertRow } from './TestAlertRow';
import { ThresholdSheet } from './ThresholdSheet';

export function AlertSettingsGroup(): ReactElement {
  const { t } = useTranslation();
  const { formatPower } = useFormatters();
  const settings = useAlertSettings();
  const { requestPermission } = useNotificationPermission();
  const [editedThreshold, setEditedThreshold] = useState<AlertThreshold>();
  const update = useOperation(updateAlertSettings, {
    onSuccess: (_, changes) => {
      setEditedThreshold(undefined);
      if (changes.systemEvents !== false) {
        requestPermission();
      }
    },
  });
  if (!settings) {
    return <ListSkeleton rowCount={4} />;
  }
  return (
    <>
      <ListGroup>
        <ListRow
          {...ALERT_ICONS.lowBattery}
          title={t('alerts.settings.lowSoc.title')}
          description={t('alerts.settings.lowSoc.value', {
            threshold: settings.lowSoc,
          })}
          onPress={() => setEditedThreshold('lowSoc')}
        />
        <ListRow
          {...ALERT_ICONS.highLoad}
          title={t('alerts.settings.highLoadW.title')}
          description={t('alerts.settings.highLoadW.value', {
            threshold: formatPower(settings.highLoadW),
          })}
          onPress={() => setEditedThreshold('highLoadW')}
        />
        <SwitchRow
          {...ALERT_ICONS.fault}
          title={t('alerts.settings.systemEvents.title')}
          description={t('alerts.settings.systemEvents.description')}
          isOn={settings.systemEvents}
          onChange={systemEvents => update.mutate({ systemEvents })}
        />
        <TestAlertRow />
      </ListGroup>
      {editedThreshold && (
        <ThresholdSheet
          threshold={editedThreshold}
          savedValue={settings[editedThreshold]}
          isSaving={update.isPending}
          onSave={value => update.mutate({ [editedThreshold]: value })}
          onClose={() => setEditedThreshold(undefined)}
        />
      )}
    </>
  );
}
