import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionPrompt } from '@/components/alerts/PermissionPrompt';
import { RestrictionNotice } from '@/components/RestrictionNotice';
import { Notice } from '@/components/ui/Notice';
import { listUnmetPreconditions } from '@/domain/automation/blockers';
import { useIsOffline } from '@/hooks/useIsOffline';

import type { AutomationProps } from '../AutomationProps';
import { FailureNotice } from './FailureNotice';
import { PauseNotice } from './PauseNotice';
import { SourceNotices } from './SourceNotices';

export function AutomationNotices({ records }: AutomationProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { controls, profile, settings } = records;
  const preconditions = controls
    ? listUnmetPreconditions(controls.state.mode)
    : [];
  return (
    <>
      <RestrictionNotice />
      <PauseNotice records={records} />
      {preconditions.map(precondition => (
        <Notice
          key={precondition}
          tone="warning"
          icon="cog-outline"
          title={t(`automation.preconditions.${precondition}.title`)}
          message={t(`automation.preconditions.${precondition}.message`)}
        />
      ))}
      {!isOffline && <FailureNotice records={records} />}
      {!isOffline && <SourceNotices records={records} />}
      {controls?.blocks.export?.source === 'rule' && (
        <Notice
          tone="info"
          icon="transmission-tower-off"
          message={t('automation.plan.solarBlocked')}
        />
      )}
      {profile?.hasCompetingController && (
        <Notice
          tone="warning"
          title={t('automation.competingController.title')}
          message={t('automation.competingController.message')}
        />
      )}
      {settings.isEnabled && (
        <PermissionPrompt message={t('automation.permission')} />
      )}
    </>
  );
}
