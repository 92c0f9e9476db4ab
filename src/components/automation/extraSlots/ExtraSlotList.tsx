import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { MAX_OWNER_SLOT_COUNT } from '@/domain/automation/extraSlots';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useNow } from '@/hooks/useNow';
import { usePlanOperation } from '@/hooks/usePlanOperation';
import { usePlant } from '@/hooks/usePlant';
import {
  addExtraSlot,
  removeExtraSlot,
} from '@/operations/automation/changeExtraSlots';
import type { DispatchSlot } from '@/types/tariff';
import { formatPrice } from '@/utils/format';

import { describeDatedRange } from '../describeTime';
import { ExtraSlotSheet } from './ExtraSlotSheet';

function ExtraSlotRow({ slot }: { slot: DispatchSlot }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const remove = usePlanOperation(removeExtraSlot);
  const times = describeDatedRange(slot, useNow(), usePlant().timeZone);
  return (
    <ListRow
      icon="lightning-bolt"
      iconColor="gridImport"
      title={times}
      description={t(`automation.extraSlots.${slot.source}`, {
        price: formatPrice(slot.importP),
      })}
      trailing={
        slot.source === 'scheduled' && (
          <IconButton
            icon="trash-can-outline"
            color="onSurfaceVariant"
            label={t('automation.extraSlots.remove', { slot: times })}
            isDisabled={isOffline}
            onPress={() => remove.mutate(slot.id)}
          />
        )
      }
    />
  );
}

export function ExtraSlotList({
  slots,
}: {
  slots: DispatchSlot[];
}): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const isOffline = useIsOffline();
  const [isAdding, setIsAdding] = useState(false);
  const add = usePlanOperation(addExtraSlot);
  const currentSlots = slots.filter(slot => slot.end > now);
  const isFull =
    currentSlots.filter(slot => slot.source === 'scheduled').length >=
    MAX_OWNER_SLOT_COUNT;
  return (
    <>
      <ListGroup title={t('automation.extraSlots.title')}>
        {currentSlots.map(slot => (
          <ExtraSlotRow key={slot.id} slot={slot} />
        ))}
        <ListRow
          icon="plus"
          title={t('automation.extraSlots.add')}
          description={
            isFull
              ? t('automation.extraSlots.limit', {
                  count: MAX_OWNER_SLOT_COUNT,
                })
              : t('automation.extraSlots.addDescription')
          }
          isDisabled={isOffline || isFull}
          onPress={() => setIsAdding(true)}
        />
      </ListGroup>
      {isAdding && (
        <ExtraSlotSheet
          onSubmit={add.mutate}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
