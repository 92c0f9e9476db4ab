import { ruleRepository } from '@/database/ruleRepository';
import { disableAutomation } from '@/operations/automation/changeAutomation';
import { replan } from '@/operations/automation/replan';
import { restoreManualSchedule } from '@/operations/automation/restoreManualSchedule';
import { setOverride } from '@/operations/control/setOverride';
import type { Rule } from '@/types/rule';
import type { Services } from '@/types/services';

import { setUpAutomation } from '../../support/automation';
import { createSlots, PLANT_ID } from '../../support/builders';

const HOLD_RULE: Rule = {
  id: 'rule',
  order: 0,
  days: [1, 2, 3, 4, 5, 6, 7],
  start: '12:00',
  end: '16:00',
  action: 'blockDischarge',
  enabled: true,
};
const SOLAR_RULE: Rule = {
  ...HOLD_RULE,
  action: 'blockExport',
  blocksSolar: true,
};

async function deleteRules(services: Services) {
  await ruleRepository.set(services.database, PLANT_ID, []);
  await replan(services, PLANT_ID, 'rulesChanged');
}

function setExport(services: Services, isOn: boolean) {
  return setOverride(services, PLANT_ID, { kind: 'export', isOn });
}

describe('rules in the table', () => {
  it('apply on top of the owner’s table without a tariff', async () => {
    const { getSlotAt } = await setUpAutomation({
      bands: [],
      rules: [HOLD_RULE],
    });

    expect(getSlotAt('13:00').targetSoc).toBe(100);
    expect(getSlotAt('02:00')).toMatchObject({
      gridCharge: true,
      targetSoc: 80,
    });
  });

  it('give the owner’s table back when the last one is deleted', async () => {
    const { services, getInverter } = await setUpAutomation({
      bands: [],
      rules: [HOLD_RULE],
    });

    await deleteRules(services);

    expect(getInverter().slots).toEqual(createSlots());
  });

  it('keep the planned grid charge under a discharge block', async () => {
    const { getSlotAt } = await setUpAutomation({
      rules: [{ ...HOLD_RULE, start: '23:00', end: '06:00' }],
    });

    expect(getSlotAt('02:00').gridCharge).toBe(true);
  });

  it('follow a SOC condition at each check', async () => {
    const { fakes, checkAt, getSlotAt } = await setUpAutomation({
      rules: [{ ...HOLD_RULE, socAbove: 70 }],
    });
    expect(getSlotAt('13:00').targetSoc).toBe(10);
    fakes.cloud.setSoc(PLANT_ID, 90);

    await checkAt('12:15');

    expect(getSlotAt('13:00').targetSoc).toBe(100);
  });

  it('leave the table after their last day', async () => {
    const { checkAt, getSlotAt } = await setUpAutomation({
      rules: [{ ...HOLD_RULE, days: [3], end: '13:00' }],
    });
    expect(getSlotAt('12:30').targetSoc).toBe(100);

    await checkAt('13:05');

    expect(getSlotAt('12:30').targetSoc).toBe(10);
  });
});

describe('a solar export block', () => {
  const setUpBlocked = () => setUpAutomation({ rules: [SOLAR_RULE] });

  it('is stored apart from the owner’s toggle', async () => {
    const { readRecords } = await setUpBlocked();

    expect((await readRecords()).controls?.blocks.export?.source).toBe('rule');
  });

  it('is not applied by a preview', async () => {
    const { checkAt, getInverter } = await setUpAutomation({
      rules: [SOLAR_RULE],
      isEnabled: false,
    });

    await checkAt('12:15');

    expect(getInverter().overrides.exportOn).toBe(true);
  });

  it('is released when its window ends', async () => {
    const { checkAt, getInverter } = await setUpBlocked();

    await checkAt('16:00');

    expect(getInverter().overrides.exportOn).toBe(true);
  });

  it.each([
    ['its rule is deleted', deleteRules],
    ['automation is turned off', disableAutomation],
    ['the owner’s table is restored', restoreManualSchedule],
  ])('is released when %s', async (_, act) => {
    const { services, getInverter } = await setUpBlocked();

    await act(services, PLANT_ID);

    expect(getInverter().overrides.exportOn).toBe(true);
  });

  it('is released when Pro ends, at a later check if the first fails', async () => {
    const { fakes, checkAt, getInverter } = await setUpBlocked();
    fakes.billing.setPro(false);
    fakes.cloud.setState({ writeFault: 'refused' });
    await checkAt('12:15');
    fakes.cloud.setState({ writeFault: 'none' });

    await checkAt('12:30');

    expect(getInverter().overrides.exportOn).toBe(true);
  });

  it('keeps a reminder when its release fails', async () => {
    const { fakes, checkAt } = await setUpAutomation({
      rules: [{ ...SOLAR_RULE, start: '13:00' }],
    });
    await checkAt('13:05');
    fakes.cloud.setState({ writeFault: 'refused' });

    await checkAt('16:05');

    expect(fakes.notifier.getState().scheduled).toMatchObject([
      { title: 'Export is still off at Maple Cottage' },
    ]);
  });

  it('leaves no reminder once it is released', async () => {
    const { fakes, checkAt } = await setUpBlocked();
    await checkAt('12:15');

    await checkAt('16:15');

    expect(fakes.notifier.getState().scheduled).toEqual([]);
  });

  it('does not undo a toggle that the owner turned off before it', async () => {
    const { services, checkAt, getInverter } = await setUpAutomation({
      rules: [{ ...SOLAR_RULE, start: '13:00' }],
    });
    await setExport(services, false);

    await checkAt('13:05');
    await checkAt('16:05');

    expect(getInverter().overrides.exportOn).toBe(false);
  });

  it('does not undo a toggle that the owner turned off during it', async () => {
    const { services, checkAt, getInverter } = await setUpBlocked();
    await setExport(services, false);

    await checkAt('16:05');

    expect(getInverter().overrides.exportOn).toBe(false);
  });

  it('stays lifted by the owner until its next window', async () => {
    const { services, checkAt, getInverter } = await setUpBlocked();
    await setExport(services, true);

    await checkAt('12:15');
    expect(getInverter().overrides.exportOn).toBe(true);

    await checkAt('12:15', 1);
    expect(getInverter().overrides.exportOn).toBe(false);
  });
});
