import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Bars, CANVAS_WIDTH, Label, repeatBar } from './shapes';

const PRICE_BARS = [
  ...repeatBar(2, 62, 'outlineVariant'),
  ...repeatBar(6, 26, 'gridImport'),
  ...repeatBar(13, 62, 'outlineVariant'),
  ...repeatBar(5, 96, 'gridExport'),
  ...repeatBar(6, 62, 'outlineVariant'),
];

/** A day of a three-rate tariff. */
export function TariffIllustration(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Bars bars={PRICE_BARS} baseline={117} />
      <Label text={t('pro.pictures.cheap')} x={50} y={84} color="gridImport" />
      <Label text={t('pro.pictures.day')} x={145} y={48} />
      <Label text={t('pro.pictures.peak')} x={235} y={14} color="gridExport" />
      <Label text="00:00" x={0} y={133} anchor="start" />
      <Label text="12:00" x={CANVAS_WIDTH / 2} y={133} />
      <Label text="24:00" x={CANVAS_WIDTH} y={133} anchor="end" />
    </>
  );
}
