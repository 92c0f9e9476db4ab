import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import type { ProFeature } from '@/types/entitlement';

const FEATURES: { name: ProFeature; icon: IconName; color: ColorName }[] = [
  { name: 'automation', icon: 'auto-fix', color: 'primary' },
  { name: 'tariff', icon: 'tag-outline', color: 'gridImport' },
  { name: 'rules', icon: 'format-list-numbered', color: 'primary' },
  { name: 'alerts', icon: 'bell-outline', color: 'error' },
  { name: 'reports', icon: 'file-chart-outline', color: 'solar' },
  { name: 'noAds', icon: 'eye-off-outline', color: 'onSurfaceVariant' },
];

/** Lists what Pro includes besides `leadFeature`. */
export function FeatureList({
  leadFeature,
}: {
  leadFeature: ProFeature;
}): ReactElement {
  const { t } = useTranslation();
  const features = FEATURES.filter(({ name }) => name !== leadFeature);
  return (
    <>
      <SectionTitle title={t('pro.sheet.alsoIncluded')} />
      {features.map(({ name, icon, color }) => (
        <View key={name} accessible style={styles.row}>
          <IconBadge name={icon} color={color} />
          <View style={styles.text}>
            <Text variant="strong">{t(`pro.features.${name}.name`)}</Text>
            <Text variant="caption">{t(`pro.features.${name}.summary`)}</Text>
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1.5 * SPACING,
    marginHorizontal: SPACING / 2,
  },
  text: { flex: 1 },
});
