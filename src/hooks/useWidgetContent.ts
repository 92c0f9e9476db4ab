import { accountRepository } from '@/database/accountRepository';
import { PLANT_RECORD_TYPE } from '@/database/plantRepository';
import { snapshotRepository } from '@/database/snapshotRepository';
import { formatWidget } from '@/domain/widget/formatWidget';
import { readWidgetData } from '@/operations/widget/readWidgetData';
import { useAppTheme } from '@/theme/themes';
import type { WidgetContent } from '@/types/widget';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useNow } from './useNow';
import { usePreference } from './usePreference';

/** What the widget shows, in the app's theme. Undefined while loading. */
export function useWidgetContent(): WidgetContent | undefined {
  const now = useNow();
  const { colors } = useAppTheme();
  const { data } = useDatabaseQuery({
    key: [
      'widget',
      usePreference('widgetPlantId'),
      usePreference('activePlantId'),
      usePreference('powerUnit'),
    ],
    recordTypes: [
      accountRepository.recordType,
      PLANT_RECORD_TYPE,
      snapshotRepository.recordType,
    ],
    read: readWidgetData,
  });
  return data ? formatWidget(data, now, colors) : undefined;
}
