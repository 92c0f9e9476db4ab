export const SPACING = 8;

/** The gap between a card and the edge of the screen, and a card's padding. */
export const GUTTER = 2 * SPACING;

export const RADIUS = 16;

export const PILL_RADIUS = 999;

export const MIN_TARGET_SIZE = 44;
