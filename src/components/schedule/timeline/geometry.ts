import { MAX_SOC } from '@/domain/schedule/slots';
import { MIN_TARGET_SIZE } from '@/theme/metrics';
import { MINUTES_PER_DAY } from '@/utils/clockTime';
import { clamp } from '@/utils/math';

export const CHART_HEIGHT = 104;
export const LABEL_HEIGHT = 20;

/** The least distance between the centres of two handles. */
const HANDLE_SPACING = 30;

interface HandleLayout {
  /** Where the slot starts on the chart. */
  boundaryX: number;
  /** The handle's centre, moved aside when its neighbours leave no room. */
  handleX: number;
  /** The touch target, which overlaps no other. */
  targetLeft: number;
  targetWidth: number;
}

/** Leaves room for the label above a full bar. */
export function toBarHeight(soc: number): number {
  return (clamp(soc, 0, MAX_SOC) / MAX_SOC) * (CHART_HEIGHT - LABEL_HEIGHT);
}

export function toChartX(minuteOfDay: number, chartWidth: number): number {
  'worklet';
  return (minuteOfDay / MINUTES_PER_DAY) * chartWidth;
}

function spreadHandles(boundaryXs: number[], chartWidth: number): number[] {
  'worklet';
  let previousX = -Infinity;
  return boundaryXs.map((boundaryX, arrayIndex) => {
    const followerCount = boundaryXs.length - 1 - arrayIndex;
    previousX = Math.min(
      Math.max(boundaryX, previousX + HANDLE_SPACING),
      chartWidth - followerCount * HANDLE_SPACING,
    );
    return previousX;
  });
}

export function getHandleLayout(
  startMinutes: number[],
  arrayIndex: number,
  chartWidth: number,
): HandleLayout {
  'worklet';
  const boundaryXs = startMinutes.map(minute => toChartX(minute, chartWidth));
  const handleXs = spreadHandles(boundaryXs, chartWidth);
  const handleX = handleXs[arrayIndex] ?? 0;
  const getReach = (neighbourX = Infinity): number =>
    Math.min(MIN_TARGET_SIZE, Math.abs(neighbourX - handleX)) / 2;
  const leftReach = getReach(handleXs[arrayIndex - 1]);
  return {
    boundaryX: boundaryXs[arrayIndex] ?? 0,
    handleX,
    targetLeft: handleX - leftReach,
    targetWidth: leftReach + getReach(handleXs[arrayIndex + 1]),
  };
}
