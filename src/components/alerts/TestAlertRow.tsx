import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useOperation } from '@/hooks/useOperation';
import { sendTestAlert } from '@/operations/alerts/sendTestAlert';

export function TestAlertRow(): ReactElement {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  const { mutate: send, isSuccess } = useOperation(sendTestAlert);
  const isDenied = permission === 'denied';
  const progress = isSuccess ? 'sent' : 'ready';
  return (
    <ListRow
      icon="bell-ring-outline"
      title={t('alerts.test.action')}
      description={t(`alerts.test.status.${isDenied ? 'denied' : progress}`)}
      isDisabled={isDenied}
      trailing={<Icon name="send-outline" size={20} />}
      onPress={() => requestPermission({ onGranted: send })}
    />
  );
}
