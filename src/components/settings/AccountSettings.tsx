import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnlinkSheet } from '@/components/account/UnlinkSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { accountRepository } from '@/database/accountRepository';
import { useAppRecord } from '@/hooks/useRecord';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation();
  const account = useAppRecord(accountRepository);
  const [isUnlinking, setIsUnlinking] = useState(false);
  return (
    <>
      <ListGroup title={t('settings.account')}>
        <ListRow
          icon="link-variant-off"
          iconColor="error"
          title={t('account.unlink.row')}
          description={account?.username}
          onPress={() => setIsUnlinking(true)}
        />
      </ListGroup>
      {isUnlinking && <UnlinkSheet onClose={() => setIsUnlinking(false)} />}
    </>
  );
}
