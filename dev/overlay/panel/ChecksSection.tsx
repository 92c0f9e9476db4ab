import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useOperation } from '@/hooks/useOperation';
import { runPeriodicCheck } from '@/operations/checks/runPeriodicCheck';
import { HALF_HOUR_MS, HOUR_MS } from '@/utils/duration';
import { TEST_SUPPLIER_ACCOUNT } from '@dev/testLogins';

import { useFakeState } from '../useFakeState';
import { ChoiceRow } from './ChoiceRow';
import type { SectionProps } from './section';

export function ChecksSection({ fakes, onClose }: SectionProps): ReactElement {
  const { clock, tariffFeed, forecastSource, notifier } = fakes;
  const { bumpSlots, fault } = useFakeState(tariffFeed);
  const { clearSkyIndex, isFailing } = useFakeState(forecastSource);
  const { permission } = useFakeState(notifier);
  const check = useOperation(runPeriodicCheck, { onSuccess: onClose });

  function announceBumpSlot(): void {
    const start = (Math.floor(clock.now() / HALF_HOUR_MS) + 1) * HALF_HOUR_MS;
    tariffFeed.announceBumpSlot({ start, end: start + HOUR_MS });
  }

  return (
    <>
      <Button
        variant="tonal"
        icon="sync"
        label="Run a background check"
        isBusy={check.isPending}
        onPress={check.mutate}
      />
      <ListGroup title="Supplier">
        <SwitchRow
          title="Extra cheap slot"
          description="One hour, from the next half hour"
          isOn={bumpSlots.length > 0}
          onChange={isOn =>
            isOn ? announceBumpSlot() : tariffFeed.withdrawBumpSlots()
          }
        />
        <ChoiceRow
          title="Tariff feed"
          value={fault}
          choices={[
            ['none', 'Works'],
            ['unreachable', 'Unreachable'],
            ['rejected', 'Rejects key'],
          ]}
          onChange={nextFault => tariffFeed.setState({ fault: nextFault })}
        />
      </ListGroup>
      <Footnote
        text={`Intelligent Octopus Go takes API key ${TEST_SUPPLIER_ACCOUNT.apiKey} and account ${TEST_SUPPLIER_ACCOUNT.accountNumber}.`}
      />
      <ListGroup title="Solar forecast">
        <ChoiceRow
          title="Sky"
          value={clearSkyIndex}
          choices={[
            [null, 'As simulated'],
            [1, 'Clear'],
            [0.5, 'Mixed'],
            [0.1, 'Dark'],
          ]}
          onChange={index => forecastSource.setState({ clearSkyIndex: index })}
        />
        <SwitchRow
          title="Forecast fails"
          isOn={isFailing}
          onChange={isOn => forecastSource.setState({ isFailing: isOn })}
        />
      </ListGroup>
      <ListGroup title="Notifications">
        <ChoiceRow
          title="Permission in the browser"
          value={permission}
          choices={[
            ['undetermined', 'Not asked'],
            ['granted', 'Granted'],
            ['denied', 'Denied'],
          ]}
          onChange={value => notifier.setState({ permission: value })}
        />
      </ListGroup>
    </>
  );
}
