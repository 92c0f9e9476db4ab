import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { Rule } from '@/types/rule';

import { describeRule } from './describeRule';

interface RuleMenuSheetProps {
  rule: Rule;
  ruleCount: number;
  onEdit: () => void;
  onMove: (order: number) => void;
  onDelete: () => void;
  onClose: () => void;
}

/** The tap and screen-reader equivalent of a drag, with Edit and Delete. */
export function RuleMenuSheet({
  rule,
  ruleCount,
  onEdit,
  onMove,
  onDelete,
  onClose,
}: RuleMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  const { order } = rule;
  const lastOrder = ruleCount - 1;
  const moves = (
    [
      { name: 'top', icon: 'arrow-collapse-up', to: 0, isOffered: order > 1 },
      { name: 'up', icon: 'arrow-up', to: order - 1, isOffered: order > 0 },
      {
        name: 'down',
        icon: 'arrow-down',
        to: order + 1,
        isOffered: order < lastOrder,
      },
      {
        name: 'bottom',
        icon: 'arrow-collapse-down',
        to: lastOrder,
        isOffered: order < lastOrder - 1,
      },
    ] as const
  ).filter(move => move.isOffered);

  const closeAndRun = (action: () => void) => (): void => {
    onClose();
    action();
  };

  return (
    <Sheet
      title={t('rules.menu.title', { position: order + 1, ruleCount })}
      subtitle={describeRule(rule)}
      onClose={onClose}
    >
      {moves.length > 0 && (
        <ListGroup>
          {moves.map(({ name, icon, to }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`rules.menu.${name}`)}
              trailing={false}
              onPress={closeAndRun(() => onMove(to))}
            />
          ))}
        </ListGroup>
      )}
      <ListGroup>
        <ListRow
          icon="pencil-outline"
          title={t('rules.editor.editTitle')}
          onPress={closeAndRun(onEdit)}
        />
        <ListRow
          icon="trash-can-outline"
          iconColor="error"
          title={t('rules.menu.delete')}
          trailing={false}
          onPress={closeAndRun(onDelete)}
        />
      </ListGroup>
    </Sheet>
  );
}
