import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useOperation } from '@/hooks/useOperation';
import { refreshEntitlement } from '@/operations/pro/refreshEntitlement';

import { useFakeState } from '../useFakeState';
import { ChoiceRow } from './ChoiceRow';
import type { SectionProps } from './section';

export function ProSection({ fakes }: SectionProps): ReactElement {
  const { billing } = fakes;
  const { entitlement, outcome, hasPurchaseToRestore } = useFakeState(billing);
  const refresh = useOperation(refreshEntitlement);
  return (
    <ListGroup title="App store">
      <SwitchRow
        title="Pro subscription"
        description="Turn it off to expire Pro"
        isOn={entitlement.pro}
        onChange={isPro => {
          billing.setPro(isPro);
          refresh.mutate();
        }}
      />
      <ChoiceRow
        title="Purchases"
        value={outcome}
        choices={[
          ['succeed', 'Succeed'],
          ['fail', 'Fail'],
          ['cancel', 'Cancelled'],
          ['unavailable', 'Store unavailable'],
          ['hang', 'Never finish'],
        ]}
        onChange={nextOutcome => billing.setState({ outcome: nextOutcome })}
      />
      <SwitchRow
        title="An earlier purchase to restore"
        isOn={hasPurchaseToRestore}
        onChange={isOn => billing.setState({ hasPurchaseToRestore: isOn })}
      />
    </ListGroup>
  );
}
