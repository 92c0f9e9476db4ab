import { createRule } from '@/components/rules/ruleTemplates';
import { ruleRepository } from '@/database/ruleRepository';
import { startAutomation } from '@/operations/automation/changeAutomation';
import { changeRule, deleteRule, saveRule } from '@/operations/rules/editRules';
import type { Services } from '@/types/services';

import { PLANT_ID } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { waitForPlan } from '../support/waitForPlan';

async function createContext(ruleIds: string[] = []) {
  const context = await createTestServices({ isPro: true });
  const rules = ruleIds.map((id, order) => createRule({ id, order }));
  await ruleRepository.set(context.services.database, PLANT_ID, rules);
  return context;
}

async function listRules({ database }: Services) {
  const rules = await ruleRepository.get(database, PLANT_ID);
  return rules?.map(({ order, id }) => `${order}:${id}`);
}

const listIds = (count: number) =>
  Array.from({ length: count }, (_, index) => `rule${index}`);

it('adds a new rule at the lowest priority', async () => {
  const { services } = await createContext(['a', 'b']);

  await saveRule(services, PLANT_ID, createRule({ id: 'c' }));

  expect(await listRules(services)).toEqual(['0:a', '1:b', '2:c']);
});

it('keeps the priority of an edited rule', async () => {
  const { services } = await createContext(['a', 'b', 'c']);

  await saveRule(
    services,
    PLANT_ID,
    createRule({ id: 'b', order: 1, end: '20:00' }),
  );

  expect(await listRules(services)).toEqual(['0:a', '1:b', '2:c']);
});

it('renumbers the rules after a move', async () => {
  const { services } = await createContext(['a', 'b', 'c']);

  await changeRule(services, PLANT_ID, 'a', { order: 2 });

  expect(await listRules(services)).toEqual(['0:b', '1:c', '2:a']);
});

it('does not restore a deleted rule when it is switched', async () => {
  const { services } = await createContext(['a', 'b']);

  await Promise.all([
    deleteRule(services, PLANT_ID, 'a'),
    changeRule(services, PLANT_ID, 'a', { enabled: false }),
  ]);

  expect(await listRules(services)).toEqual(['0:b']);
});

it('refuses a 51st rule', async () => {
  const { services } = await createContext(listIds(50));

  await expect(
    saveRule(services, PLANT_ID, createRule()),
  ).rejects.toMatchObject({
    code: 'ruleLimitReached',
  });
});

it('still edits a rule at the limit', async () => {
  const { services } = await createContext(listIds(50));

  await saveRule(
    services,
    PLANT_ID,
    createRule({ id: 'rule0', order: 0, end: '20:00' }),
  );

  const rules = await ruleRepository.get(services.database, PLANT_ID);
  expect(rules?.[0]?.end).toBe('20:00');
});

it('refuses a rule with no days', async () => {
  const { services } = await createContext();

  await expect(
    saveRule(services, PLANT_ID, createRule({ days: [] })),
  ).rejects.toThrow('noDays');
});

it('refuses a change on the free tier', async () => {
  const { services } = await createTestServices();

  await expect(
    saveRule(services, PLANT_ID, createRule()),
  ).rejects.toMatchObject({
    code: 'proRequired',
  });
});

describe('with automation on', () => {
  const chargeRule = createRule({
    action: 'forceCharge',
    start: '20:00',
    end: '21:00',
  });

  async function createAutomatedContext() {
    const context = await createContext();
    await startAutomation(context.services, PLANT_ID);
    await saveRule(context.services, PLANT_ID, chargeRule);
    await waitForPlan(context.services, PLANT_ID);
    const listChargeStarts = () =>
      context.fakes.cloud
        .getPlant(PLANT_ID)
        .slots.filter(slot => slot.gridCharge)
        .map(slot => slot.start);
    return { ...context, listChargeStarts };
  }

  it('writes a new rule to the inverter', async () => {
    const { listChargeStarts } = await createAutomatedContext();

    expect(listChargeStarts()).toEqual(['00:30', '20:00']);
  });

  it('takes a disabled rule off the inverter', async () => {
    const { services, listChargeStarts } = await createAutomatedContext();

    await changeRule(services, PLANT_ID, chargeRule.id, { enabled: false });
    await waitForPlan(services, PLANT_ID);

    expect(listChargeStarts()).toEqual(['00:30']);
  });

  it('takes a deleted rule off the inverter', async () => {
    const { services, listChargeStarts } = await createAutomatedContext();

    await deleteRule(services, PLANT_ID, chargeRule.id);
    await waitForPlan(services, PLANT_ID);

    expect(listChargeStarts()).toEqual(['00:30']);
  });
});
