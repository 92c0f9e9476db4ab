import type { ReactElement } from 'react';

import { Icon } from './Icon';
import type { ListRowProps } from './ListRow';
import { ListRow } from './ListRow';

interface RadioRowProps extends Omit<ListRowProps, 'trailing'> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({
  isSelected,
  ...rowProps
}: RadioRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'primary' : 'outline'}
          size={24}
        />
      }
    />
  );
}
