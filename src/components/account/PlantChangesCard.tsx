import i18next from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OVERRIDE_ICONS } from '@/components/dashboard/OverrideTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { PlantChanges } from '@/operations/session/restoreOwnerSettings';
import type { OverrideKind } from '@/types/control';
import type { ScheduleSlot } from '@/types/schedule';
import { formatPower } from '@/utils/format';

interface PlantChangesCardProps {
  changes: PlantChanges;
  /** Adds the values that the owner has to enter by hand. */
  showsValues: boolean;
}

/** In watts whatever the owner's units, as Sunsynk Connect asks for them. */
function describeTable(slots: ScheduleSlot[]): string {
  return slots
    .map(slot =>
      [
        `${slot.start} · ${slot.targetSoc}% · ${formatPower(slot.powerW, 'W')}`,
        slot.gridCharge && i18next.t('account.unlink.values.gridCharge'),
        slot.sell && i18next.t('account.unlink.values.sell'),
      ]
        .filter(Boolean)
        .join(' · '),
    )
    .join('\n');
}

function describeValues(
  kind: OverrideKind,
  { state, manualSlots }: PlantChanges,
): string | undefined {
  const { chargeCurrentA, workMode } = state.restoreValues;
  const slots = manualSlots ?? state.slots;
  switch (kind) {
    case 'charge':
      return chargeCurrentA === undefined
        ? undefined
        : i18next.t('account.unlink.values.charge', { chargeCurrentA });
    case 'discharge':
      return describeTable(slots);
    case 'export':
      return [
        i18next.t('account.unlink.values.export'),
        workMode === 'sellingFirst' &&
          i18next.t('account.unlink.values.sellingFirst'),
        describeTable(slots.filter(slot => slot.sell)),
      ]
        .filter(Boolean)
        .join('\n');
  }
}

export function PlantChangesCard({
  changes,
  showsValues,
}: PlantChangesCardProps): ReactElement {
  const { t } = useTranslation();
  const { plant, overrideKinds, manualSlots } = changes;
  return (
    <ListGroup title={plant.name}>
      {overrideKinds.map(kind => (
        <ListRow
          key={kind}
          icon={OVERRIDE_ICONS[kind]}
          iconColor="warning"
          title={t(`account.unlink.changes.${kind}`)}
          description={showsValues ? describeValues(kind, changes) : undefined}
        />
      ))}
      {manualSlots && (
        <ListRow
          icon="auto-fix"
          iconColor="warning"
          title={t('account.unlink.changes.schedule')}
          description={showsValues ? describeTable(manualSlots) : undefined}
        />
      )}
    </ListGroup>
  );
}
