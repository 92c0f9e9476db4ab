import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { TextField } from '@/components/ui/TextField';
import {
  CHARGE_CURRENT_RANGE_A,
  parseChargeCurrent,
} from '@/domain/plant/parseChargeCurrent';
import { useFormatters } from '@/hooks/useFormatters';
import type { BaselineConsent, OverrideKind } from '@/types/control';

interface BaselineSheetProps {
  kind: OverrideKind;
  ratedPowerW: number;
  onConfirm: (consent: BaselineConsent) => void;
  onCancel: () => void;
}

/** Holds its own text: a value passed through the portal arrives a render late. */
function CurrentField({
  onChange,
}: {
  onChange: (currentA: number | undefined) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const field = t('dashboard.overrides.baseline.current');
  const { fault } = parseChargeCurrent(text);
  return (
    <Card>
      <TextField
        label={field}
        unit="A"
        inputMode="numeric"
        value={text}
        error={
          fault && fault !== 'required'
            ? t(`input.${fault}`, { field, ...CHARGE_CURRENT_RANGE_A })
            : undefined
        }
        onChangeText={nextText => {
          setText(nextText);
          onChange(parseChargeCurrent(nextText).value);
        }}
      />
    </Card>
  );
}

/** Asks what to restore when a toggle was turned off outside the app. */
export function BaselineSheet({
  kind,
  ratedPowerW,
  onConfirm,
  onCancel,
}: BaselineSheetProps): ReactElement {
  const { t } = useTranslation();
  const power = useFormatters().formatPower(ratedPowerW);
  const [chargeCurrentA, setChargeCurrentA] = useState<number>();
  const needsCurrent = kind === 'charge';
  return (
    <ConfirmSheet
      title={t(`dashboard.overrides.baseline.${kind}.title`)}
      message={t(`dashboard.overrides.baseline.${kind}.message`, { power })}
      confirmLabel={t(`dashboard.overrides.baseline.${kind}.confirm`)}
      isConfirmDisabled={needsCurrent && chargeCurrentA === undefined}
      onConfirm={() => onConfirm({ chargeCurrentA })}
      onCancel={onCancel}
    >
      {needsCurrent && <CurrentField onChange={setChargeCurrentA} />}
    </ConfirmSheet>
  );
}
