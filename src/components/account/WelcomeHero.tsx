import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import { BrandMark } from '@/components/BrandMark';
import { HouseDrawing } from '@/components/dashboard/scene/HouseDrawing';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/metrics';
import type { PowerFlow } from '@/types/reading';

const ILLUSTRATION_FLOW: PowerFlow = {
  pvW: 3000,
  batteryW: 1500,
  gridW: -900,
  loadW: 600,
  soc: 80,
};

/** The height that the form and the titles need. The house gets the rest. */
const RESERVED_HEIGHT = 606;
const MIN_HOUSE_HEIGHT = 120;
const MAX_HOUSE_HEIGHT = 260;

export function WelcomeHero(): ReactElement {
  const { t } = useTranslation();
  const houseHeight = Math.min(
    useWindowDimensions().height - RESERVED_HEIGHT,
    MAX_HOUSE_HEIGHT,
  );
  return (
    <View style={styles.hero}>
      {houseHeight >= MIN_HOUSE_HEIGHT && (
        <Svg
          aria-hidden
          width="100%"
          height={houseHeight}
          viewBox="0 8 390 320"
          style={styles.house}
        >
          <HouseDrawing flow={ILLUSTRATION_FLOW} sunStrength={1} isMoving />
        </Svg>
      )}
      <View style={styles.brand}>
        <BrandMark size={44} />
        <Text role="heading" variant="display">
          {t('account.appName')}
        </Text>
      </View>
      <Text color="onSurfaceVariant" align="center">
        {t('account.headline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING },
  house: { marginBottom: 2 * SPACING },
});
