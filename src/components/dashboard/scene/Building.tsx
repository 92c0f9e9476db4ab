import type { ReactElement } from 'react';
import { memo } from 'react';
import { Circle, G, Path, Polygon } from 'react-native-svg';

import { useSceneColors } from './useSceneColors';

const PANEL_COLUMN_COUNT = 6;
const PANEL_ROW_COUNT = 2;

/** Every panel is the same parallelogram, shifted along and down the roof. */
const PANELS_PATH = Array.from(
  { length: PANEL_COLUMN_COUNT * PANEL_ROW_COUNT },
  (_, index) => {
    const column = index % PANEL_COLUMN_COUNT;
    const row = Math.floor(index / PANEL_COLUMN_COUNT);
    const x = 126.1 + 22 * column - 23 * row;
    const y = 80.5 + 11 * column + 34.9 * row;
    return `M${x},${y} l20.4,10.2 l-21.4,32.6 l-20.4,-10.2 z`;
  },
).join(' ');

/** The parts of the scene that no reading changes. */
export const Building = memo(function Building(): ReactElement {
  const colors = useSceneColors();
  return (
    <G>
      <Polygon
        points="176,151.7 353.3,240.4 210.7,311.7 33.3,223"
        fill={colors.ground}
        stroke={colors.ground}
        strokeWidth={16}
        strokeLinejoin="round"
      />
      <Polygon
        points="216.8,282.1 310.5,235.3 330,245 236,292"
        fill={colors.shadow}
      />
      <Polygon
        points="176,97.5 326.8,172.9 271.8,144.2 121,68.8"
        fill={colors.roofEdge}
      />
      <Polygon
        points="82.2,214.9 216.8,282.1 216.8,211.5 82.2,144.2"
        fill={colors.frontWall}
      />
      <Polygon
        points="310.5,235.3 216.8,282.1 216.8,211.5 263.6,142.4 310.5,164.6"
        fill={colors.sideWall}
      />
      <Path
        d="M298.3,225.4 l-18.3,9.2 v-38.8 l18.3,-9.1 z M277.9,235.6 l-18.3,9.2 v-38.8 l18.3,-9.1 z"
        fill={colors.window}
      />
      <Polygon
        points="65.9,157.1 216.8,232.5 271.8,148.8 326.8,177.5 326.8,172.9 271.8,144.2 65.9,152.5"
        fill={colors.roofEdge}
      />
      <Polygon
        points="121,68.8 271.8,144.2 216.8,227.9 65.9,152.5"
        fill={colors.roof}
      />
      <Path
        d={PANELS_PATH}
        fill={colors.panel}
        stroke={colors.panelLine}
        strokeWidth={0.6}
      />
      <Circle cx={322} cy={229} r={11} fill={colors.foliageShade} />
      <Circle cx={312} cy={237} r={8.5} fill={colors.foliage} />
      <Circle cx={330} cy={237} r={6.5} fill={colors.foliage} />
    </G>
  );
});
