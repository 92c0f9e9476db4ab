import type { ReactElement } from 'react';
import { createElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdSlot } from '@/hooks/useAdSlot';
import { useHasPro } from '@/hooks/useHasPro';
import { GUTTER, SPACING } from '@/theme/metrics';

import { UpgradeSheet } from './UpgradeSheet';

const AD_HEIGHT = 56;
export const AD_HEIGHT_WITH_MARGINS = AD_HEIGHT + 2 * SPACING;

/** Reserves the ad's space for a free owner, and takes none with Pro. */
export function DashboardAd(): ReactElement {
  const adSlot = useAdSlot();
  const hasPro = useHasPro();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {hasPro === false && (
        <View testID="dashboard-ad" style={styles.slot}>
          {createElement(adSlot, { onPress: () => setIsSheetOpen(true) })}
        </View>
      )}
      {isSheetOpen && <UpgradeSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  slot: {
    height: AD_HEIGHT,
    marginHorizontal: GUTTER,
    marginVertical: SPACING,
  },
});
