import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import type { BandDraft } from '@/domain/tariff/bandDraft';
import { trimOverlappingBands } from '@/domain/tariff/bandDraft';
import { listBandIssues } from '@/domain/tariff/tariffDraft';
import { SPACING } from '@/theme/metrics';

import { BandFields } from './BandFields';
import { describeCoverageIssue } from './describeTariff';
import { PriceChart } from './PriceChart';
import type { TariffSectionProps } from './TariffSectionProps';

interface BandSheetProps extends TariffSectionProps {
  initialBand: BandDraft;
  isNew: boolean;
  onRemove: () => void;
  onClose: () => void;
}

/** Edits one band in place, so that closing the sheet loses nothing. */
export function BandSheet({
  draft: { bands, timeBasis },
  check,
  onChange,
  initialBand,
  isNew,
  onRemove,
  onClose,
}: BandSheetProps): ReactElement {
  const { t } = useTranslation();
  const bandIndex = bands.findIndex(({ id }) => id === initialBand.id);
  const band = bands[bandIndex] ?? initialBand;
  const overlap = check.coverageIssues.find(
    ({ cause, bandIndices }) =>
      cause === 'overlap' && bandIndices.includes(bandIndex),
  );
  return (
    <Sheet
      title={t(isNew ? 'tariff.band.newTitle' : 'tariff.band.editTitle')}
      subtitle={t(`tariff.timeBasis.${timeBasis}.subtitle`)}
      onClose={onClose}
      footer={
        <View style={styles.buttons}>
          <Button
            variant="outlined"
            label={t(isNew ? 'common.discard' : 'tariff.band.remove')}
            onPress={onRemove}
          />
          <Button
            label={t('common.done')}
            onPress={onClose}
            style={styles.done}
          />
        </View>
      }
    >
      <Card style={styles.chart}>
        <PriceChart
          isCompact
          bands={check.validBands}
          coverageIssues={check.coverageIssues}
        />
      </Card>
      {overlap && (
        <Notice
          tone="error"
          message={describeCoverageIssue(overlap)}
          action={{
            label: t('tariff.band.trim'),
            onPress: () =>
              onChange({ bands: trimOverlappingBands(bands, band) }),
          }}
        />
      )}
      <BandFields
        initialBand={initialBand}
        isNew={isNew}
        issues={listBandIssues(check.issues, bandIndex)}
        onChange={nextBand =>
          onChange({
            bands: bands.map(other => (other === band ? nextBand : other)),
          })
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chart: { paddingVertical: 1.5 * SPACING },
  buttons: { flexDirection: 'row', gap: SPACING },
  done: { flex: 1 },
});
