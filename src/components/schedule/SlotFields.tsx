import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TimeField } from '@/components/ui/TimeField';
import type { SlotForm, TypedSlotField } from '@/domain/schedule/parseSlotForm';
import { createSlotForm, parseSlotForm } from '@/domain/schedule/parseSlotForm';
import {
  getSlotEnd,
  MAX_SOC,
  replaceSlot,
  SLOT_STEP_MINUTES,
} from '@/domain/schedule/slots';
import {
  getMinTargetSoc,
  validateSchedule,
} from '@/domain/schedule/validateSchedule';
import { useFormatters } from '@/hooks/useFormatters';
import type { ScheduleLimits, ScheduleSlot } from '@/types/schedule';

import { describeFault } from './describeFault';
import { ACTION_STYLES, describeSlot } from './describeSlot';
import { SliderField } from './SliderField';

export interface SlotEditorProps {
  /** The table before this edit, and the slot to edit. */
  initialSlots: ScheduleSlot[];
  initialSlot: ScheduleSlot;
  limits: ScheduleLimits;
  inverterCount: number;
}

const POWER_STEP_W = 100;

/** Holds the text itself, since a value that crosses the portal moves the caret. */
export function SlotFields({
  initialSlots,
  initialSlot,
  limits,
  inverterCount,
  onChange,
}: SlotEditorProps & { onChange: (form: SlotForm) => void }): ReactElement {
  const { t } = useTranslation();
  const { formatPower } = useFormatters();
  const [form, setForm] = useState(() => createSlotForm(initialSlot));
  const { slot, inputFaults } = parseSlotForm(form, initialSlot);
  const slots = replaceSlot(initialSlots, slot);
  const { action, color } = describeSlot(slot);
  const faults = validateSchedule(slots, limits);

  function updateForm(patch: Partial<SlotForm>): void {
    setForm({ ...form, ...patch });
    onChange({ ...form, ...patch });
  }

  function getError(field: TypedSlotField): string | undefined {
    const inputFault = inputFaults[field];
    if (inputFault) {
      return inputFault === 'notOnStep'
        ? t('schedule.fault.notOnStep')
        : t(`input.${inputFault}`, { field: t(`schedule.slot.${field}`) });
    }
    const fault = faults.find(
      other => other.slotIndex === slot.index && other.field === field,
    );
    return fault && describeFault(fault, slots, limits);
  }

  /** Starting too late is a fault of the next slot. */
  function getLateStartError(): string | undefined {
    const nextSlot = slots.find(({ index }) => index === slot.index + 1);
    const isLate = faults.some(
      ({ slotIndex, field }) =>
        slotIndex === nextSlot?.index && field === 'start',
    );
    return isLate
      ? t('schedule.fault.startBefore', {
          index: nextSlot?.index,
          start: nextSlot?.start,
        })
      : undefined;
  }

  return (
    <>
      <Card>
        <TimeField
          label={t('schedule.slot.start')}
          value={form.start}
          stepMinutes={SLOT_STEP_MINUTES}
          hint={t('schedule.slot.startHint', { end: getSlotEnd(slots, slot) })}
          error={getError('start') ?? getLateStartError()}
          onChangeText={start => updateForm({ start })}
        />
        <SliderField
          label={t('schedule.slot.targetSoc')}
          unit="%"
          text={form.targetSoc}
          value={slot.targetSoc}
          min={getMinTargetSoc(limits)}
          max={MAX_SOC}
          step={1}
          color={color}
          hint={t(`schedule.slot.targetSocHint.${action}`)}
          error={getError('targetSoc')}
          onChangeText={targetSoc => updateForm({ targetSoc })}
        />
        <SliderField
          label={t('schedule.slot.powerW')}
          unit="W"
          text={form.powerW}
          value={slot.powerW}
          min={0}
          max={limits.ratedPowerW}
          step={POWER_STEP_W}
          color={color}
          hint={
            inverterCount > 1
              ? t('schedule.slot.parallelPowerHint', {
                  total: formatPower(inverterCount * slot.powerW),
                })
              : t('schedule.slot.powerHint')
          }
          error={getError('powerW')}
          onChangeText={powerW => updateForm({ powerW })}
        />
      </Card>
      <ListGroup>
        <SwitchRow
          title={t('schedule.slot.gridCharge')}
          description={t('schedule.slot.gridChargeHint')}
          icon={ACTION_STYLES.charge.icon}
          iconColor={ACTION_STYLES.charge.color}
          isOn={form.gridCharge}
          onChange={gridCharge => updateForm({ gridCharge })}
        />
        {(limits.supportsSell || form.sell) && (
          <SwitchRow
            title={t('schedule.slot.sell')}
            description={t('schedule.slot.sellHint')}
            icon={ACTION_STYLES.sell.icon}
            iconColor={ACTION_STYLES.sell.color}
            isOn={form.sell}
            onChange={sell => updateForm({ sell })}
          />
        )}
      </ListGroup>
    </>
  );
}
