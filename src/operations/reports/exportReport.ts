import { getReportFileName } from '@/domain/reports/getReportFileName';
import { requirePro } from '@/operations/pro/requirePro';
import type { Services } from '@/types/services';
import type { CalendarMonth } from '@/types/time';

import { renderReportDocument } from './document/renderReportDocument';
import { readReport } from './readReport';
import { syncReport } from './syncReports';

/** When the cloud fails, exports the stored figures. The document says what they lack. */
export async function exportReport(
  services: Services,
  plantId: string,
  month: CalendarMonth,
): Promise<void> {
  await requirePro(services);
  const [sync] = await Promise.allSettled([
    syncReport(services, plantId, month),
  ]);
  const report = await readReport(services, plantId, month);
  if (sync.status === 'rejected' && report.energy.syncedAt === undefined) {
    throw sync.reason;
  }
  await services.pdfExporter.sharePdf({
    html: renderReportDocument(report, services.clock.now()),
    fileName: getReportFileName(report.plant.name, month),
  });
}
