import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote } from '@/components/ui/Footnote';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

export function AboutSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ListGroup title={t('settings.about')}>
        <ListRow
          icon="shield-check-outline"
          title={t('settings.privacy.title')}
          description={t('settings.privacy.headline')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="scale-balance"
          iconColor="onSurfaceVariant"
          title={t('settings.licences')}
          onPress={() => navigation.navigate('Licences')}
        />
        <ListRow
          icon="information-outline"
          iconColor="onSurfaceVariant"
          title={t('settings.version')}
          trailing={
            <Text color="onSurfaceVariant">
              {Constants.expoConfig?.version}
            </Text>
          }
        />
      </ListGroup>
      <Footnote text={t('settings.disclaimer')} />
    </>
  );
}
