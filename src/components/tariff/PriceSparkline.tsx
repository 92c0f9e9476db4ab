import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { listDayPrices } from '@/domain/tariff/prices';
import { useNow } from '@/hooks/useNow';
import { usePlant } from '@/hooks/usePlant';
import { useAppTheme } from '@/theme/themes';
import type { Band } from '@/types/tariff';

import { listPriceRuns } from './chartLayout';

/** One point for each half hour. */
const WIDTH = 48;
const HEIGHT = 30;
const MIN_BAR_HEIGHT = 2;

/** The shape of a day's import prices, with the cheapest hours solid. */
export function PriceSparkline({ bands }: { bands: Band[] }): ReactElement {
  const { colors } = useAppTheme();
  const prices = listDayPrices(bands, usePlant().timeZone, useNow());
  const pricesP = prices.map(price => price.importP);
  const pointsPerPenny = HEIGHT / Math.max(1, ...pricesP);
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        {listPriceRuns(prices, 'importP').map(run => {
          const height = Math.max(MIN_BAR_HEIGHT, run.priceP * pointsPerPenny);
          return (
            <Rect
              key={run.startIndex}
              x={run.startIndex}
              y={HEIGHT - height}
              width={run.halfHourCount - 0.5}
              height={height}
              rx={2}
              fill={colors.gridImport}
              opacity={run.priceP === Math.min(...pricesP) ? 1 : 0.3}
            />
          );
        })}
      </Svg>
    </View>
  );
}
