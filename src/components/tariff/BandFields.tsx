import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeRangeFields } from '@/components/TimeRangeFields';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import type { BandDraft, BandField } from '@/domain/tariff/bandDraft';
import type { BandIssue } from '@/types/tariff';
import { MINUTES_PER_HALF_HOUR } from '@/utils/halfHours';

import { PRICE_FIELDS } from './chartLayout';
import { describeFieldIssue, getBandFieldLabel } from './describeTariff';

interface BandFieldsProps {
  initialBand: BandDraft;
  /** A new band's empty fields are not yet faults. */
  isNew: boolean;
  issues: BandIssue[];
  onChange: (band: BandDraft) => void;
}

const MINUS_PATTERN = /^\s*[-−–]/;

/** The decimal keypad of iOS has no minus key, so a button changes the sign. */
function toggleSign(text: string): string {
  return MINUS_PATTERN.test(text)
    ? text.replace(MINUS_PATTERN, '')
    : `-${text}`;
}

export function BandFields({
  initialBand,
  isNew,
  issues,
  onChange,
}: BandFieldsProps): ReactElement {
  const { t } = useTranslation();
  // A sheet's portal delivers props one render late, which would move the cursor.
  const [band, setBand] = useState(initialBand);

  function changeBand(changes: Partial<BandDraft>): void {
    const nextBand = { ...band, ...changes };
    setBand(nextBand);
    onChange(nextBand);
  }

  function getError(field: BandField): string | undefined {
    return isNew && band[field] === ''
      ? undefined
      : describeFieldIssue(band, field, issues);
  }

  return (
    <Card>
      <TimeRangeFields
        value={band}
        stepMinutes={MINUTES_PER_HALF_HOUR}
        getError={getError}
        onChange={changeBand}
      />
      {PRICE_FIELDS.map(field => (
        <TextField
          key={field}
          label={getBandFieldLabel(field)}
          unit={t('tariff.band.unit')}
          inputMode="decimal"
          value={band[field]}
          error={getError(field)}
          onChangeText={text => changeBand({ [field]: text })}
          leading={
            <IconButton
              icon="plus-minus-variant"
              color="primary"
              label={t('tariff.band.toggleSign', {
                field: getBandFieldLabel(field),
              })}
              onPress={() => changeBand({ [field]: toggleSign(band[field]) })}
            />
          }
        />
      ))}
    </Card>
  );
}
