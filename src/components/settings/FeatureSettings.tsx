import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { useHasPro } from '@/hooks/useHasPro';

const FEATURES = [
  { screen: 'Tariff', icon: 'tag-outline', color: 'gridImport' },
  { screen: 'Rules', icon: 'format-list-numbered', color: 'primary' },
  { screen: 'Alerts', icon: 'bell-outline', color: 'error' },
  { screen: 'Reports', icon: 'file-chart-outline', color: 'solar' },
] as const;

export function FeatureSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPro = useHasPro();
  return (
    <ListGroup title={t('settings.features')}>
      {FEATURES.map(({ screen, icon, color }) => (
        <ListRow
          key={screen}
          icon={icon}
          iconColor={color}
          title={t(`settings.rows.${screen}.title`)}
          description={t(`settings.rows.${screen}.description`)}
          trailing={
            hasPro ? undefined : (
              <Tag icon="lock-outline" label={t('common.pro')} />
            )
          }
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </ListGroup>
  );
}
