import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useHasNetwork } from '@/hooks/useHasNetwork';
import { useStoreRequest } from '@/hooks/useStoreRequest';
import type { GatedFeature } from '@/types/entitlement';

import { FeatureList } from './FeatureList';
import { FeatureShowcase } from './FeatureShowcase';
import { StoreNotice } from './StoreNotice';

interface OfferSheetProps {
  feature: GatedFeature;
  onClose: () => void;
}

export function OfferSheet({
  feature,
  onClose,
}: OfferSheetProps): ReactElement {
  const { t } = useTranslation();
  const hasNetwork = useHasNetwork();
  const request = useStoreRequest();
  const { start, pendingAction } = request;
  const isPurchasing = pendingAction === 'purchase';
  const isRestoring = pendingAction === 'restore';
  return (
    <Sheet
      title={t('pro.name')}
      subtitle={t('pro.sheet.priceNote')}
      onClose={onClose}
      footer={
        <>
          <StoreNotice request={request} />
          <Button
            label={t(isPurchasing ? 'pro.store.waiting' : 'pro.upgrade')}
            isBusy={isPurchasing}
            isDisabled={!hasNetwork || isRestoring}
            onPress={() => start('purchase')}
          />
          <Button
            variant="text"
            label={t('pro.restore')}
            isBusy={isRestoring}
            isDisabled={!hasNetwork || isPurchasing}
            onPress={() => start('restore')}
          />
        </>
      }
    >
      <FeatureShowcase feature={feature} />
      <FeatureList leadFeature={feature} />
    </Sheet>
  );
}
