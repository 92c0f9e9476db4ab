import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Path } from 'react-native-svg';

import { useAppTheme } from '@/theme/themes';

import { Bars, Label, repeatBar } from './shapes';

const SOC_LINE = 'M5 72L32 76L88 38H120L148 46L208 16H240L288 66L318 72';

const PRICE_BARS = [
  ...repeatBar(4, 20, 'outlineVariant'),
  ...repeatBar(7, 11, 'gridImport'),
  ...repeatBar(19, 20, 'outlineVariant'),
  ...repeatBar(6, 28, 'gridExport'),
  ...repeatBar(4, 20, 'outlineVariant'),
];

/** A day's plan: the projected battery level above the prices. */
export function AutomationIllustration(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <>
      <Circle cx={156} cy={20} r={19} fill={colors.solarFill} opacity={0.18} />
      <Circle cx={156} cy={20} r={11} fill={colors.solarFill} />
      <Path d={`${SOC_LINE}V86H5Z`} fill={colors.battery} opacity={0.15} />
      <Path
        d={SOC_LINE}
        fill="none"
        stroke={colors.battery}
        strokeWidth={2}
        strokeDasharray="5 4"
        strokeLinejoin="round"
      />
      <Circle cx={5} cy={72} r={4} fill={colors.battery} />
      <Label text="62%" x={104} y={31} color="battery" />
      <Label text="100%" x={224} y={10} color="battery" />
      <Bars bars={PRICE_BARS} baseline={119} />
      <Label text={t('pro.pictures.buy')} x={60} y={133} color="gridImport" />
      <Label text={t('pro.pictures.solar')} x={164} y={133} color="solar" />
      <Label text={t('pro.pictures.sell')} x={264} y={133} color="gridExport" />
    </>
  );
}
