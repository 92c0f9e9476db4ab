import { clamp } from '@/utils/math';

/** The part of the drawing's view box that holds the house. */
const HOUSE_BOUNDS = { centreX: 195, top: 66, width: 390, height: 254 };

/** The space that the corner labels need above and below the house. */
const TOP_MARGIN = 46;
const BOTTOM_MARGIN = 36;

/** The header, the toggles and the tab bar, which must stay on screen. */
const RESERVED_HEIGHT = 251;

/** The house gets padding only from space that the summary card leaves over. */
const SUMMARY_HEIGHT = 124;
const MAX_PADDING = 48;

const MIN_SCALE = 0.62;
const MAX_SCALE = 1.15;

interface SceneLayout {
  height: number;
  /** Maps the drawing's coordinates to the scene's. */
  transform: string;
  isCompact: boolean;
  /** The lines from the corner labels to the parts of the house. */
  leaderPath: string;
}

/** `availableHeight` is the window's height less the safe area and the ad. */
export function getSceneLayout(
  width: number,
  availableHeight: number,
): SceneLayout {
  const margins = TOP_MARGIN + BOTTOM_MARGIN;
  const scale = clamp(
    Math.min(
      width / HOUSE_BOUNDS.width,
      (availableHeight - RESERVED_HEIGHT - margins) / HOUSE_BOUNDS.height,
    ),
    MIN_SCALE,
    MAX_SCALE,
  );
  const minHeight = HOUSE_BOUNDS.height * scale + margins;
  const spareHeight =
    availableHeight - RESERVED_HEIGHT - SUMMARY_HEIGHT - minHeight;
  const padding = clamp(spareHeight / 2, 0, MAX_PADDING);
  const height = minHeight + 2 * padding;
  const offsetX = width / 2 - HOUSE_BOUNDS.centreX * scale;
  const offsetY = TOP_MARGIN + padding - HOUSE_BOUNDS.top * scale;

  /** Runs from a label straight up or down, then across to the house. */
  const getLeader = (from: [number, number], to: [number, number]): string =>
    `M${from[0]},${from[1]} V${offsetY + to[1] * scale} H${offsetX + to[0] * scale}`;

  const [left, right] = [36, width - 36];
  const [top, bottom] = [58, height - 72];
  return {
    height,
    transform: `translate(${offsetX} ${offsetY}) scale(${scale})`,
    isCompact: scale < 0.9,
    leaderPath: [
      getLeader([left, top], [102, 132]),
      getLeader([right, top], [299, 204]),
      getLeader([left, bottom], [92, 204]),
    ].join(' '),
  };
}
