import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Rect } from 'react-native-svg';

import { useAppTheme } from '@/theme/themes';

import type { Bar } from './shapes';
import { Bars, Label } from './shapes';

const MONTH_HEIGHTS = [22, 34, 56, 82, 98, 110, 104, 88, 66, 44, 26, 18];
const SELECTED_MONTH_INDEX = 5;
const DAY_HEIGHTS = [26, 34, 18, 38, 30, 36, 22, 40, 34, 26, 38, 32, 20, 36];

const MONTH_BARS = MONTH_HEIGHTS.map<Bar>((height, index) => ({
  height,
  color: index === SELECTED_MONTH_INDEX ? 'solarFill' : 'outlineVariant',
}));

const DAY_BARS = DAY_HEIGHTS.map<Bar>(height => ({
  height,
  color: 'solarFill',
}));

const TOTAL_ROWS = [
  { color: 'home', y: 89, width: 56 },
  { color: 'gridExport', y: 103, width: 42 },
  { color: 'gridImport', y: 117, width: 24 },
] as const;

/** A year of months, and the page that one of them becomes. */
export function ReportsIllustration(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const month = t('pro.pictures.month');
  return (
    <>
      <Bars bars={MONTH_BARS} baseline={134} width={170} />
      <Label text={month} x={78} y={16} color="solar" />
      <Rect
        x={188}
        y={1}
        width={116}
        height={134}
        rx={10}
        fill={colors.background}
        stroke={colors.outlineVariant}
      />
      <Label
        text={month}
        x={200}
        y={23}
        size={13}
        color="onSurface"
        anchor="start"
      />
      <Bars bars={DAY_BARS} baseline={76} x={199} width={94} />
      {TOTAL_ROWS.map(({ color, y, width }) => (
        <G key={color} fill={colors[color]}>
          <Circle cx={203} cy={y + 3} r={3} />
          <Rect x={211} y={y} width={width} height={6} rx={3} opacity={0.4} />
        </G>
      ))}
      <Rect
        x={274}
        y={102}
        width={45}
        height={23}
        rx={11.5}
        fill={colors.primary}
      />
      <Label
        text={t('pro.pictures.pdf')}
        x={296.5}
        y={117.5}
        color="onPrimary"
      />
    </>
  );
}
