import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getChart, selectPeriodKind } from './support/history';

const STEP_COUNT = 10;

/** Drags a finger from the middle of the first chart. */
async function dragFinger(
  page: Page,
  deltaX: number,
  deltaY: number,
): Promise<void> {
  const start = await getChart(page).evaluate(element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const x = start.x + (deltaX * step) / STEP_COUNT;
    const y = start.y + (deltaY * step) / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test.beforeEach(async ({ app, page }) => {
  await app.open({ tab: 'Statistics' });
  await selectPeriodKind(page, 'Month');
  await expect(page.getByText('same days of the month before')).toBeVisible();
});

test('swipes back a month and forward again', async ({ page }) => {
  await dragFinger(page, 150, 0);
  await expect(page.getByText('May 2026')).toBeVisible();

  await dragFinger(page, -150, 0);
  await expect(page.getByText('June 2026')).toBeVisible();
});

test('does not swipe into the future', async ({ page }) => {
  await dragFinger(page, -150, 0);
  // Chromium drops a tap that follows a fling, so this is a click.
  await page.getByRole('button', { name: 'Previous month' }).click();

  await expect(page.getByText('May 2026')).toBeVisible();
});

test('scrolls on a vertical drag over a chart', async ({ page }) => {
  const footnote = page.getByText('same days of the month before');
  await expect(footnote).not.toBeInViewport();

  await dragFinger(page, 10, -280);

  await expect(footnote).toBeInViewport();
});

test('shows the values of a tapped bar', async ({ page }) => {
  await getChart(page).tap({ position: { x: 4, y: 60 } });

  await expect(getChart(page)).toHaveAttribute(
    'aria-valuetext',
    /^Mon 1 Jun: Generated \d/,
  );
});
