import { TEST_LOGIN } from '@dev/testLogins';

import { countReactCommits } from './support/countReactCommits';
import { expect, test } from './support/fixtures';
import {
  dragHandleTo,
  getSlotRow,
  holdHandleAt,
  pressSave,
} from './support/schedule';

test('an owner links, picks a plant, flips a toggle, drags a start and saves', async ({
  app,
  page,
}) => {
  await app.open({ isLinked: false });
  await page.getByLabel('Sunsynk Connect email').fill(TEST_LOGIN.username);
  await page.getByLabel('Password', { exact: true }).fill(TEST_LOGIN.password);
  await page.getByRole('button', { name: 'Link account' }).click();
  await page.getByText('Maple Cottage').click();
  await page.getByRole('switch', { name: 'Export' }).click();
  await app.openTab('Schedule');
  await expect(page.getByText('Export is off on the dashboard')).toBeVisible();

  await dragHandleTo(page, 3, '06:00');
  await pressSave(page);

  await expect(page.getByText('Schedule saved to the inverter')).toBeVisible();
  const plant = await app.run(({ fakes }) =>
    fakes.cloud.getPlant('maple-cottage'),
  );
  expect(plant.slots[2]?.start).toBe('06:00');
  expect(plant.overrides.exportOn).toBe(false);
});

test('a drag of 30 steps causes no render per step', async ({ app, page }) => {
  await page.addInitScript(countReactCommits);
  await app.open({ tab: 'Schedule' });
  await expect(getSlotRow(page, 3)).toBeVisible();
  const countBefore = await page.evaluate(() => reactCommitCount);

  await holdHandleAt(page, 3, '08:00');

  const countAfter = await page.evaluate(() => reactCommitCount);
  expect(countBefore).toBeGreaterThan(0);
  expect(countAfter - countBefore).toBeLessThan(10);
});

test('each of two neighbouring handles can be dragged', async ({
  app,
  page,
}) => {
  await app.open({ tab: 'Schedule' });

  await dragHandleTo(page, 2, '00:20');
  await dragHandleTo(page, 1, '00:15');

  await expect(getSlotRow(page, 1)).toContainText('00:15 – 00:20');
});

test('a finger drags a handle on a screen that scrolls', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({ tab: 'Schedule' });
  const handle = page.getByRole('slider', { name: 'Start of slot 6' });
  await handle.hover();
  const { x, y } = (await handle.boundingBox())!;
  const session = await page.context().newCDPSession(page);

  for (let distance = 0; distance <= 88; distance += 4) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + 20 + distance, y: y + 20 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });

  await expect(getSlotRow(page, 6)).toContainText('23:55 – 00:00');
});

test('a slot edited in its sheet survives a reload', async ({ app, page }) => {
  await app.open({ tab: 'Schedule' });
  await getSlotRow(page, 4).click();
  await page.getByRole('slider', { name: 'Battery level' }).click();
  await page.getByRole('textbox', { name: 'Power limit' }).fill('2,500');
  await page.getByRole('switch', { name: 'Charge from grid' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(getSlotRow(page, 4)).toContainText('2,500');

  await page.reload();
  await app.openTab('Schedule');

  await expect(getSlotRow(page, 4)).toContainText('Charge from grid to 55%');
});
