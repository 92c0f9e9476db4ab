import i18next from 'i18next';

import { findBestBucket } from '@/domain/statistics/buckets';
import { CHART_SERIES } from '@/theme/energySeries';
import type { EnergyTotals } from '@/types/energy';
import type { Bucket, PeriodEnergy } from '@/types/statistics';
import { formatNumber } from '@/utils/format';
import { formatDay } from '@/utils/formatCalendar';
import type { Html } from '@/utils/html';
import { html } from '@/utils/html';

import { renderSeriesLabel } from './renderCharts';

const COLUMN_KEYS = Object.values(CHART_SERIES).flat();

function renderCells(totals: EnergyTotals): Html[] {
  return COLUMN_KEYS.map(key => {
    const valueKwh = totals[key];
    return html`<td>
      ${valueKwh === undefined ? '–' : formatNumber(valueKwh, 1)}
    </td>`;
  });
}

function renderDayRow({ date, status, totals }: Bucket, isBest: boolean): Html {
  const gap = html`<td class="gap" colspan="${COLUMN_KEYS.length}">
    ${i18next.t('statistics.bar.noData')}
  </td>`;
  return html`<tr class="${isBest ? 'best' : ''}">
    <th>${formatDay(date)}</th>
    ${status === 'missing' ? gap : renderCells(totals)}
  </tr>`;
}

/** Has no row for a day that had not begun at the last sync. */
export function renderDailyTable({ buckets, totals }: PeriodEnergy): Html {
  const bestDay = findBestBucket(buckets);
  const rows = buckets
    .filter(bucket => bucket.status !== 'pending')
    .map(bucket => renderDayRow(bucket, bucket === bestDay));
  return html`<table>
    <thead>
      <tr>
        <th>${i18next.t('reports.document.date')}</th>
        ${COLUMN_KEYS.map(key => html`<th>${renderSeriesLabel(key)}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
    <tbody>
      <tr class="total">
        <th>${i18next.t('reports.document.total')}</th>
        ${renderCells(totals)}
      </tr>
    </tbody>
  </table>`;
}
