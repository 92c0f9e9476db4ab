import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Tag } from '@/components/ui/Tag';
import type { GatedFeature } from '@/types/entitlement';

import { FeatureShowcase } from './FeatureShowcase';

interface LockedScreenProps {
  feature: GatedFeature;
  /** Also called each time the screen gains the focus, so it must be stable. */
  onUpgrade: () => void;
}

export function LockedScreen({
  feature,
  onUpgrade,
}: LockedScreenProps): ReactElement {
  const { t } = useTranslation();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const benefits = t(`pro.features.${feature}.benefits`, {
    returnObjects: true,
  });
  useFocusEffect(onUpgrade);
  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`pro.features.${feature}.name`)}
          subtitle={t('pro.locked.subtitle')}
          hasBackButton={!isTab}
          trailing={<Tag label={t('common.pro')} icon="lock-outline" />}
        />
      }
      footer={
        <Button
          label={t('pro.locked.action')}
          icon="lock-open-variant-outline"
          onPress={onUpgrade}
        />
      }
    >
      <FeatureShowcase feature={feature} />
      <ListGroup>
        {benefits.map(benefit => (
          <ListRow key={benefit} icon="check" title={benefit} />
        ))}
      </ListGroup>
      <Footnote text={t('pro.locked.footnote')} />
    </Screen>
  );
}
