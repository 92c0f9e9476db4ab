import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import type { BandDraft } from '@/domain/tariff/bandDraft';
import { parseBandTimes } from '@/domain/tariff/bandDraft';
import type { BandIssue } from '@/types/tariff';
import { formatPrice } from '@/utils/format';
import { parsePrice } from '@/utils/parseInput';

import {
  describeCoverageIssue,
  describeFieldIssue,
  describeTimes,
} from './describeTariff';

interface BandRowProps {
  band: BandDraft;
  /** The issues in which this band takes part. */
  issues: BandIssue[];
  onPress: () => void;
}

function describeIssue(band: BandDraft, issue: BandIssue): string | undefined {
  if ('field' in issue) {
    return describeFieldIssue(band, issue.field, [issue]);
  }
  return 'bandIndices' in issue ? describeCoverageIssue(issue) : undefined;
}

function formatTypedPrice(text: string): string {
  const priceP = parsePrice(text).value;
  return priceP === undefined ? '–' : formatPrice(priceP);
}

export function BandRow({
  band,
  issues: [issue],
  onPress,
}: BandRowProps): ReactElement {
  const { t } = useTranslation();
  const times = parseBandTimes(band);
  const prices = t('tariff.band.prices', {
    importPrice: formatTypedPrice(band.importP),
    exportPrice: formatTypedPrice(band.exportP),
  });
  return (
    <ListRow
      icon={issue ? 'alert-circle-outline' : 'clock-outline'}
      iconColor={issue ? 'error' : 'gridImport'}
      title={times ? describeTimes(times) : t('tariff.band.untimed')}
      description={issue ? describeIssue(band, issue) : prices}
      descriptionColor={issue && 'error'}
      onPress={onPress}
    />
  );
}
