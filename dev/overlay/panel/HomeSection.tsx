import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { usePreference } from '@/hooks/usePreference';
import type { Timestamp } from '@/types/time';
import { MINUTES_PER_DAY, toClockTime } from '@/utils/clockTime';
import { DAY_MS, MINUTE_MS } from '@/utils/duration';
import { getMinuteOfDay, toPlantMoment } from '@/utils/plantTime';
import { getBatteryLevel } from '@dev/fakes/cloud/battery';
import type { FakePlant } from '@dev/fakes/cloud/plants';
import { PLANT_IDS } from '@dev/fakes/cloud/plants';

import { useFakeState } from '../useFakeState';
import { ChoiceRow } from './ChoiceRow';
import { InverterRows } from './InverterRows';
import type { SectionProps } from './section';
import { SliderRow } from './SliderRow';

const TIME_STEP_MINUTES = 15;
const CAR_CHARGER_W = 7000;

export function HomeSection({ fakes }: SectionProps): ReactElement | null {
  const { clock, cloud } = fakes;
  const plantId = usePreference('activePlantId') ?? PLANT_IDS.single;
  const plant = useFakeState(cloud).plants.find(({ id }) => id === plantId);
  useFakeState(clock);
  if (!plant) {
    return null;
  }
  const now = clock.now();
  const minuteOfDay = getMinuteOfDay(now, plant.timeZone);
  const updatePlant = (patch: Partial<FakePlant>): void =>
    cloud.updatePlant(plantId, patch);

  function moveClock(at: Timestamp): void {
    clock.set(at);
    updatePlant({ batteryLevel: undefined });
  }

  return (
    <>
      <ListGroup
        title={toPlantMoment(now, plant.timeZone).format('dddd D MMMM')}
      >
        <SliderRow
          title="Time of day"
          value={minuteOfDay}
          max={MINUTES_PER_DAY - TIME_STEP_MINUTES}
          step={TIME_STEP_MINUTES}
          formatValue={toClockTime}
          onCommit={minute =>
            moveClock(now + (minute - minuteOfDay) * MINUTE_MS)
          }
        />
        <ListRow
          icon="calendar-arrow-right"
          title="Skip a day"
          onPress={() => clock.advance(DAY_MS)}
        />
        <ListRow
          icon="clock-check-outline"
          title="Back to real time"
          onPress={() => moveClock(Date.now())}
        />
      </ListGroup>
      <ListGroup title={plant.name}>
        <SliderRow
          title="Battery"
          value={Math.round(getBatteryLevel(plant, now).soc)}
          max={100}
          step={1}
          formatValue={soc => `${soc}%`}
          onCommit={soc => cloud.setSoc(plantId, soc)}
        />
        <SwitchRow
          title="Car charging"
          description="Adds 7 kW to the home’s load"
          isOn={plant.extraLoadW > 0}
          onChange={isOn =>
            updatePlant({ extraLoadW: isOn ? CAR_CHARGER_W : 0 })
          }
        />
        <ChoiceRow
          title="Status"
          value={plant.status}
          choices={[
            ['online', 'Online'],
            ['fault', 'Fault'],
            ['offline', 'Offline'],
          ]}
          onChange={status => updatePlant({ status })}
        />
      </ListGroup>
      <InverterRows plant={plant} onChange={updatePlant} />
    </>
  );
}
