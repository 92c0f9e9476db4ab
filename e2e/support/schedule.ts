import type { Locator, Page } from '@playwright/test';

const MAX_DRAG_DISTANCE = 300;

export function getSlotRow(page: Page, slotIndex: number): Locator {
  return page.getByRole('button', { name: new RegExp(`^Slot ${slotIndex}:`) });
}

/** Drags a handle until its bubble shows `time`, and keeps holding it. */
export async function holdHandleAt(
  page: Page,
  slotIndex: number,
  time: string,
): Promise<void> {
  const handle = page.getByRole('slider', {
    name: `Start of slot ${slotIndex}`,
  });
  const direction =
    time > (await handle.getAttribute('aria-valuetext'))! ? 1 : -1;
  await handle.hover();
  const box = (await handle.boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.down();
  for (let distance = 1; distance <= MAX_DRAG_DISTANCE; distance += 1) {
    await page.mouse.move(x + direction * distance, y);
    await page.evaluate(() => new Promise(requestAnimationFrame));
    if ((await page.getByTestId('selected-start-time').inputValue()) === time) {
      return;
    }
  }
  throw new Error(`The handle of slot ${slotIndex} never showed time ${time}`);
}

export async function dragHandleTo(
  page: Page,
  slotIndex: number,
  time: string,
): Promise<void> {
  await holdHandleAt(page, slotIndex, time);
  await page.mouse.up();
}

export async function pressSave(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Save to inverter' }).click();
}
