import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { useSceneColors } from './useSceneColors';

const CELL_COUNT = 5;
const CELL_PITCH = 6.85;

/** The inverter, and the battery with its level. */
export function Equipment({ soc }: { soc: number }): ReactElement {
  const colors = useSceneColors();
  const fullCellCount = Math.round((soc / 100) * CELL_COUNT);
  return (
    <G>
      <Path
        d="M165.8,225.4 l4.1,-2 l15.3,7.6 v19.4 l-4.1,2 z M92.4,182.5 l8.2,-4 l26.5,13.2 v45.6 l-8.2,4.1 z"
        fill={colors.casingSide}
      />
      <Path
        d="M165.8,244.8 l15.3,7.6 v-19.4 l-15.3,-7.6 z M92.4,228.1 l26.5,13.3 v-45.6 l-26.5,-13.3 z"
        fill={colors.casing}
      />
      {Array.from({ length: CELL_COUNT }, (_, index) => (
        <Path
          key={index}
          d={`M99.6,${224.9 - index * CELL_PITCH} l12.2,6.1 v-4.6 l-12.2,-6.1 z`}
          fill={index < fullCellCount ? colors.fullCell : colors.emptyCell}
        />
      ))}
    </G>
  );
}
