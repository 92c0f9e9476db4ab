import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Switch } from '@/components/ui/Switch';
import {
  getAutomationStatus,
  getPauseCause,
} from '@/domain/automation/getAutomationStatus';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { usePlanOperation } from '@/hooks/usePlanOperation';
import { useRestoreSchedule } from '@/hooks/useRestoreSchedule';
import { useWriteRestriction } from '@/hooks/useWriteRestriction';
import {
  disableAutomation,
  startAutomation,
} from '@/operations/automation/changeAutomation';

import type { AutomationProps } from './AutomationProps';
import { ClockCheckSheet } from './ClockCheckSheet';
import { RestoreSheet } from './RestoreSheet';

export function MasterSwitch({ records }: AutomationProps): ReactElement {
  const { t } = useTranslation();
  const { settings, manualSchedule, controls } = records;
  const [question, setQuestion] = useState<'clock' | 'restore'>();
  const restriction = useWriteRestriction();
  const { requestPermission } = useNotificationPermission();
  const { isRestoring } = useRestoreSchedule();
  const start = usePlanOperation(startAutomation);
  const disable = usePlanOperation(disableAutomation);

  const canStart = !restriction && getAutomationStatus(records) === 'preview';
  const hasPlanOnInverter =
    manualSchedule !== undefined &&
    !getPauseCause(records) &&
    !isEqual(manualSchedule.slots, controls?.state.slots);

  function turnOn(): void {
    setQuestion(undefined);
    start.mutate();
    requestPermission();
  }

  function turnOff(): void {
    setQuestion(undefined);
    disable.mutate();
  }

  function handleChange(isOn: boolean): void {
    if (isOn) {
      return settings.isClockConfirmed ? turnOn() : setQuestion('clock');
    }
    return hasPlanOnInverter ? setQuestion('restore') : turnOff();
  }

  return (
    <>
      <Switch
        label={t('automation.title')}
        isOn={settings.isEnabled}
        isBusy={isRestoring}
        isDisabled={!settings.isEnabled && !canStart}
        onChange={handleChange}
      />
      {question === 'clock' && (
        <ClockCheckSheet
          onConfirm={turnOn}
          onCancel={() => setQuestion(undefined)}
        />
      )}
      {question === 'restore' && manualSchedule && (
        <RestoreSheet
          slots={manualSchedule.slots}
          onKeepPlan={turnOff}
          onClose={() => setQuestion(undefined)}
        />
      )}
    </>
  );
}
