import { createFakePlant } from '@dev/fakes/cloud/plants';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  createRules,
  fillFields,
  openSetting,
  pressButton,
} from '../support/forms';
import { openAutomation } from '../support/openAutomation';

const rules = createRules([
  { days: [1, 2, 3, 4, 5], socBelow: 40 },
  { action: 'forceCharge', start: '23:30', end: '05:30', socBelow: 80 },
  { action: 'allowExport', start: '17:00', end: '20:00', socAbove: 30 },
  {
    action: 'blockExport',
    days: [1, 3, 7],
    start: '11:00',
    end: '15:00',
    blocksSolar: true,
    enabled: false,
  },
]);

test('rule list', async ({ app, page }) => {
  await openSetting(app, page, 'Rules', { rules });
  await expect(page.getByText('Automation is off')).toBeVisible();
  await captureScreen(page, 'rules-list', { isTall: true });

  await pressButton(page, /^Options for .*sell/);
  await captureScreen(page, 'rules-menu');

  await pressButton(page, 'Delete rule');
  await captureScreen(page, 'rules-deleted');

  await app.run(({ fakes }) => fakes.network.setOnline(false));
  await page.getByText('Rule deleted').waitFor({ state: 'hidden' });
  await captureScreen(page, 'rules-offline');
});

test('rule limit', async ({ app, page }) => {
  await openSetting(app, page, 'Rules', {
    rules: createRules(Array(50).fill({})),
  });
  await captureScreen(page, 'rules-limit');
});

test('rule editor', async ({ app, page }) => {
  await openSetting(app, page, 'Rules');
  await captureScreen(page, 'rules-empty');

  await pressButton(page, /^Charge overnight/);
  await captureScreen(page, 'rule-editor', { isTall: true });

  await pressButton(page, 'Weekends');
  await page.getByRole('radio', { name: 'Block export' }).click();
  await page.getByRole('switch', { name: 'Also block solar' }).click();
  await fillFields(page, { Start: '22:00', Below: '60' });
  await captureScreen(page, 'rule-editor-phone', { isTall: true });

  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await fillFields(page, { End: '22:00', Above: '80' });
  await captureScreen(page, 'rule-editor-invalid', { isTall: true });

  await pressButton(page, 'Back');
  await captureScreen(page, 'rule-editor-unsaved');
});

test('rule editor on an inverter that cannot sell', async ({ app, page }) => {
  const limits = { ...createFakePlant().limits, supportsSell: false };
  await openAutomation(app, { plant: { limits } });
  await pressButton(page, /^Rules/);
  await pressButton(page, /^Sell at the evening peak/);
  await expect(page.getByText(/can’t sell on a schedule/)).toBeVisible();
  await captureScreen(page, 'rule-editor-cannot-sell', { isTall: true });
});
