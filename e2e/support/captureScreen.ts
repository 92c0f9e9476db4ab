import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page, ViewportSize } from '@playwright/test';
import { expect } from '@playwright/test';

interface CaptureOptions {
  /** Lengthens the viewport until the screen no longer scrolls. */
  isTall?: boolean;
  showsDevOverlay?: boolean;
}

const OUTPUT_DIRECTORY = 'screenshots';
const DEFAULT_SIZES = '390x844';
const COLOR_SCHEMES = ['dark', 'light'] as const;
const DEV_OVERLAY = '[data-testid="dev-overlay"]';
/** Longer than the app's transitions. */
const SETTLE_DURATION_MS = 350;

/** Reads `SCREENSHOT_SIZES`, for example `390x844,320x568,430x932`. */
function listSizes(): ViewportSize[] {
  const sizes: string = process.env.SCREENSHOT_SIZES ?? DEFAULT_SIZES;
  return sizes.split(',').map(size => {
    const [width, height] = size.split('x').map(Number);
    if (!width || !height) {
      throw new RangeError(
        `SCREENSHOT_SIZES must list WIDTHxHEIGHT values, received ${sizes}`,
      );
    }
    return { width, height };
  });
}

/** Returns the height that the front scroll view hides. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const root = document.querySelector('[role="dialog"]') ?? document.body;
    const overflows = [...root.querySelectorAll('div')]
      .filter(
        element =>
          !element.closest('[aria-hidden="true"]') &&
          ['auto', 'scroll'].includes(getComputedStyle(element).overflowY),
      )
      .map(element => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .exclude(DEV_OVERLAY)
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
}

/**
 * Saves `screenshots/<size>/<name>-<theme>.png` for each size and theme, and
 * fails the test on a serious accessibility violation at the first size.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { isTall = false, showsDevOverlay = false }: CaptureOptions = {},
): Promise<void> {
  const originalSize = page.viewportSize();
  for (const [sizeIndex, { width, height }] of listSizes().entries()) {
    await page.setViewportSize({ width, height });
    if (isTall) {
      await page.waitForTimeout(SETTLE_DURATION_MS);
      const overflow = await measureOverflow(page);
      await page.setViewportSize({ width, height: height + overflow });
    }
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_DURATION_MS);
      const fileName = `${name}-${colorScheme}.png`;
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${width}x${height}`, fileName),
        style: showsDevOverlay ? '' : `${DEV_OVERLAY} { display: none; }`,
      });
      if (sizeIndex === 0) {
        expect.soft(await listSeriousViolations(page), fileName).toEqual([]);
      }
    }
  }
  if (originalSize) {
    await page.setViewportSize(originalSize);
  }
}
