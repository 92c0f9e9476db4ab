import type { Page } from '@playwright/test';

import { countReactCommits } from './support/countReactCommits';
import { expect, test } from './support/fixtures';

/** Watches the first cable that carries power for 60 frames. */
async function observeFlow(page: Page) {
  await expect(page.getByText(/Next at/)).toBeVisible();
  const cable = page.locator('path[stroke-dasharray]').first();
  return cable.evaluate(async element => {
    const countBefore = reactCommitCount;
    const offsets = new Set<string>();
    for (let frameIndex = 0; frameIndex < 60; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
      offsets.add(getComputedStyle(element).strokeDashoffset);
    }
    const commitCount = reactCommitCount - countBefore;
    return { offsetCount: offsets.size, commitCount };
  });
}

test.beforeEach(({ page }) => page.addInitScript(countReactCommits));

test('the flow moves with no render per frame', async ({ app, page }) => {
  await app.open();

  const { offsetCount, commitCount } = await observeFlow(page);

  expect(offsetCount).toBeGreaterThan(30);
  expect(commitCount).toBeLessThan(20);
});

test('reduced motion stops the flow', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open();

  expect((await observeFlow(page)).offsetCount).toBe(1);
});

test('a toggle stays off after a reload', async ({ app, page }) => {
  await app.open();
  await page.getByRole('switch', { name: 'Discharge' }).click();
  await expect(page.getByText('Off since 14:00')).toBeVisible();

  await page.reload();

  await expect(page.getByText('Off since 14:00')).toBeVisible();
});
