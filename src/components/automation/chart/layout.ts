import type { PlanPoint } from '@/types/plan';
import { formatPrice } from '@/utils/format';

/** The bands of the chart, from top to bottom. */
export const SOC_TOP = 18;
export const SOC_BOTTOM = 108;
const BAR_TOP = 128;
export const BAR_BOTTOM = 164;

const MIN_BAR_HEIGHT = 3;
const LABEL_HEIGHT = 15;
const LABEL_GAP = 3;
export const LABEL_WIDTH = 44;

export interface ChartLabel {
  text: string;
  /** The centre of the text. */
  x: number;
  top: number;
  action?: PlanPoint['action'];
}

export interface ChartScale {
  stepWidth: number;
  /** Returns the centre of the half hour at `index`. */
  getX(index: number): number;
  getSocY(soc: number): number;
  getBarY(priceP: number): number;
}

export function createScale(points: PlanPoint[], width: number): ChartScale {
  const stepWidth = width / points.length;
  const maxPriceP = Math.max(1, ...points.map(point => point.importP ?? 0));
  return {
    stepWidth,
    getX: index => (index + 0.5) * stepWidth,
    getSocY: soc => SOC_BOTTOM - (soc / 100) * (SOC_BOTTOM - SOC_TOP),
    getBarY: priceP =>
      BAR_BOTTOM -
      Math.max(MIN_BAR_HEIGHT, (priceP / maxPriceP) * (BAR_BOTTOM - BAR_TOP)),
  };
}

export function isTrade({ action }: PlanPoint): boolean {
  return action === 'charge' || action === 'sell';
}

interface Trade {
  point: PlanPoint;
  firstIndex: number;
  lastIndex: number;
}

/** Returns each unbroken run of charging or selling. */
function listTrades(points: PlanPoint[]): Trade[] {
  const trades: Trade[] = [];
  points.forEach((point, index) => {
    const trade = trades.at(-1);
    if (trade?.lastIndex === index - 1 && trade.point.action === point.action) {
      trade.lastIndex = index;
    } else if (isTrade(point)) {
      trades.push({ point, firstIndex: index, lastIndex: index });
    }
  });
  return trades;
}

/** Keeps the first of any labels that would overlap. */
function omitOverlaps(labels: ChartLabel[]): ChartLabel[] {
  const kept: ChartLabel[] = [];
  for (const label of labels) {
    const isOverlapping = kept.some(
      ({ x, top }) =>
        Math.abs(x - label.x) < LABEL_WIDTH &&
        Math.abs(top - label.top) < LABEL_HEIGHT,
    );
    if (!isOverlapping) {
      kept.push(label);
    }
  }
  return kept;
}

/** Sits above the line, or below its point where the line rises well above it. */
function createSocLabel(
  points: PlanPoint[],
  index: number,
  { getX, getSocY }: ChartScale,
): ChartLabel | undefined {
  const point = points[index];
  if (!point) {
    return undefined;
  }
  const nearbyPoints = points.slice(Math.max(0, index - 2), index + 4);
  const lineY = Math.min(...nearbyPoints.map(({ soc }) => getSocY(soc)));
  const pointY = getSocY(point.soc);
  const isBelow = pointY - lineY > LABEL_HEIGHT / 2;
  return {
    text: `${Math.round(point.soc)}%`,
    x: getX(index),
    top: isBelow ? pointY + LABEL_GAP : lineY - LABEL_HEIGHT - LABEL_GAP,
  };
}

/** Labels the first SOC, the SOC after each charge, and each trade's price. */
export function listChartLabels(
  points: PlanPoint[],
  scale: ChartScale,
): ChartLabel[] {
  const trades = listTrades(points);
  const chargeEndIndexes = trades
    .filter(({ point }) => point.action === 'charge')
    .map(({ lastIndex }) => lastIndex + 1);
  const socLabels = [0, ...chargeEndIndexes].flatMap(
    index => createSocLabel(points, index, scale) ?? [],
  );
  const priceLabels = trades.flatMap(({ point, firstIndex, lastIndex }) => {
    const priceP = point.action === 'sell' ? point.exportP : point.importP;
    const x = scale.getX((firstIndex + lastIndex) / 2);
    const barTops = points
      .filter((_, index) => Math.abs(scale.getX(index) - x) < LABEL_WIDTH / 2)
      .map(({ importP = 0 }) => scale.getBarY(importP));
    return priceP === undefined
      ? []
      : {
          text: formatPrice(priceP),
          x,
          top: Math.min(BAR_BOTTOM, ...barTops) - LABEL_HEIGHT,
          action: point.action,
        };
  });
  return omitOverlaps([...socLabels, ...priceLabels]);
}
