import { useEffect } from 'react';

import { accountRepository } from '@/database/accountRepository';
import { updateWidget } from '@/operations/widget/updateWidget';
import { ignoreRejection } from '@/utils/ignoreRejection';

import { usePreference } from './usePreference';
import { useAppRecord } from './useRecord';
import { useServices } from './useServices';

/** Updates the widget when the account or a preference that it uses changes. */
export function useWidgetSync(): void {
  const services = useServices();
  const account = useAppRecord(accountRepository);
  const widgetPlantId = usePreference('widgetPlantId');
  const activePlantId = usePreference('activePlantId');
  const powerUnit = usePreference('powerUnit');
  useEffect(() => {
    // After a failure, the next reading updates the widget.
    void ignoreRejection(updateWidget(services));
  }, [services, account, widgetPlantId, activePlantId, powerUnit]);
}
