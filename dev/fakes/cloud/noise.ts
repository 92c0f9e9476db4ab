/** Maps two integers to a repeatable number from 0 to 1. */
export function getRandom(seed: number, index: number): number {
  let hash = Math.imul(seed, 0x9e3779b1) ^ index;
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Interpolates `getValue`, which is defined at integers. */
export function interpolate(
  x: number,
  getValue: (index: number) => number,
): number {
  const index = Math.floor(x);
  const weight = x - index;
  return getValue(index) * (1 - weight) + getValue(index + 1) * weight;
}

/** A continuous, repeatable signal from 0 to 1 that turns once per period. */
export function getNoise(seed: number, at: number, periodMs: number): number {
  return interpolate(at / periodMs, index => getRandom(seed, index));
}
