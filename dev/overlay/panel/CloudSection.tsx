import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { MINUTE_MS, SECOND_MS } from '@/utils/duration';
import { REALISTIC_TIMING } from '@dev/fakes/cloud/cloudState';

import { useFakeState } from '../useFakeState';
import { ChoiceRow } from './ChoiceRow';
import type { SectionProps } from './section';

const STALE_AGE_MS = 20 * MINUTE_MS;
const LATE_WRITE_TIMING = {
  writeDelayMs: 12 * SECOND_MS,
  confirmationTimeoutMs: 90 * SECOND_MS,
};

export function CloudSection({ fakes, onClose }: SectionProps): ReactElement {
  const { cloud, network } = fakes;
  const state = useFakeState(cloud);
  const { isOnline } = useFakeState(network);
  return (
    <>
      <ListGroup title="Connection">
        <SwitchRow
          title="Phone offline"
          isOn={!isOnline}
          onChange={isOffline => network.setOnline(!isOffline)}
        />
        <SwitchRow
          title="Stale data"
          description="Readings are 20 minutes old"
          isOn={state.readingAgeMs > 0}
          onChange={isOn =>
            cloud.setState({ readingAgeMs: isOn ? STALE_AGE_MS : 0 })
          }
        />
        <ChoiceRow
          title="Cloud calls"
          value={state.connectionFault}
          choices={[
            ['none', 'Succeed'],
            ['hang', 'Time out'],
            ['unreachable', 'Captive Wi-Fi'],
            ['serverError', 'Server error'],
          ]}
          onChange={connectionFault => cloud.setState({ connectionFault })}
        />
      </ListGroup>
      <ListGroup title="Writes">
        <ChoiceRow
          title="Outcome"
          value={state.writeFault}
          choices={[
            ['none', 'Accepted'],
            ['refused', 'Refused'],
            ['lost', 'Lost'],
            ['differs', 'Read-back differs'],
            ['halfHoursOnly', 'Only :00 and :30'],
          ]}
          onChange={writeFault => cloud.setState({ writeFault })}
        />
        <SwitchRow
          title="Late"
          description="A write shows after 12 seconds"
          isOn={state.writeDelayMs > 0}
          onChange={isOn =>
            cloud.setState(isOn ? LATE_WRITE_TIMING : REALISTIC_TIMING)
          }
        />
      </ListGroup>
      <ListGroup title="Account">
        <ChoiceRow
          title="Access"
          value={state.access}
          choices={[
            ['write', 'Full'],
            ['viewOnly', 'View only'],
            ['deniedOnWrite', 'Denied on write'],
          ]}
          onChange={access => cloud.setState({ access })}
        />
        <ListRow
          icon="key-change"
          title="Return 401 once"
          description="The app refreshes its token"
          onPress={() => {
            cloud.expireAccessToken();
            onClose();
          }}
        />
        <ListRow
          icon="key-remove"
          iconColor="error"
          title="Return 401 and reject the refresh"
          description="The app returns to Link account"
          onPress={() => {
            cloud.revokeSession();
            onClose();
          }}
        />
      </ListGroup>
    </>
  );
}
