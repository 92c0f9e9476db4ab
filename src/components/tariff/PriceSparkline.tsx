import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { listDayPrices } from '@/domain/tariff/prices';
import { useNow } from '@/hooks/useNow';
import { usePlant } from '@/hooks/usePlant';
import { useAppTheme } from '@/theme/themes';
import type { Band } from '@/types/tariff';
import { HALF_HOURS_PER_DAY } from '@/utils/halfHours';

import { FAINT_BAR_OPACITY } from './PriceBars';

const BAR_COUNT = 12;
const HALF_HOURS_PER_BAR = HALF_HOURS_PER_DAY / BAR_COUNT;
const COLUMN_WIDTH = 4;
const BAR_WIDTH = 2.8;
const HEIGHT = 30;

/** A day's import prices in two-hour bars, with the cheapest solid. */
export function PriceSparkline({ bands }: { bands: Band[] }): ReactElement {
  const { colors } = useAppTheme();
  const pricesP = listDayPrices(bands, usePlant().timeZone, useNow())
    .filter((_, index) => index % HALF_HOURS_PER_BAR === HALF_HOURS_PER_BAR / 2)
    .map(price => price.importP);
  const pointsPerPenny = HEIGHT / Math.max(1, ...pricesP);
  return (
    <View aria-hidden>
      <Svg width={BAR_COUNT * COLUMN_WIDTH} height={HEIGHT}>
        {pricesP.map((priceP, index) => {
          const height = Math.max(BAR_WIDTH, priceP * pointsPerPenny);
          return (
            <Rect
              key={index}
              x={index * COLUMN_WIDTH}
              y={HEIGHT - height}
              width={BAR_WIDTH}
              height={height}
              rx={BAR_WIDTH / 2}
              fill={colors.gridImport}
              opacity={priceP === Math.min(...pricesP) ? 1 : FAINT_BAR_OPACITY}
            />
          );
        })}
      </Svg>
    </View>
  );
}
