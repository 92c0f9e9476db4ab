import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertHistory } from '@/components/alerts/AlertHistory';
import { AlertSettingsGroup } from '@/components/alerts/AlertSettingsGroup';
import { PermissionPrompt } from '@/components/alerts/PermissionPrompt';
import { Footnote } from '@/components/ui/Footnote';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { lastCheckRepository } from '@/database/lastCheckRepository';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useAppRecord } from '@/hooks/useRecord';

function AlertsHeader(): ReactElement {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const checkedAt = useAppRecord(lastCheckRepository);
  return (
    <ScreenHeader
      hasBackButton
      title={t('alerts.title')}
      subtitle={
        checkedAt
          ? t('alerts.lastCheck', { time: formatRecentTime(checkedAt) })
          : t('alerts.noCheck')
      }
    />
  );
}

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <Screen header={<AlertsHeader />} isScrollable={false}>
      <AlertHistory>
        {isOffline && (
          <Notice
            icon="wifi-off"
            title={t('common.offline.title')}
            message={t('alerts.offline')}
          />
        )}
        <PermissionPrompt />
        <AlertSettingsGroup />
        <Footnote text={t('alerts.footnote')} />
      </AlertHistory>
    </Screen>
  );
}
