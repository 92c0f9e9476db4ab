import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeSlot } from '@/components/schedule/describeSlot';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { getSlotEnd } from '@/domain/schedule/slots';
import type { ScheduleSlot } from '@/types/schedule';

interface TableSummaryProps {
  title?: string;
  slots: ScheduleSlot[];
}

/** A read-only list of a table's six slots. */
export function TableSummary({
  title,
  slots,
}: TableSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup title={title}>
      {slots.map(slot => {
        const description = describeSlot(slot);
        return (
          <ListRow
            key={slot.index}
            accessible
            title={description.title}
            description={t('automation.plan.range', {
              start: slot.start,
              end: getSlotEnd(slots, slot),
            })}
            icon={description.icon}
            iconColor={description.color}
          />
        );
      })}
    </ListGroup>
  );
}
