import i18next from 'i18next';

import { findBestBucket } from '@/domain/statistics/buckets';
import { getSelfPoweredPercent } from '@/domain/statistics/getSelfPoweredPercent';
import { LIGHT_PALETTE } from '@/theme/palette';
import { describeCosts } from '@/translations/describeCosts';
import { describeCoverage } from '@/translations/describeCoverage';
import type { MonthlyReport, ReportCosts } from '@/types/report';
import type { Bucket } from '@/types/statistics';
import { formatEnergy } from '@/utils/format';
import { formatDay } from '@/utils/formatCalendar';
import type { Html } from '@/utils/html';
import { html } from '@/utils/html';

/** Gives a circumference of 100, so that a dash length is a percentage. */
const RING_RADIUS = 15.915;

function renderSelfPowered(percent: number | undefined): Html {
  return html`<div class="tile row">
    <svg
      width="56"
      height="56"
      viewBox="-19 -19 38 38"
      fill="none"
      stroke-width="5"
    >
      <circle r="${RING_RADIUS}" stroke="${LIGHT_PALETTE.outlineVariant}" />
      <circle
        r="${RING_RADIUS}"
        stroke="${LIGHT_PALETTE.primary}"
        stroke-dasharray="${percent ?? 0} 100"
        transform="rotate(-90)"
      />
    </svg>
    <div>
      <p class="value">
        ${percent === undefined ? i18next.t('statistics.selfPowered.unknown') : i18next.t('statistics.selfPowered.label', { percent })}
      </p>
      <p class="caption">${i18next.t('statistics.selfPowered.message')}</p>
    </div>
  </div>`;
}

function renderBestDay({ date, totals }: Bucket): Html {
  const amount = formatEnergy(totals.genKwh);
  return html`<div class="tile">
    <p class="caption">${i18next.t('reports.bestDay')}</p>
    <p class="value">${formatDay(date)}</p>
    <p class="caption">${i18next.t('reports.bestDayAmount', { amount })}</p>
  </div>`;
}

function renderNotice(text: string): Html {
  return html`<p class="tile notice">${text}</p>`;
}

function renderCosts(costs: ReportCosts): Html | undefined {
  switch (costs.status) {
    case 'noTariff':
      return undefined;
    case 'noData':
      return renderNotice(i18next.t('reports.costs.noData'));
    case 'loading':
      return renderNotice(i18next.t('reports.document.costsNotLoaded'));
    case 'ready': {
      const { saving, comparison, breakdown, basis } = describeCosts(
        costs.estimate,
      );
      const lines = breakdown.map(
        ({ label, amount }) =>
          html`<div>
            <p class="caption">${label}</p>
            <p class="value">${amount}</p>
          </div>`,
      );
      return html`<div class="tile costs">
        <div class="row">
          <div class="fill">
            <p class="caption">${saving.label}</p>
            <p class="value saving">${saving.amount}</p>
          </div>
          ${lines}
        </div>
        <p class="caption">${comparison} ${basis}</p>
      </div>`;
    }
  }
}

export function renderSummary({ plant, energy, costs }: MonthlyReport): Html {
  const bestDay = findBestBucket(energy.buckets);
  const coverage = describeCoverage(energy, plant.timeZone);
  return html`<div class="tiles">
      ${renderSelfPowered(getSelfPoweredPercent(energy.totals))}
      ${bestDay && renderBestDay(bestDay)}
    </div>
    ${renderCosts(costs)}
    ${coverage && renderNotice(`${i18next.t('reports.incomplete')}. ${coverage}`)}`;
}
