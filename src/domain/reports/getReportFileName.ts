import type { CalendarMonth } from '@/types/time';

/** Keeps the name within a file system's 255 bytes, at 4 bytes a character. */
const MAX_NAME_LENGTH = 50;

/** Gives `Maple-Cottage-2026-05.pdf`. Only letters and digits of `plantName` are kept. */
export function getReportFileName(
  plantName: string,
  month: CalendarMonth,
): string {
  const shortName = [...plantName.replace(/['’]/g, '')]
    .slice(0, MAX_NAME_LENGTH)
    .join('');
  const words = shortName.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['Sunslot'];
  return `${words.join('-')}-${month}.pdf`;
}
