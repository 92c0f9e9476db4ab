import i18next from 'i18next';

import type { PeriodEnergy } from '@/types/statistics';
import { toPlantMoment } from '@/utils/plantTime';

/** Says what the figures of a period leave out. Undefined when it is complete. */
export function describeCoverage(
  { period, buckets, syncedAt }: PeriodEnergy,
  timeZone: string,
): string | undefined {
  if (syncedAt === undefined) {
    return i18next.t('statistics.coverage.notLoaded');
  }
  const sentences = [];
  if (buckets.some(bucket => bucket.end > syncedAt)) {
    const time = toPlantMoment(syncedAt, timeZone).format('D MMMM, HH:mm');
    sentences.push(i18next.t('statistics.coverage.unfinished', { time }));
  }
  const count = buckets.filter(bucket => bucket.status === 'missing').length;
  if (count > 0) {
    const key = period.kind === 'day' ? 'missingHours' : 'missingDays';
    sentences.push(i18next.t(`statistics.coverage.${key}`, { count }));
  }
  return sentences.join(' ') || undefined;
}
