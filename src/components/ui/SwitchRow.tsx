import type { ReactElement } from 'react';

import type { ListRowProps } from './ListRow';
import { ListRow } from './ListRow';
import type { SwitchState } from './Switch';
import { SwitchIndicator } from './SwitchIndicator';

type SwitchRowProps = SwitchState & Omit<ListRowProps, 'onPress' | 'trailing'>;

export function SwitchRow({
  isOn,
  onChange,
  isBusy,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      aria-busy={isBusy}
      onPress={() => !isBusy && onChange(!isOn)}
      trailing={
        <SwitchIndicator
          isOn={isOn}
          isBusy={isBusy}
          isDisabled={rowProps.isDisabled}
        />
      }
    />
  );
}
