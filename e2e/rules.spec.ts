import type { Page } from '@playwright/test';

import type { Rule } from '@/types/rule';

import type { AppDriver } from './support/fixtures';
import { expect, test } from './support/fixtures';
import {
  createRules,
  fillFields,
  openSetting,
  pressButton,
} from './support/forms';

const CHARGE = 'Every day 02:00–05:00: charge from grid to 100%';
const HOLD = 'Every day 16:00–19:00: block discharge';
const BLOCK = 'Every day 16:00–19:00: block battery export';
const rules = createRules([
  { action: 'forceCharge', start: '02:00', end: '05:00' },
  { action: 'blockDischarge' },
  { action: 'blockExport' },
]);
/** Longer than the drag handle's long-press delay. */
const HOLD_DURATION_MS = 800;

function expectSentences(page: Page, expected: string[]) {
  return expect(
    page.getByRole('button', { name: /^(Every day|Week)/ }),
  ).toContainText(expected);
}

function readStoredIds(app: AppDriver) {
  return app.run(async ({ services, operations }) => {
    const repository = operations.createPlantRepository<Rule[]>('rules');
    const storedRules = await repository.get(
      services.database,
      'maple-cottage',
    );
    return storedRules?.map(({ id }) => id);
  });
}

async function getHandleCentre(page: Page, sentence: string) {
  const box = await page
    .getByRole('button', { name: `Move ${sentence}` })
    .boundingBox();
  return { x: box!.x + box!.width / 2, y: box!.y + box!.height / 2 };
}

/** Drags a rule to `offsetY` points below the position of `targetSentence`. */
async function dragRule(
  page: Page,
  sentence: string,
  targetSentence: string,
  offsetY: number,
) {
  await expect(page.getByText('Automation is off')).toBeVisible();
  const from = await getHandleCentre(page, sentence);
  const to = await getHandleCentre(page, targetSentence);
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.waitForTimeout(HOLD_DURATION_MS);
  await page.mouse.move(to.x, to.y + offsetY, { steps: 20 });
  await page.mouse.up();
}

test('a new rule is listed as a sentence', async ({ app, page }) => {
  await openSetting(app, page, 'Rules');

  await pressButton(page, 'Add rule');
  await pressButton(page, 'Weekdays');
  await fillFields(page, { Start: '2330', End: '5.30', Below: '80' });
  await pressButton(page, 'End: 5 minutes later');
  await page.getByRole('radio', { name: 'Force charge' }).click();
  await pressButton(page, 'Save rule');

  await expectSentences(page, [
    'Weekdays 23:30–05:35: charge from grid to 80%',
  ]);
});

test('a dragged rule keeps its position after a restart', async ({
  app,
  page,
}) => {
  await openSetting(app, page, 'Rules', { rules });

  await dragRule(page, BLOCK, CHARGE, -15);
  await expectSentences(page, [BLOCK, CHARGE, HOLD]);
  // The list shows a move before it is stored, and a reload would abort the write.
  await expect
    .poll(() => readStoredIds(app))
    .toEqual(['rule2', 'rule0', 'rule1']);

  await page.reload();
  await app.openTab('Settings');
  await pressButton(page, /^Rules/);
  await expectSentences(page, [BLOCK, CHARGE, HOLD]);
});

test('a rule released exactly on its new position moves there', async ({
  app,
  page,
}) => {
  await openSetting(app, page, 'Rules', { rules });

  await dragRule(page, CHARGE, BLOCK, 0);

  await expectSentences(page, [HOLD, BLOCK, CHARGE]);
});

test('a rule moves through its menu', async ({ app, page }) => {
  await openSetting(app, page, 'Rules', { rules });

  await pressButton(page, `Options for ${CHARGE}`);
  await pressButton(page, 'Move to bottom');

  await expectSentences(page, [HOLD, BLOCK, CHARGE]);
});

test('a deleted rule comes back with Undo', async ({ app, page }) => {
  await openSetting(app, page, 'Rules', { rules });

  await pressButton(page, `Options for ${HOLD}`);
  await pressButton(page, 'Delete rule');
  await expect(page.getByRole('switch', { name: HOLD })).toBeHidden();
  await pressButton(page, 'Undo');

  await expectSentences(page, [CHARGE, HOLD, BLOCK]);
});
