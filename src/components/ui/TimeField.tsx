import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toClockTime, toMinuteOfDay } from '@/utils/clockTime';
import { parseClockTime } from '@/utils/parseInput';

import { IconButton } from './IconButton';
import type { TextFieldProps } from './TextField';
import { TextField } from './TextField';

interface TimeFieldProps extends TextFieldProps {
  /** The text as typed. Read it with `parseClockTime`. */
  value: string;
  onChangeText: (text: string) => void;
  /** Adds buttons that move the time to the previous and the next step. */
  stepMinutes?: number;
}

/** A typed clock time, which is tidied to `HH:MM` when it loses the focus. */
export function TimeField({
  stepMinutes,
  ...fieldProps
}: TimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { label, value, onChangeText } = fieldProps;
  const time = parseClockTime(value).value;

  function renderStepButton(direction: -1 | 1): ReactElement | undefined {
    if (!stepMinutes) {
      return undefined;
    }
    const stepCount = toMinuteOfDay(time ?? '00:00') / stepMinutes;
    const nextStepCount =
      direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
    return (
      <IconButton
        icon={direction > 0 ? 'plus' : 'minus'}
        color="primary"
        label={t(direction > 0 ? 'common.later' : 'common.earlier', {
          field: label,
          count: stepMinutes,
        })}
        onPress={() => onChangeText(toClockTime(nextStepCount * stepMinutes))}
      />
    );
  }

  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      textAlign="center"
      {...fieldProps}
      leading={renderStepButton(-1)}
      trailing={renderStepButton(1)}
      onBlur={() => time && time !== value && onChangeText(time)}
    />
  );
}
