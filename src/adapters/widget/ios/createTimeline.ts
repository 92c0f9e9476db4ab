import type { WidgetTimelineEntry } from 'expo-widgets';

import { formatWidget, getWidgetStaleTime } from '@/domain/widget/formatWidget';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/theme/palette';
import type { Timestamp } from '@/types/time';
import type { WidgetContent, WidgetData } from '@/types/widget';

/** Empty while WidgetKit draws its placeholder. */
export interface IosWidgetProps {
  light?: WidgetContent;
  dark?: WidgetContent;
}

/** A second entry turns the reading stale without the app running. */
export function createTimeline(
  data: WidgetData,
  now: Timestamp,
): WidgetTimelineEntry<IosWidgetProps>[] {
  const staleTime =
    data.isLinked && data.reading ? getWidgetStaleTime(data.reading) : now;
  const entryTimes = staleTime > now ? [now, staleTime] : [now];
  return entryTimes.map(at => ({
    date: new Date(at),
    props: {
      light: formatWidget(data, at, LIGHT_PALETTE),
      dark: formatWidget(data, at, DARK_PALETTE),
    },
  }));
}
