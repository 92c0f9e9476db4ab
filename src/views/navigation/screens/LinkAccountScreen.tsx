import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkForm } from '@/components/account/LinkForm';
import { WelcomeHero } from '@/components/account/WelcomeHero';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { accountRepository } from '@/database/accountRepository';
import { useHasNetwork } from '@/hooks/useHasNetwork';
import { useAppRecord } from '@/hooks/useRecord';

export function LinkAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const hasNetwork = useHasNetwork();
  const account = useAppRecord(accountRepository) ?? undefined;
  return (
    <Screen>
      <WelcomeHero />
      {!hasNetwork && (
        <Notice
          icon="wifi-off"
          title={t('common.offline.title')}
          message={t('account.offlineMessage')}
        />
      )}
      {account?.isSessionExpired && (
        <Notice
          tone="warning"
          icon="link-variant-off"
          title={t('account.expired.title')}
          message={t('account.expired.message')}
        />
      )}
      <LinkForm previousAccount={account} isDisabled={!hasNetwork} />
      <Text variant="caption" align="center">
        {t('account.privacy')}
      </Text>
    </Screen>
  );
}
