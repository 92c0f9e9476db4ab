import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/metrics';
import type { GatedFeature } from '@/types/entitlement';

import { AlertsIllustration } from './illustrations/AlertsIllustration';
import { AutomationIllustration } from './illustrations/AutomationIllustration';
import { ReportsIllustration } from './illustrations/ReportsIllustration';
import { RulesIllustration } from './illustrations/RulesIllustration';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from './illustrations/shapes';
import { TariffIllustration } from './illustrations/TariffIllustration';

const ILLUSTRATIONS: Record<GatedFeature, ComponentType> = {
  automation: AutomationIllustration,
  tariff: TariffIllustration,
  rules: RulesIllustration,
  alerts: AlertsIllustration,
  reports: ReportsIllustration,
};

/** A picture of one feature, with what it does for the owner. */
export function FeatureShowcase({
  feature,
}: {
  feature: GatedFeature;
}): ReactElement {
  const { t } = useTranslation();
  const Illustration = ILLUSTRATIONS[feature];
  return (
    <Card>
      <View aria-hidden style={styles.canvas}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}
        >
          <Illustration />
        </Svg>
      </View>
      <View style={styles.text}>
        <Text role="heading" variant="heading">
          {t(`pro.features.${feature}.headline`)}
        </Text>
        <Text color="onSurfaceVariant">
          {t(`pro.features.${feature}.description`)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  canvas: { width: '100%', aspectRatio: CANVAS_WIDTH / CANVAS_HEIGHT },
  text: { gap: SPACING / 2 },
});
