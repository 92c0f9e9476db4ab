/** Meters drift by a few watts, and inverters import a small standing bias. */
const IDLE_THRESHOLD_W = 25;

/** 1 or -1 with the sign of `powerW`, and 0 when it is too small to matter. */
export function getFlowDirection(powerW: number): -1 | 0 | 1 {
  if (Math.abs(powerW) < IDLE_THRESHOLD_W) {
    return 0;
  }
  return powerW > 0 ? 1 : -1;
}
