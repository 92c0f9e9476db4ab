import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useCallback, useState } from 'react';

import { useHasPro } from '@/hooks/useHasPro';
import type { GatedFeature } from '@/types/entitlement';

import { LockedScreen } from './LockedScreen';
import { UpgradeSheet } from './UpgradeSheet';

interface ProGateProps {
  feature: GatedFeature;
  children: ReactNode;
}

/** Mounts `children` only with Pro. The sheet outlives the purchase. */
export function ProGate({ feature, children }: ProGateProps): ReactElement {
  const hasPro = useHasPro();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = useCallback(() => setIsSheetOpen(true), []);
  const closeSheet = useCallback(() => setIsSheetOpen(false), []);
  // The sheet is above every screen, so it must close when this one blurs.
  useFocusEffect(useCallback(() => closeSheet, [closeSheet]));
  return (
    <>
      {hasPro ? (
        children
      ) : (
        <LockedScreen feature={feature} onUpgrade={openSheet} />
      )}
      {isSheetOpen && <UpgradeSheet feature={feature} onClose={closeSheet} />}
    </>
  );
}
