import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LicenceList } from '@/components/licences/LicenceList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('licences.title')}
          subtitle={t('licences.subtitle')}
          hasBackButton
        />
      }
    >
      <LicenceList />
    </Screen>
  );
}
