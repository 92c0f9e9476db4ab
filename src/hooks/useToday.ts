import type { CalendarDate } from '@/types/time';
import { getCalendarDate } from '@/utils/plantTime';

import { useNow } from './useNow';
import { usePlant } from './usePlant';

/** The date at the active plant. */
export function useToday(): CalendarDate {
  return getCalendarDate(useNow(), usePlant().timeZone);
}
