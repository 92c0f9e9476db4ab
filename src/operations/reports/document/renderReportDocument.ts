import i18next from 'i18next';

import { BRAND_COLORS, BRAND_MARK } from '@/theme/brand';
import type { MonthlyReport } from '@/types/report';
import type { Timestamp } from '@/types/time';
import { formatMonth } from '@/utils/formatCalendar';
import type { Html } from '@/utils/html';
import { html } from '@/utils/html';
import { toPlantMoment } from '@/utils/plantTime';

import { DOCUMENT_STYLES } from './documentStyles';
import { renderCharts } from './renderCharts';
import { renderDailyTable } from './renderDailyTable';
import { renderSummary } from './renderSummary';

function renderBrandMark(): Html {
  const { viewBoxSize, strokeWidth, sun, rays, slot } = BRAND_MARK;
  return html`<svg
    width="40"
    height="40"
    viewBox="0 0 ${viewBoxSize} ${viewBoxSize}"
    fill="none"
    stroke-width="${strokeWidth}"
    stroke-linecap="round"
  >
    <path d="${sun}" fill="${BRAND_COLORS.rays}" />
    <path d="${rays}" stroke="${BRAND_COLORS.rays}" />
    <path d="${slot}" stroke="${BRAND_COLORS.slot}" />
  </svg>`;
}

/** Returns a two-page A4 document that loads nothing and runs no script. */
export function renderReportDocument(
  report: MonthlyReport,
  createdAt: Timestamp,
): string {
  const { t } = i18next;
  const { plant, energy } = report;
  const month = formatMonth(report.month);
  const date = toPlantMoment(createdAt, plant.timeZone).format('D MMMM YYYY');
  const styleSheet: Html = { markup: `<style>${DOCUMENT_STYLES}</style>` };
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>${plant.name} · ${month}</title>
        ${styleSheet}
      </head>
      <body>
        <header>
          <div>
            <p class="eyebrow">${t('reports.document.title')}</p>
            <h1>${month}</h1>
            <p class="plant">${plant.name}</p>
          </div>
          <p class="brand">
            ${renderBrandMark()}${t('reports.document.brand')}
          </p>
        </header>
        <main>
          ${renderSummary(report)} ${renderCharts(energy)}
          <section class="daily">
            <h2>${t('reports.document.dailyTitle')}</h2>
            <p class="caption">
              ${plant.name} · ${month} · ${t('reports.document.dailyUnit')}
            </p>
            ${renderDailyTable(energy)}
          </section>
          <footer class="caption">
            <p>${t('reports.document.source')}</p>
            <p>${t('reports.document.created', { date })}</p>
          </footer>
        </main>
      </body>
    </html>`.markup;
}
