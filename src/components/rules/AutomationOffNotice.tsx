import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { automationSettingsRepository } from '@/database/automationSettingsRepository';
import { usePlantRecord } from '@/hooks/useRecord';

export function AutomationOffNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = usePlantRecord(automationSettingsRepository);
  if (settings === undefined || settings?.isEnabled) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="pause-circle-outline"
      title={t('rules.automationOff.title')}
      message={t('rules.automationOff.message')}
      action={{
        label: t('rules.automationOff.action'),
        onPress: () =>
          navigation.navigate('Tabs', { screen: 'Automation' }, { pop: true }),
      }}
    />
  );
}
