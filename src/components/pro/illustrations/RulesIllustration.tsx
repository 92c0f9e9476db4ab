import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Rect } from 'react-native-svg';

import { useAppTheme } from '@/theme/themes';

import { CANVAS_WIDTH, Label } from './shapes';

const DAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];
const TRACK_X = 20;
const TRACK_HEIGHT = 11;

const RULE_WINDOWS = [
  { name: 'charge', color: 'gridImport', x: 36, width: 66, days: DAY_INDEXES },
  { name: 'hold', color: 'battery', x: 132, width: 72, days: [5, 6] },
  {
    name: 'export',
    color: 'gridExport',
    x: 228,
    width: 56,
    days: [0, 1, 2, 3, 4],
  },
] as const;

function getTrackY(dayIndex: number): number {
  return 22 + dayIndex * 17;
}

/** A week, with the windows of three rules. */
export function RulesIllustration(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const pill = { height: TRACK_HEIGHT, rx: TRACK_HEIGHT / 2 };
  return (
    <>
      {DAY_INDEXES.map(dayIndex => (
        <G key={dayIndex}>
          <Label
            text={t('pro.pictures.weekdayInitials').charAt(dayIndex)}
            x={6}
            y={getTrackY(dayIndex) + 9.5}
          />
          <Rect
            {...pill}
            x={TRACK_X}
            y={getTrackY(dayIndex)}
            width={CANVAS_WIDTH - TRACK_X}
            fill={colors.surfaceVariant}
          />
        </G>
      ))}
      {RULE_WINDOWS.map(({ name, color, x, width, days }) => (
        <G key={name}>
          <Label
            text={t(`pro.pictures.rules.${name}`)}
            x={x + width / 2}
            y={12}
            color={color}
          />
          {days.map(dayIndex => (
            <Rect
              {...pill}
              key={dayIndex}
              x={x}
              y={getTrackY(dayIndex)}
              width={width}
              fill={colors[color]}
            />
          ))}
        </G>
      ))}
    </>
  );
}
