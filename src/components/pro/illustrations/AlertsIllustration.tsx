import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Path, Rect } from 'react-native-svg';

import { useAppTheme } from '@/theme/themes';

import { CANVAS_WIDTH, Label } from './shapes';

const SOC_LINE =
  'M1 26C30 14 52 18 76 38S116 70 150 76S204 86 226 96S250 108 262 112';

const BELL =
  'M158 17a6.5 6.5 0 0 0-6.5 6.5v5l-2 3.5h17l-2-3.5v-5A6.5 6.5 0 0 0 158 17ZM155.5 33.5a2.5 2.5 0 0 0 5 0Z';

/** A battery level that crosses its threshold, and the notification for it. */
export function AlertsIllustration(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <>
      <Path d={`${SOC_LINE}V135H1Z`} fill={colors.battery} opacity={0.15} />
      <Path d={SOC_LINE} fill="none" stroke={colors.battery} strokeWidth={2} />
      <Path
        d={`M0 102H${CANVAS_WIDTH}`}
        stroke={colors.error}
        strokeDasharray="2 4"
        strokeLinecap="round"
        strokeWidth={1.5}
      />
      <Label text="20%" x={CANVAS_WIDTH} y={95} color="error" anchor="end" />
      <Path d="M262 52V112" stroke={colors.outline} />
      <Circle cx={262} cy={112} r={11} fill={colors.error} opacity={0.22} />
      <Circle cx={262} cy={112} r={4.5} fill={colors.error} />
      <Rect
        x={134}
        y={1}
        width={186}
        height={51}
        rx={14}
        fill={colors.surfaceVariant}
      />
      <Circle cx={158} cy={26.5} r={15} fill={colors.error} />
      <Path d={BELL} fill={colors.onError} />
      <Label
        text={t('pro.pictures.alertTitle')}
        x={181}
        y={23}
        size={13}
        color="onSurface"
        anchor="start"
      />
      <Label
        text={t('pro.pictures.alertMessage')}
        x={181}
        y={39}
        anchor="start"
      />
    </>
  );
}
