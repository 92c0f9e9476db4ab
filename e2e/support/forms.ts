import type { Page } from '@playwright/test';

import type { Rule } from '@/types/rule';
import type { Tariff } from '@/types/tariff';

import type { AppDriver } from './fixtures';

interface StoredRecords {
  tariff?: Tariff;
  rules?: Rule[];
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Types each value of `textsByLabel` into the field with that label. */
export async function fillFields(
  page: Page,
  textsByLabel: Record<string, string>,
): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await page.getByLabel(label, { exact: true }).fill(text);
  }
}

export function createRules(values: Partial<Rule>[]): Rule[] {
  return values.map((rule, order) => ({
    id: `rule${order}`,
    order,
    days: [1, 2, 3, 4, 5, 6, 7],
    start: '16:00',
    end: '19:00',
    action: 'blockDischarge',
    enabled: true,
    ...rule,
  }));
}

/** Opens Tariff or Rules from Settings, as a Pro owner who has `records`. */
export async function openSetting(
  app: AppDriver,
  page: Page,
  name: 'Tariff' | 'Rules',
  records: StoredRecords = {},
): Promise<void> {
  await app.open({
    isPro: true,
    tab: 'Settings',
    input: records,
    prepare: async ({ services, operations }, input) => {
      for (const [recordType, value] of Object.entries(input)) {
        await operations
          .createPlantRepository(recordType)
          .set(services.database, 'maple-cottage', value);
      }
    },
  });
  await pressButton(page, new RegExp(`^${name}`));
}
