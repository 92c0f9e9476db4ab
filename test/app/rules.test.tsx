import { act, screen, waitFor } from '@testing-library/react-native';

import { createRule } from '@/components/rules/ruleTemplates';
import { ruleRepository } from '@/database/ruleRepository';
import { startAutomation } from '@/operations/automation/changeAutomation';
import { refreshControls } from '@/operations/control/refreshControls';
import type { Rule } from '@/types/rule';

import { createLimits, PLANT_ID } from '../support/builders';
import { findTab, renderApp, runOperation } from '../support/renderApp';
import { fillFields, pressButton, pressControl } from '../support/userActions';

const CHARGE = 'Every day 16:00–19:00: charge from grid to 100%';
const HOLD = 'Every day 16:00–19:00: block discharge';
const TWO_RULES: Partial<Rule>[] = [
  { action: 'forceCharge' },
  { action: 'blockDischarge' },
];

async function openRules(values: Partial<Rule>[] = []) {
  const rules = values.map((rule, order) => createRule({ ...rule, order }));
  const app = await renderApp({
    isPro: true,
    tab: 'Settings',
    prepare: ({ services }) =>
      ruleRepository.set(services.database, PLANT_ID, rules),
  });
  await pressButton(/^Rules/);
  await screen.findByText(
    rules.length > 0 ? 'Automation is off' : 'No rules yet',
  );
  return app;
}

async function openNewRule() {
  const app = await openRules();
  await pressButton('Add rule');
  return app;
}

function waitForSentences(expected: string[]) {
  return waitFor(() =>
    expect(
      screen
        .queryAllByRole('switch')
        .map(({ props }) => props.accessibilityLabel),
    ).toEqual(expected),
  );
}

const getSaveButton = () => screen.getByRole('button', { name: 'Save rule' });

describe('the rule list', () => {
  it('creates a rule from a starting point', async () => {
    await openRules();

    await pressButton(/Keep a reserve/);
    await pressButton('Save rule');

    await waitForSentences(['Weekdays 16:00–19:00: block discharge below 40%']);
  });

  it('names the higher rule that overrides another', async () => {
    await openRules(TWO_RULES);

    expect(await screen.findByText(`Overridden by “${CHARGE}”`)).toBeVisible();
  });

  it('drops the override note when the higher rule is switched off', async () => {
    await openRules(TWO_RULES);

    await pressControl('switch', CHARGE);

    await screen.findByText('Off');
    expect(screen.queryByText(/Overridden by/)).toBeNull();
  });

  it.each([
    [[1, 2, 3, 4, 5, 6, 7], 'Runs on the inverter'],
    [[6, 7], 'Needs your phone'],
  ])('marks a rule on days %j with "%s"', async (days, mark) => {
    await openRules([{ days }]);

    expect(await screen.findByText(mark)).toBeVisible();
  });

  it('moves a rule without a drag', async () => {
    const { services } = await openRules(TWO_RULES);

    await pressButton(`Options for ${HOLD}`);
    await pressButton('Move up');

    await waitForSentences([HOLD, CHARGE]);
    await waitFor(async () => {
      const rules = await ruleRepository.get(services.database, PLANT_ID);
      expect(rules?.[0]?.action).toBe('blockDischarge');
    });
  });

  it('puts a deleted rule back at its priority on Undo', async () => {
    await openRules(TWO_RULES);
    await pressButton(`Options for ${CHARGE}`);
    await pressButton('Delete rule');
    await waitForSentences([HOLD]);

    await pressButton('Undo');

    await waitForSentences([CHARGE, HOLD]);
  });

  it('shows the automation notice only while the master switch is off', async () => {
    const { services } = await openRules(TWO_RULES);

    await runOperation(() => startAutomation(services, PLANT_ID));

    await waitFor(() =>
      expect(screen.queryByText('Automation is off')).not.toBeOnTheScreen(),
    );
  });

  it('opens the Automation tab from the notice', async () => {
    await openRules(TWO_RULES);

    await pressButton('Go to Automation');

    expect(await findTab('Automation')).toBeSelected();
  });

  it('disables Add rule at 50 rules, and says why', async () => {
    await openRules(Array(50).fill({}));

    expect(screen.getByRole('button', { name: 'Add rule' })).toBeDisabled();
    expect(screen.getByText(/50 rules, which is the limit/)).toBeVisible();
  });

  it('disables the switches while offline', async () => {
    const { fakes } = await openRules(TWO_RULES);

    act(() => fakes.network.setOnline(false));

    await waitFor(() =>
      expect(screen.getByRole('switch', { name: HOLD })).toBeDisabled(),
    );
  });
});

describe('the rule editor', () => {
  it('previews the sentence as the fields change', async () => {
    await openNewRule();

    await pressButton('Weekends');
    await pressControl('radio', /Force charge/);
    await fillFields({ Start: '23.30', End: '0530', Below: '80%' });

    expect(
      screen.getByText('Weekends 23:30–05:30: charge from grid to 80%'),
    ).toBeVisible();
  });

  it.each([
    [{ End: '16:00' }, 'End must be different from the start.'],
    [{ Start: '16:02' }, 'Start must be in 5-minute steps, such as 16:05.'],
    [{ Start: '25:00' }, 'Start must be a time, such as 05:30.'],
    [{ Below: '101' }, 'Battery level must be between 1 and 100.'],
    [{ Below: 'half' }, 'Battery level must be a number.'],
    [
      { Above: '60', Below: '40' },
      'No battery level fits both. Raise “Below” or lower “Above”.',
    ],
  ])('blocks Save for %j and says "%s"', async (texts, message) => {
    await openNewRule();

    await fillFields(texts);

    expect(screen.getByText(message)).toBeVisible();
    expect(getSaveButton()).toBeDisabled();
  });

  it('blocks Save with no days', async () => {
    await openRules([{ days: [1] }]);
    await pressButton(/^Mon 16:00/);

    await pressControl('checkbox', 'Monday');

    expect(screen.getByText('Choose at least one day.')).toBeVisible();
    expect(getSaveButton()).toBeDisabled();
  });

  it('saves "Also block solar" with a block-export rule', async () => {
    await openNewRule();

    await pressControl('radio', /Block export/);
    await pressControl('switch', /Also block solar/);
    await pressButton('Save rule');

    await waitForSentences([
      'Every day 16:00–19:00: block battery and solar export',
    ]);
  });

  it('removes a condition whose field is cleared', async () => {
    await openRules([{ socBelow: 40 }]);
    await pressButton(`${HOLD} below 40%`);

    await fillFields({ Below: '' });
    await pressButton('Save rule');

    await waitForSentences([HOLD]);
  });

  it('warns that an inverter without the sell flag cannot sell', async () => {
    const { services, fakes } = await openNewRule();
    fakes.cloud.updatePlant(PLANT_ID, {
      limits: createLimits({ supportsSell: false }),
    });
    await runOperation(() => refreshControls(services, PLANT_ID));

    await pressControl('radio', /Allow export/);
    await fillFields({ Above: '40' });

    expect(
      await screen.findByText('This inverter can’t sell on a schedule'),
    ).toBeVisible();
  });

  it('asks before it drops an unsaved edit', async () => {
    await openNewRule();
    await fillFields({ Below: '40' });

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });

  it('blocks Save while offline, and says why', async () => {
    const { fakes } = await openNewRule();

    act(() => fakes.network.setOnline(false));

    await screen.findByText('You’re offline. Saving needs a connection.');
    expect(getSaveButton()).toBeDisabled();
  });
});
