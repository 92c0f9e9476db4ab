import { bundledTariffFeed } from '@/adapters/bundledTariffFeed';
import type { Band } from '@/types/tariff';
import { toClockTime } from '@/utils/clockTime';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { fillFields, openSetting, pressButton } from '../support/forms';

/** A different price each half hour, negative in the small hours. */
const HALF_HOURLY_BANDS = Array.from({ length: 48 }, (_, index): Band => ({
  start: toClockTime(index * 30),
  end: toClockTime(index * 30 + 30),
  importP: Math.round(16 - 20 * Math.sin((index + 4) / 7.64)),
  exportP: Math.round(10 - 8 * Math.sin((index + 4) / 7.64)),
  timeBasis: 'local',
}));

test('supplier tariff', async ({ app, page }) => {
  await openSetting(app, page, 'Tariff');
  await captureScreen(page, 'tariff-empty', { isTall: true });

  await pressButton(page, /^Octopus Flux/);
  await pressButton(page, /^Choose your region/);
  await captureScreen(page, 'tariff-region');

  await page.getByRole('radio', { name: 'London' }).click();
  await captureScreen(page, 'tariff-editor', { isTall: true });

  await pressButton(page, 'Save tariff');
  await page.getByText('Tariff saved').waitFor();
  await page.getByText('Tariff saved').waitFor({ state: 'hidden' });
  await captureScreen(page, 'tariff-current');

  await pressButton(page, 'Remove tariff');
  await captureScreen(page, 'tariff-remove');

  await pressButton(page, 'Cancel');
  await pressButton(page, /^Cosy Octopus/);
  await fillFields(page, { 'Peak rate': '4319' });
  await captureScreen(page, 'tariff-editor-invalid', { isTall: true });
});

test('GMT tariff', async ({ app, page }) => {
  await openSetting(app, page, 'Tariff');
  await pressButton(page, /^Economy 7/);
  await app.run(({ fakes }) => fakes.network.setOnline(false));
  await captureScreen(page, 'tariff-editor-gmt-offline', { isTall: true });
});

test('supplier account', async ({ app, page }) => {
  await openSetting(app, page, 'Tariff');
  await pressButton(page, /^Intelligent Octopus Go/);
  await captureScreen(page, 'tariff-account', { isTall: true });

  await pressButton(page, /^Choose your region/);
  await page.getByRole('radio', { name: 'London' }).click();
  await fillFields(page, {
    'Account number': 'A-1234ABCD',
    'API key': 'sk_test_sunslot',
  });
  for (const fault of ['rejected', 'unreachable', 'hang'] as const) {
    await app.run(({ fakes }, state) => fakes.tariffFeed.setState(state), {
      fault,
    });
    await pressButton(page, 'Check account and save');
    await captureScreen(page, `tariff-account-${fault}`);
  }
});

test('linked supplier account', async ({ app, page }) => {
  await openSetting(app, page, 'Tariff', {
    tariff: {
      id: 'linked',
      kind: 'supplier',
      supplierCode: 'octopus-intelligent-go',
      regionCode: 'C',
      accountNumber: 'A-1234ABCD',
      bands: bundledTariffFeed.getBands('octopus-intelligent-go'),
    },
  });
  await pressButton(page, 'Edit prices');
  await captureScreen(page, 'tariff-account-linked', { isTall: true });
});

test('no supplier connection', async ({ app, page }) => {
  await openSetting(app, page, 'Tariff');
  await app.run(({ services }) => delete services.tariffFeed.accounts);
  await pressButton(page, /^Intelligent Octopus Go/);
  await captureScreen(page, 'tariff-no-connection', { isTall: true });
});

test('custom tariff', async ({ app, page }) => {
  await openSetting(app, page, 'Tariff');
  await pressButton(page, /^Custom tariff/);
  await captureScreen(page, 'tariff-custom-empty');

  await pressButton(page, 'Add band');
  await captureScreen(page, 'tariff-custom-first-band');

  await fillFields(page, {
    Start: '23:30',
    End: '05:30',
    'Import price': '-4',
    'Export price': '15',
  });
  await pressButton(page, 'Done');
  await pressButton(page, 'Add band');
  await fillFields(page, {
    Start: '04:00',
    End: '19:00',
    'Import price': '28.5',
  });
  await captureScreen(page, 'tariff-custom-band');

  await pressButton(page, 'Done');
  await captureScreen(page, 'tariff-custom-invalid', { isTall: true });
});

test('half-hourly tariff', async ({ app, page }) => {
  await openSetting(app, page, 'Tariff', {
    tariff: { id: 'halfHourly', kind: 'custom', bands: HALF_HOURLY_BANDS },
  });
  await pressButton(page, 'Edit prices');
  await captureScreen(page, 'tariff-custom-48-bands');
});
