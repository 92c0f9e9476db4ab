import { act, screen } from '@testing-library/react-native';

import { bundledTariffFeed } from '@/adapters/bundledTariffFeed';

import { openTariffEditor } from '../support/openTariffEditor';
import { fillFields, pressButton, pressControl } from '../support/userActions';

const LOGIN = { 'Account number': 'a-1234abcd', 'API key': 'sk_test_sunslot' };

async function chooseRegion(name: string) {
  await pressButton(/region/i);
  await pressControl('radio', name);
}

async function openAccountFields() {
  const editor = await openTariffEditor(/Intelligent Octopus Go/);
  await chooseRegion('London');
  return editor;
}

const getSaveButton = () => screen.getByRole('button', { name: /save/i });

describe('prices', () => {
  it.each(['7,5', '7.5p', ' 7.5 '])(
    'saves the price "%s" as 7.5p',
    async text => {
      const { saveAndReadTariff } = await openTariffEditor(/EDF GoElectric/);

      await fillFields({ 'Cheap rate': text });

      expect((await saveAndReadTariff())?.bands[0]?.importP).toBe(7.5);
    },
  );

  it.each([
    ['', 'Cheap rate is needed.'],
    ['7.5.1', 'Cheap rate must be a number.'],
    ['750', 'Cheap rate must be between −100p and 200p.'],
  ])('blocks Save for the price "%s" and says "%s"', async (text, message) => {
    await openTariffEditor(/EDF GoElectric/);

    await fillFields({ 'Cheap rate': text });

    expect(screen.getByText(message)).toBeVisible();
    expect(getSaveButton()).toBeDisabled();
  });

  it('previews a typed price on the chart', async () => {
    await openTariffEditor(/EDF GoElectric/);

    await fillFields({ 'Cheap rate': '5' });

    expect(
      screen.getByRole('img', {
        name: /Import: 00:00–06:00 5p, 06:00–23:00 32.99p/,
      }),
    ).toBeVisible();
  });

  it('sets one rate in each of its bands', async () => {
    const { saveAndReadTariff } = await openTariffEditor(/Cosy Octopus/);
    await chooseRegion('London');

    await fillFields({ 'Cheap rate': '13' });

    const cheapBands = (await saveAndReadTariff())?.bands.filter(
      band => band.importP === 13,
    );
    expect(cheapBands?.map(band => band.start)).toEqual([
      '04:00',
      '13:00',
      '22:00',
    ]);
  });

  it.each([
    ['2026-07-01T12:00:00Z', /01:30–08:30 13.72p/],
    ['2026-12-01T12:00:00Z', /00:30–07:30 13.72p/],
  ])('shows a GMT band on the clock of %s', async (now, name) => {
    await openTariffEditor(/Economy 7/, { now });

    expect(await screen.findByRole('img', { name })).toBeVisible();
  });

  it('carries the prices into a custom tariff', async () => {
    const { saveAndReadTariff } = await openTariffEditor(/Economy 7/);

    await pressButton(/My hours are different/);

    expect(await saveAndReadTariff()).toMatchObject({
      kind: 'custom',
      bands: [
        { importP: 13.72, timeBasis: 'utc' },
        { importP: 31.65, timeBasis: 'utc' },
      ],
    });
  });
});

describe('the region', () => {
  it('blocks Save until it is chosen', async () => {
    await openTariffEditor(/^Octopus Go/);

    expect(
      await screen.findByText('Choose your region to save.'),
    ).toBeVisible();
    expect(getSaveButton()).toBeDisabled();
  });

  it('replaces the listed prices and keeps a typed one', async () => {
    const { saveAndReadTariff } = await openTariffEditor(/^Octopus Go/);
    await fillFields({ 'Cheap rate': '8' });

    await chooseRegion('East Midlands');

    expect(
      (await saveAndReadTariff())?.bands.map(band => band.importP),
    ).toEqual([8, 33.03]);
  });
});

describe('the supplier account', () => {
  it('is linked with an account number in lower case', async () => {
    const { saveAndReadTariff } = await openAccountFields();

    await fillFields(LOGIN);

    expect(
      (await saveAndReadTariff('Check account and save'))?.accountNumber,
    ).toBe('A-1234ABCD');
  });

  it('says that it is being checked', async () => {
    const { fakes } = await openAccountFields();
    fakes.tariffFeed.setState({ fault: 'hang' });
    await fillFields(LOGIN);

    await pressButton('Check account and save');

    expect(
      await screen.findByText('Checking with your supplier…'),
    ).toBeVisible();
    await act(async () => fakes.tariffFeed.setState({ fault: 'none' }));
    await screen.findByText('In use');
  });

  it.each([
    ['rejected', /didn’t accept that API key/],
    ['unreachable', /can’t be reached/],
  ] as const)(
    'keeps the typed key and explains a %s check',
    async (fault, message) => {
      const { fakes } = await openAccountFields();
      fakes.tariffFeed.setState({ fault });
      await fillFields(LOGIN);

      await pressButton('Check account and save');

      expect(await screen.findByText(message)).toBeVisible();
      expect(screen.getByLabelText('API key')).toHaveDisplayValue(
        'sk_test_sunslot',
      );
    },
  );

  it('loses its API key when it is unlinked', async () => {
    const { fakes, saveAndReadTariff } = await openAccountFields();
    await fillFields(LOGIN);
    await saveAndReadTariff('Check account and save');

    await pressButton('Edit prices');
    await pressButton('Unlink');
    await saveAndReadTariff();

    expect(
      await fakes.secureStorage.getItem('supplierKey.maple-cottage'),
    ).toBeNull();
  });

  it('is not asked for by a tariff without extra slots', async () => {
    await openTariffEditor(/EDF GoElectric/);

    await screen.findByLabelText('Cheap rate');
    expect(screen.queryByLabelText('API key')).toBeNull();
  });

  it('gives way to a note when the build has no supplier connection', async () => {
    await openTariffEditor(/Intelligent Octopus Go/, {
      createAdapters: () => ({ tariffFeed: bundledTariffFeed }),
    });

    expect(await screen.findByText(/add it by hand/)).toBeVisible();
    expect(screen.queryByLabelText('API key')).toBeNull();
  });
});

it('removes the tariff after a question', async () => {
  const { saveAndReadTariff } = await openTariffEditor(/EDF GoElectric/);
  await saveAndReadTariff();

  await pressButton('Remove tariff');
  await pressButton('Remove');

  expect(await screen.findByText('Which tariff are you on?')).toBeVisible();
});
