import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { BandDraft } from '@/domain/tariff/bandDraft';
import { sortBandDrafts } from '@/domain/tariff/bandDraft';
import { createNextBand, listBandIssues } from '@/domain/tariff/tariffDraft';
import { MAX_BAND_COUNT } from '@/domain/tariff/validateBands';
import type { TimeBasis } from '@/types/tariff';

import { BandRow } from './BandRow';
import { BandSheet } from './BandSheet';
import type { TariffSectionProps } from './TariffSectionProps';

const TIME_BASES: TimeBasis[] = ['local', 'utc'];

export function CustomBands(props: TariffSectionProps): ReactElement {
  const { draft, check, onChange } = props;
  const { t } = useTranslation();
  const [editing, setEditing] = useState<{ band: BandDraft; isNew: boolean }>();
  const isFull = draft.bands.length >= MAX_BAND_COUNT;

  function addBand(): void {
    const band = createNextBand(draft, check);
    onChange({ bands: [...draft.bands, band] });
    setEditing({ band, isNew: true });
  }

  /** Drops a new band in which nothing was typed. */
  function closeSheet(): void {
    const bands = draft.bands.filter(
      band => !(editing?.isNew && isEqual(band, editing.band)),
    );
    onChange({ bands: sortBandDrafts(bands) });
    setEditing(undefined);
  }

  if (draft.bands.length === 0) {
    return (
      <EmptyState
        icon="chart-bar"
        color="gridImport"
        title={t('tariff.custom.emptyTitle')}
        message={t('tariff.custom.emptyMessage')}
        action={{ label: t('tariff.band.add'), onPress: addBand }}
      />
    );
  }
  return (
    <>
      <ListGroup title={t('tariff.custom.bands')}>
        {draft.bands.map((band, index) => (
          <BandRow
            key={band.id}
            band={band}
            issues={listBandIssues(check.issues, index)}
            onPress={() => setEditing({ band, isNew: false })}
          />
        ))}
      </ListGroup>
      <Button
        variant="tonal"
        icon="plus"
        label={t('tariff.band.add')}
        isDisabled={isFull}
        onPress={addBand}
      />
      {isFull && (
        <Footnote text={t('tariff.custom.full', { max: MAX_BAND_COUNT })} />
      )}
      <SectionTitle title={t('tariff.timeBasis.title')} />
      <SegmentedControl
        label={t('tariff.timeBasis.title')}
        options={TIME_BASES.map(value => ({
          value,
          label: t(`tariff.timeBasis.${value}.label`),
        }))}
        value={draft.timeBasis}
        onChange={timeBasis => onChange({ timeBasis })}
      />
      <Footnote text={t(`tariff.timeBasis.${draft.timeBasis}.description`)} />
      {editing && (
        <BandSheet
          {...props}
          initialBand={editing.band}
          isNew={editing.isNew}
          onClose={closeSheet}
          onRemove={() => {
            const { id } = editing.band;
            onChange({ bands: draft.bands.filter(band => band.id !== id) });
            setEditing(undefined);
          }}
        />
      )}
    </>
  );
}
