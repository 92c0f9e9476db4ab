import { BRAND_COLORS } from '@/theme/brand';
import { DARK_PALETTE, LIGHT_PALETTE as COLORS } from '@/theme/palette';

/**
 * iOS prints A4 as a smaller page of CSS pixels than Android and ignores `@page`
 * margins, so widths are fluid, margins are padding, and pages have spare height.
 */
export const DOCUMENT_STYLES = `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 210mm; margin: 0 auto; background: ${COLORS.surface}; color: ${COLORS.onSurface};
  font: 12px/1.4 Inter, -apple-system, Roboto, sans-serif;
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
header, main { padding: 0 44px; overflow-wrap: anywhere; }
header {
  display: flex; justify-content: space-between; align-items: center; gap: 24px;
  padding-top: 34px; padding-bottom: 26px; color: ${DARK_PALETTE.onSurface};
  background: linear-gradient(110deg, ${BRAND_COLORS.backgroundBottom}, ${BRAND_COLORS.backgroundTop});
}
h1 { font-size: 32px; line-height: 1.2; letter-spacing: -0.8px; }
h2 { font-size: 15px; letter-spacing: -0.2px; }
.eyebrow { color: ${BRAND_COLORS.slot}; font-weight: 600; }
.plant { font-size: 15px; }
.brand { flex: none; display: flex; align-items: center; gap: 6px; font-size: 18px; font-weight: 700; }
.caption { color: ${COLORS.onSurfaceVariant}; font-size: 11px; font-weight: 400; letter-spacing: 0; }
.value { font-size: 20px; line-height: 1.3; font-weight: 700; letter-spacing: -0.4px; white-space: nowrap; }
.dot { display: inline-block; width: 7px; height: 7px; margin-right: 5px; border-radius: 50%; }
.row { display: flex; align-items: center; gap: 24px; }
.fill { flex: 1; }
.tiles { display: flex; gap: 10px; margin-top: 20px; }
.tile { padding: 12px 16px; border-radius: 12px; background: ${COLORS.background}; }
.tiles .tile { flex: 1; gap: 14px; }
.tile svg { flex: none; }
.costs, .notice { margin-top: 10px; }
.costs { background: ${COLORS.primaryContainer}66; }
.costs .saving { color: ${COLORS.primary}; font-size: 26px; }
.notice { padding: 8px 16px; background: ${COLORS.solarFill}26; }
.chart { margin-top: 18px; page-break-inside: avoid; }
.chart .metric { min-width: 96px; }
.chart svg { display: block; width: 100%; margin-top: 4px; font-size: 10px; fill: ${COLORS.onSurfaceVariant}; }
.daily { padding-top: 36px; page-break-before: always; }
.daily h2 { font-size: 20px; }
table { width: 100%; margin: 12px 0; border-collapse: collapse; table-layout: fixed; font-size: 11px; font-variant-numeric: tabular-nums; }
th, td { padding: 4.5px 10px; text-align: right; white-space: nowrap; }
th:first-child { text-align: left; }
thead th { padding-bottom: 7px; border-bottom: 1px solid ${COLORS.onSurface}; font-weight: 600; }
tbody th { font-weight: 400; }
tbody tr:nth-child(even) { background: ${COLORS.background}; }
tbody tr.best { background: ${COLORS.solarFill}26; }
.best th, .best td { font-weight: 600; }
.gap { color: ${COLORS.onSurfaceVariant}; text-align: center; }
.total th, .total td { padding-top: 7px; border-top: 1px solid ${COLORS.onSurface}; font-weight: 700; }
footer p { margin-top: 3px; }
`;
