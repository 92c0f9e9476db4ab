import i18next from 'i18next';

import type { CostEstimate } from '@/types/report';
import { formatMoney } from '@/utils/format';

interface CostLine {
  label: string;
  amount: string;
}

interface CostDescription {
  saving: CostLine;
  /** What the saving is compared with. */
  comparison: string;
  breakdown: CostLine[];
  /** How the estimate was made, and what it leaves out. */
  basis: string;
}

/** The wording that the screen and the PDF share. No amount has a sign unless a price is negative. */
export function describeCosts(estimate: CostEstimate): CostDescription {
  const { t } = i18next;
  const { savingP, netCostP, coveragePercent } = estimate;
  return {
    saving: {
      label: t(
        savingP < 0 ? 'reports.costs.extraCost' : 'reports.costs.saving',
      ),
      amount: formatMoney(Math.abs(savingP)),
    },
    comparison: t('reports.costs.comparison', {
      amount: formatMoney(estimate.gridOnlyCostP),
    }),
    breakdown: [
      {
        label: t('reports.costs.importCost'),
        amount: formatMoney(estimate.importCostP),
      },
      {
        label: t('reports.costs.exportIncome'),
        amount: formatMoney(estimate.exportIncomeP),
      },
      {
        label: t(
          netCostP < 0 ? 'reports.costs.netIncome' : 'reports.costs.netCost',
        ),
        amount: formatMoney(Math.abs(netCostP)),
      },
    ],
    basis: t(
      coveragePercent < 100
        ? 'reports.costs.partialBasis'
        : 'reports.costs.basis',
      { percent: coveragePercent },
    ),
  };
}
