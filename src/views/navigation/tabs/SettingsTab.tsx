import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProSettingsCard } from '@/components/pro/ProSettingsCard';
import { AboutSettings } from '@/components/settings/AboutSettings';
import { AccountSettings } from '@/components/settings/AccountSettings';
import { DisplaySettings } from '@/components/settings/DisplaySettings';
import { FeatureSettings } from '@/components/settings/FeatureSettings';
import { PlantSettings } from '@/components/settings/PlantSettings';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function SettingsTab(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <ProSettingsCard />
      <PlantSettings />
      <FeatureSettings />
      <DisplaySettings />
      <AccountSettings />
      <AboutSettings />
    </Screen>
  );
}
