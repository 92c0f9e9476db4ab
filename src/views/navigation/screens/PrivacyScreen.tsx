import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

const POINTS = [
  { key: 'storage', icon: 'cellphone-lock' },
  { key: 'network', icon: 'cloud-outline' },
  { key: 'password', icon: 'key-outline' },
  { key: 'ads', icon: 'eye-off-outline' },
  { key: 'deletion', icon: 'delete-outline' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <ScreenHeader hasBackButton title={t('settings.privacy.title')} />
      }
    >
      <EmptyState
        icon="shield-check"
        title={t('settings.privacy.headline')}
        message={t('settings.privacy.summary')}
      />
      <ListGroup>
        {POINTS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`settings.privacy.points.${key}.title`)}
            description={t(`settings.privacy.points.${key}.description`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
