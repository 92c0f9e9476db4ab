import i18next from 'i18next';

import {
  createSeriesPath,
  getAxisMaxKwh,
  getGroupCenter,
} from '@/domain/statistics/barChart';
import type { ChartName } from '@/theme/energySeries';
import { CHART_NAMES, CHART_SERIES, SERIES_COLORS } from '@/theme/energySeries';
import { LIGHT_PALETTE } from '@/theme/palette';
import type { Bucket, EnergyKey, PeriodEnergy } from '@/types/statistics';
import { getEnergyQuantity } from '@/utils/format';
import type { Html } from '@/utils/html';
import { html } from '@/utils/html';

const PLOT_WIDTH = 660;
const PLOT_HEIGHTS: Record<ChartName, number> = {
  home: 150,
  grid: 96,
  battery: 96,
};
const VALUE_AXIS_WIDTH = 46;
const TOP_MARGIN = 8;
const DAY_AXIS_HEIGHT = 18;

function getSeriesColor(key: EnergyKey): string {
  return LIGHT_PALETTE[SERIES_COLORS[key]];
}

export function renderSeriesLabel(key: EnergyKey): Html {
  const dot = html`<i
    class="dot"
    style="background: ${getSeriesColor(key)}"
  ></i>`;
  return html`${dot}${i18next.t(`statistics.series.${key}`)}`;
}

function renderTotal(key: EnergyKey, totalKwh: number | undefined): Html {
  const { value, unit } = getEnergyQuantity(totalKwh);
  return html`<div class="metric">
    <p class="caption">${renderSeriesLabel(key)}</p>
    <p class="value">${value} <span class="caption">${unit}</span></p>
  </div>`;
}

function renderPlot(name: ChartName, buckets: Bucket[]): Html {
  const groups = buckets.map(bucket => bucket.totals);
  const height = PLOT_HEIGHTS[name];
  const axisMaxKwh = getAxisMaxKwh(groups, CHART_SERIES[name]);
  const gridLines = [0, 0.5, 1].map(fraction => {
    const y = height * (1 - fraction);
    const unit = fraction === 1 ? ' kWh' : '';
    return html`<path
        d="M0 ${y}H${PLOT_WIDTH}"
        stroke="${LIGHT_PALETTE.outlineVariant}"
      />
      <text x="${PLOT_WIDTH + 5}" y="${y + 3}"
        >${axisMaxKwh * fraction}${unit}</text
      >`;
  });
  const series = CHART_SERIES[name].map((key, index) => {
    const values = groups.map(totals => totals[key]);
    const path = createSeriesPath(values, index, {
      width: PLOT_WIDTH,
      height,
      axisMaxKwh,
    });
    return html`<path d="${path}" fill="${getSeriesColor(key)}" />`;
  });
  const dayLabels = buckets.map((_, index) => {
    const x = getGroupCenter(index, buckets.length, PLOT_WIDTH).toFixed(1);
    return html`<text x="${x}" y="${height + 14}" text-anchor="middle"
      >${index + 1}</text
    >`;
  });
  const viewBox = [
    0,
    -TOP_MARGIN,
    PLOT_WIDTH + VALUE_AXIS_WIDTH,
    TOP_MARGIN + height + DAY_AXIS_HEIGHT,
  ];
  return html`<svg viewBox="${viewBox.join(' ')}">
    ${gridLines}${series}${dayLabels}
  </svg>`;
}

export function renderCharts({ buckets, totals }: PeriodEnergy): Html[] {
  return CHART_NAMES.map(
    name =>
      html`<section class="chart">
        <div class="row">
          <h2 class="fill">${i18next.t(`statistics.charts.${name}`)}</h2>
          ${CHART_SERIES[name].map(key => renderTotal(key, totals[key]))}
        </div>
        ${renderPlot(name, buckets)}
      </section>`,
  );
}
