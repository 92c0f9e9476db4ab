import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Slider } from '@/components/ui/Slider';
import { TextField } from '@/components/ui/TextField';
import type { AlertThreshold } from '@/domain/alerts/alertSettings';
import {
  parseThreshold,
  THRESHOLD_LIMITS,
} from '@/domain/alerts/alertSettings';
import { formatNumber } from '@/utils/format';

export interface ThresholdFormProps {
  threshold: AlertThreshold;
  savedValue: number;
  isSaving: boolean;
  onEdit: (hasChanges: boolean) => void;
  onSave: (value: number) => void;
}

/** The load slider spans a home's range. A farm's threshold is typed. */
const INPUTS = {
  lowSoc: {
    unit: '%',
    formatLimit: (soc: number): string => `${soc}%`,
    slider: { ...THRESHOLD_LIMITS.lowSoc, step: 1, color: 'battery' },
  },
  highLoadW: {
    unit: 'W',
    formatLimit: (powerW: number): string => `${formatNumber(powerW)} W`,
    slider: { min: 500, max: 15_000, step: 100, color: 'home' },
  },
} as const;

export function ThresholdForm({
  threshold,
  savedValue,
  isSaving,
  onEdit,
  onSave,
}: ThresholdFormProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(String(savedValue));
  const { value, fault } = parseThreshold(threshold, text);
  const { unit, formatLimit, slider } = INPUTS[threshold];
  const { min, max } = THRESHOLD_LIMITS[threshold];
  const label = t(`alerts.settings.${threshold}.field`);

  function changeText(nextText: string): void {
    setText(nextText);
    onEdit(parseThreshold(threshold, nextText).value !== savedValue);
  }

  function saveValue(): void {
    if (value !== undefined) {
      onSave(value);
    }
  }

  return (
    <>
      <Card>
        <TextField
          label={label}
          unit={unit}
          inputMode="numeric"
          selectTextOnFocus
          value={text}
          hint={t(`alerts.settings.${threshold}.hint`)}
          error={
            fault &&
            t(`input.${fault}`, {
              field: label,
              min: formatLimit(min),
              max: formatLimit(max),
            })
          }
          onChangeText={changeText}
          onSubmitEditing={saveValue}
        />
        <Slider
          {...slider}
          label={t('alerts.settings.slider', { field: label })}
          value={value ?? savedValue}
          onChange={nextValue => changeText(String(nextValue))}
        />
      </Card>
      <Button
        label={t('common.save')}
        isBusy={isSaving}
        isDisabled={fault !== undefined}
        onPress={saveValue}
      />
    </>
  );
}
