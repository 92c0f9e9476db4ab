import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import type { DetailField } from '@/domain/plant/parsePlantDetails';
import {
  getCorrections,
  parsePlantDetails,
} from '@/domain/plant/parsePlantDetails';
import { useOperation } from '@/hooks/useOperation';
import { usePlant } from '@/hooks/usePlant';
import { saveCorrections } from '@/operations/plants/saveCorrections';
import type { PlantDetails } from '@/types/plant';
import { showToast } from '@/utils/showToast';

import { PlantDetailField } from './PlantDetailField';

interface PlantDetailsFormProps {
  header: ReactElement;
  reported: PlantDetails;
  corrections: PlantDetails;
}

const SECTIONS = [
  { title: 'battery', fields: ['batteryKwh', 'chargePowerW'] },
  { title: 'solar', fields: ['arrayKwp', 'lat', 'lon'] },
] as const;

type FieldTexts = Partial<Record<DetailField, string>>;

export function PlantDetailsForm({
  header,
  reported,
  corrections,
}: PlantDetailsFormProps): ReactElement {
  const { t } = useTranslation();
  const plantId = usePlant().id;
  const [edits, setEdits] = useState<FieldTexts>({});

  const storedTexts: FieldTexts = Object.fromEntries(
    Object.entries({ ...reported, ...corrections }).map(([field, value]) => [
      field,
      String(value),
    ]),
  );
  const texts = { ...storedTexts, ...edits };
  const { details, faults } = parsePlantDetails(texts);
  const hasChanges = !isEqual(texts, storedTexts);

  const save = useOperation(
    services =>
      saveCorrections(services, plantId, getCorrections(details, reported)),
    {
      onSuccess: () => {
        setEdits({});
        showToast('success', t('plants.details.saved'));
      },
    },
  );

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('common.save')}
          isBusy={save.isPending}
          isDisabled={!hasChanges || Object.keys(faults).length > 0}
          onPress={save.mutate}
        />
      }
    >
      {SECTIONS.map(({ title, fields }) => (
        <Fragment key={title}>
          <SectionTitle title={t(`plants.details.${title}`)} />
          <Card>
            {fields.map(field => (
              <PlantDetailField
                key={field}
                field={field}
                text={texts[field] ?? ''}
                fault={faults[field]}
                reportedValue={reported[field]}
                onChangeText={text => setEdits({ ...edits, [field]: text })}
              />
            ))}
          </Card>
        </Fragment>
      ))}
      <Footnote text={t('plants.details.footnote')} />
      <UnsavedChangesGuard hasChanges={hasChanges} />
    </Screen>
  );
}
