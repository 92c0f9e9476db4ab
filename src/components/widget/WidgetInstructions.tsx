import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

const STEPS = [
  { name: 'hold', icon: 'gesture-tap-hold' },
  { name: 'open', icon: 'widgets-outline' },
  { name: 'choose', icon: 'plus' },
] as const;

export function WidgetInstructions(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('widget.settings.howToAdd')}>
      {STEPS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          iconColor="gridImport"
          title={t(`widget.settings.steps.${name}`)}
          description={t(`widget.settings.steps.${name}Description`)}
        />
      ))}
    </ListGroup>
  );
}
