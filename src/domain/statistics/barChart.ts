import type { EnergyTotals } from '@/types/energy';
import type { EnergyKey } from '@/types/statistics';
import { clamp } from '@/utils/math';

const ROUND_STEPS = [1, 1.2, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];
const MIN_AXIS_KWH = 0.2;
const MAX_BAR_WIDTH = 14;
const MAX_BAR_RADIUS = 4;

/** Makes a measured zero visible, so that it differs from a gap. */
const MIN_BAR_HEIGHT = 1.5;

interface PlotSize {
  width: number;
  height: number;
}

export interface PlotScale extends PlotSize {
  axisMaxKwh: number;
}

/** Returns a round number, whose half is also round, that no bar exceeds. */
export function getAxisMaxKwh(
  groups: EnergyTotals[],
  keys: EnergyKey[],
): number {
  const values = groups.flatMap(totals => keys.map(key => totals[key] ?? 0));
  const halfKwh = Math.max(MIN_AXIS_KWH, ...values) / 2;
  const magnitude = 10 ** Math.floor(Math.log10(halfKwh));
  const step = ROUND_STEPS.find(candidate => candidate * magnitude >= halfKwh);
  return Number((2 * (step ?? 10) * magnitude).toPrecision(2));
}

export function getGroupCenter(
  index: number,
  groupCount: number,
  width: number,
): number {
  return ((index + 0.5) * width) / groupCount;
}

export function findGroupIndex(
  x: number,
  groupCount: number,
  width: number,
): number {
  return clamp(Math.floor((x / width) * groupCount), 0, groupCount - 1);
}

function createBarOutline(
  left: number,
  baseline: number,
  { width, height }: PlotSize,
): string {
  const radius = Math.min(MAX_BAR_RADIUS, width / 2, height);
  const [x, y, r, straight] = [
    left,
    baseline - height + radius,
    radius,
    width - 2 * radius,
  ].map(length => length.toFixed(2));
  return `M${x} ${baseline}V${y}a${r} ${r} 0 0 1 ${r} -${r}h${straight}a${r} ${r} 0 0 1 ${r} ${r}V${baseline}Z`;
}

/**
 * Returns the SVG path of one series of a chart with two bars per group.
 * `seriesIndex` 0 is the left bar. An undefined value draws nothing.
 */
export function createSeriesPath(
  valuesKwh: (number | undefined)[],
  seriesIndex: number,
  { width, height, axisMaxKwh }: PlotScale,
): string {
  const barWidth = Math.min(MAX_BAR_WIDTH, (0.37 * width) / valuesKwh.length);
  const halfGap = barWidth / 14;
  const offset = seriesIndex === 0 ? -barWidth - halfGap : halfGap;
  return valuesKwh
    .map((valueKwh, index) =>
      valueKwh === undefined
        ? ''
        : createBarOutline(
            getGroupCenter(index, valuesKwh.length, width) + offset,
            height,
            {
              width: barWidth,
              height: Math.max(
                MIN_BAR_HEIGHT,
                (height * valueKwh) / axisMaxKwh,
              ),
            },
          ),
    )
    .join('');
}
