import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { FakePlant } from '@dev/fakes/cloud/plants';
import { createUsualSlots } from '@dev/fakes/cloud/plants';

import { ChoiceRow } from './ChoiceRow';

interface InverterRowsProps {
  plant: FakePlant;
  onChange: (patch: Partial<FakePlant>) => void;
}

const STORED_STARTS = {
  usual: [],
  misordered: ['10:00', '13:00', '17:00', '21:00', '02:00', '07:00'],
  blank: ['00:00', '00:00', '00:00', '00:00', '00:00', '00:00'],
};

/** The settings that an installer or another app can change. */
export function InverterRows({
  plant,
  onChange,
}: InverterRowsProps): ReactElement {
  const { mode, limits, overrides, inverters } = plant;

  function storeTable(starts: string[] | undefined): void {
    const slots = createUsualSlots(limits.ratedPowerW, limits.supportsSell);
    onChange({
      slots: slots.map((slot, arrayIndex) => ({
        ...slot,
        start: starts?.[arrayIndex] ?? slot.start,
      })),
    });
  }

  return (
    <ListGroup title="Changed outside Sunslot">
      <ChoiceRow<string[] | undefined>
        title="Overwrite the schedule"
        value={undefined}
        choices={[
          [STORED_STARTS.usual, 'Usual'],
          [STORED_STARTS.misordered, 'Out of order'],
          [STORED_STARTS.blank, 'All 00:00'],
        ]}
        onChange={storeTable}
      />
      <SwitchRow
        title="Timer off"
        isOn={!mode.isTimerOn}
        onChange={isOff => onChange({ mode: { ...mode, isTimerOn: !isOff } })}
      />
      <SwitchRow
        title="Selling First mode"
        isOn={mode.workMode === 'sellingFirst'}
        onChange={isOn =>
          onChange({
            mode: {
              ...mode,
              workMode: isOn ? 'sellingFirst' : 'limitedToHome',
            },
          })
        }
      />
      <SwitchRow
        title="Charge off, with nothing to restore"
        isOn={plant.missingBaselines.includes('charge')}
        onChange={isOn =>
          onChange({
            overrides: { ...overrides, chargeOn: !isOn },
            missingBaselines: isOn ? ['charge'] : [],
          })
        }
      />
      <SwitchRow
        title="One inverter reports nothing"
        isOn={inverters.some(inverter => inverter.isSilent)}
        onChange={isOn =>
          onChange({
            inverters: inverters.map(inverter => ({
              ...inverter,
              isSilent: isOn && inverter === inverters.at(-1),
            })),
          })
        }
      />
    </ListGroup>
  );
}
