import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useHasPro } from '@/hooks/useHasPro';
import type { GatedFeature } from '@/types/entitlement';

import { OfferSheet } from './OfferSheet';
import { WelcomeSheet } from './WelcomeSheet';

interface UpgradeSheetProps {
  /** The locked feature behind the sheet. Without one, Automation leads. */
  feature?: GatedFeature;
  onClose: () => void;
}

/** Offers Pro, and welcomes the owner once it starts. */
export function UpgradeSheet({
  feature,
  onClose,
}: UpgradeSheetProps): ReactElement {
  const navigation = useNavigation();
  const leadFeature = feature ?? 'automation';

  function continueToFeature(): void {
    onClose();
    if (!feature) {
      navigation.navigate('Tabs', { screen: 'Automation' });
    }
  }

  return useHasPro() ? (
    <WelcomeSheet
      feature={leadFeature}
      onClose={onClose}
      onContinue={continueToFeature}
    />
  ) : (
    <OfferSheet feature={leadFeature} onClose={onClose} />
  );
}
