import i18next from 'i18next';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Tag } from '@/components/ui/Tag';
import { useFormatters } from '@/hooks/useFormatters';
import type { ColorName } from '@/theme/palette';
import type { ActivityEntry, WriteOutcome } from '@/types/control';

import { TableSummary } from './TableSummary';

const OUTCOME_STYLES: Record<
  WriteOutcome,
  { color: ColorName; icon: IconName }
> = {
  sent: { color: 'gridImport', icon: 'clock-outline' },
  confirmed: { color: 'primary', icon: 'check' },
  unconfirmed: { color: 'warning', icon: 'help' },
  refused: { color: 'error', icon: 'close' },
};

function describeWrite(entry: ActivityEntry): {
  title: string;
  icon: IconName;
} {
  if (entry.type === 'override') {
    const { kind, isOn } = entry.change;
    return {
      title: i18next.t(
        `automation.activity.overrides.${kind}.${isOn ? 'on' : 'off'}`,
      ),
      icon: isOn ? 'toggle-switch' : 'toggle-switch-off-outline',
    };
  }
  return entry.source === 'owner'
    ? { title: i18next.t('automation.restore.tableTitle'), icon: 'pencil' }
    : { title: i18next.t('automation.activity.plan'), icon: 'auto-fix' };
}

/** A table's row opens the six slots that were sent. */
export function ActivityRow({ entry }: { entry: ActivityEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const { title, icon } = describeWrite(entry);
  const reason = t(`automation.activity.reasons.${entry.reason}`);
  const description = `${formatTime(entry.sentAt)} · ${reason}`;
  const slots = entry.type === 'schedule' ? entry.change.slots : undefined;
  return (
    <>
      <ListRow
        accessible
        icon={icon}
        iconColor={entry.source === 'owner' ? 'onSurfaceVariant' : 'primary'}
        title={title}
        description={description}
        trailing={false}
        titleAccessory={
          <Tag
            {...OUTCOME_STYLES[entry.outcome]}
            label={t(`automation.activity.outcomes.${entry.outcome}`)}
          />
        }
        onPress={slots && (() => setIsOpen(true))}
      />
      {isOpen && slots && (
        <Sheet
          title={title}
          subtitle={description}
          onClose={() => setIsOpen(false)}
        >
          <TableSummary slots={slots} />
        </Sheet>
      )}
    </>
  );
}
