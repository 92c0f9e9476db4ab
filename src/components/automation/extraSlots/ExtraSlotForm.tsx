import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import { TimeField } from '@/components/ui/TimeField';
import type { ExtraSlotEntry } from '@/domain/automation/extraSlots';
import { useNow } from '@/hooks/useNow';
import { usePlant } from '@/hooks/usePlant';
import { SPACING } from '@/theme/metrics';
import type { Timestamp } from '@/types/time';
import { HOUR_MS } from '@/utils/duration';
import { formatTime } from '@/utils/format';
import { MINUTES_PER_HALF_HOUR } from '@/utils/halfHours';
import { getCalendarDate, toPlantMoment } from '@/utils/plantTime';

import { DayStepper } from './DayStepper';
import type { ExtraSlotTexts } from './parseExtraSlot';
import { parseExtraSlot } from './parseExtraSlot';

interface ExtraSlotFormProps {
  onEdit: () => void;
  onSubmit: (entry: ExtraSlotEntry) => void;
}

/** Suggests the next whole hour. The price is left for the owner to state. */
function createInitialTexts(now: Timestamp, timeZone: string): ExtraSlotTexts {
  const start =
    toPlantMoment(now, timeZone).startOf('hour').valueOf() + HOUR_MS;
  return {
    date: getCalendarDate(start, timeZone),
    start: formatTime(start, timeZone),
    end: formatTime(start + HOUR_MS, timeZone),
    importP: '',
  };
}

export function ExtraSlotForm({
  onEdit,
  onSubmit,
}: ExtraSlotFormProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { timeZone } = usePlant();
  const [texts, setTexts] = useState(() => createInitialTexts(now, timeZone));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { entry, errors } = parseExtraSlot(texts, now, timeZone);
  const visibleErrors = isSubmitted ? errors : {};

  function edit(changes: Partial<ExtraSlotTexts>): void {
    setTexts(current => ({ ...current, ...changes }));
    onEdit();
  }

  function submit(): void {
    setIsSubmitted(true);
    if (entry) {
      onSubmit(entry);
    }
  }

  return (
    <>
      <Card>
        <DayStepper date={texts.date} onChange={date => edit({ date })} />
        <View style={styles.times}>
          {(['start', 'end'] as const).map(field => (
            <TimeField
              key={field}
              label={t(`automation.extraSlots.${field}`)}
              value={texts[field]}
              error={visibleErrors[field]}
              stepMinutes={MINUTES_PER_HALF_HOUR}
              onChangeText={text => edit({ [field]: text })}
              style={styles.time}
            />
          ))}
        </View>
        <TextField
          label={t('automation.extraSlots.importP')}
          unit={t('automation.extraSlots.priceUnit')}
          hint={t('automation.extraSlots.priceHint')}
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          value={texts.importP}
          error={visibleErrors.importP}
          onChangeText={importP => edit({ importP })}
          onSubmitEditing={submit}
        />
      </Card>
      <Button
        label={t('automation.extraSlots.submit')}
        onPress={submit}
        style={styles.submit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: 1.5 * SPACING },
  time: { flexGrow: 1, flexBasis: 150 },
  submit: { marginTop: SPACING },
});
