import type { Plant } from './plant';
import type { PeriodEnergy } from './statistics';
import type { CalendarMonth } from './time';

export interface CostEstimate {
  importCostP: number;
  exportIncomeP: number;
  /** `importCostP` less `exportIncomeP`. */
  netCostP: number;
  /** The cost of importing the whole load as it was used. */
  gridOnlyCostP: number;
  /** `gridOnlyCostP` less `netCostP`. */
  savingP: number;
  /** The share of the half hours that could be priced. */
  coveragePercent: number;
}

export type ReportCosts =
  | { status: 'noTariff' | 'noData' }
  | { status: 'loading'; loadedDayCount: number; dayCount: number }
  | { status: 'ready'; estimate: CostEstimate };

export interface MonthlyReport {
  plant: Plant;
  month: CalendarMonth;
  energy: PeriodEnergy;
  costs: ReportCosts;
}
