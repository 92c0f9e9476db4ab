// Renders every image in assets/ from the brand mark: `npm run icons`.
import path from 'node:path';

import { chromium } from '@playwright/test';

import { BRAND_COLORS, BRAND_MARK } from '@/theme/brand';

import { getLaunchOptions } from './chromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');
const CANVAS_SIZE = BRAND_MARK.viewBoxSize;

const DEFINITIONS = `
  <linearGradient id="sun" x2="0" y2="1">
    <stop stop-color="${BRAND_COLORS.sunTop}"/>
    <stop offset="1" stop-color="${BRAND_COLORS.sunBottom}"/>
  </linearGradient>
  <linearGradient id="background" x2="0" y2="1">
    <stop stop-color="${BRAND_COLORS.backgroundTop}"/>
    <stop offset="1" stop-color="${BRAND_COLORS.backgroundBottom}"/>
  </linearGradient>
  <radialGradient id="glow" cy="0.54" r="0.42">
    <stop stop-color="${BRAND_COLORS.rays}" stop-opacity="0.22"/>
    <stop offset="1" stop-color="${BRAND_COLORS.rays}" stop-opacity="0"/>
  </radialGradient>`;

function drawBackground(cornerRadius = 0): string {
  return ['background', 'glow']
    .map(
      fill =>
        `<rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#${fill})"/>`,
    )
    .join('');
}

/** `solidColor` replaces every colour, for icons that the system tints. */
function drawMark(scale: number, solidColor?: string): string {
  const offset = (CANVAS_SIZE * (1 - scale)) / 2;
  return `
    <g transform="translate(${offset} ${offset}) scale(${scale})" fill="none"
       stroke-width="${BRAND_MARK.strokeWidth}" stroke-linecap="round">
      <path d="${BRAND_MARK.sun}" fill="${solidColor ?? 'url(#sun)'}"/>
      <path d="${BRAND_MARK.rays}" stroke="${solidColor ?? BRAND_COLORS.rays}"/>
      <path d="${BRAND_MARK.slot}" stroke="${solidColor ?? BRAND_COLORS.slot}"/>
    </g>`;
}

/** Android masks an adaptive icon to a circle of 61 % of its width. */
const ADAPTIVE_SCALE = 0.52;
const TILE = drawBackground(22) + drawMark(0.74);

const ICONS = [
  { name: 'icon', sizePx: 1024, body: drawBackground() + drawMark(0.74) },
  { name: 'adaptive-background', sizePx: 432, body: drawBackground() },
  { name: 'adaptive-foreground', sizePx: 432, body: drawMark(ADAPTIVE_SCALE) },
  {
    name: 'adaptive-monochrome',
    sizePx: 432,
    body: drawMark(ADAPTIVE_SCALE, 'white'),
  },
  { name: 'splash-light', sizePx: 512, body: TILE },
  { name: 'splash-dark', sizePx: 512, body: drawMark(1) },
  { name: 'notification', sizePx: 96, body: drawMark(1, 'white') },
  { name: 'favicon', sizePx: 96, body: TILE },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const { name, sizePx, body } of ICONS) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(
      `<svg viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}" style="position: fixed; inset: 0">
        <defs>${DEFINITIONS}</defs>${body}
      </svg>`,
    );
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderIcons();
