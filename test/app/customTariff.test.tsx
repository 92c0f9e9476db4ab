import { screen } from '@testing-library/react-native';

import { bundledTariffFeed } from '@/adapters/bundledTariffFeed';
import type { Band } from '@/types/tariff';
import { toClockTime } from '@/utils/clockTime';

import { openTariffEditor } from '../support/openTariffEditor';
import { fillFields, pressButton, pressControl } from '../support/userActions';

/** 00:30–05:30 at 9.4p, and 05:30–00:30 at 34.53p. */
const TWO_BANDS = bundledTariffFeed.getBands('octopus-go');

function openCustomEditor(customBands?: Band[]) {
  return openTariffEditor(/Enter your own hours/, { customBands });
}

async function editBand(
  name: string | RegExp,
  textsByLabel: Record<string, string>,
) {
  await pressButton(name);
  await fillFields(textsByLabel);
  await pressButton('Done');
}

const getSaveButton = () => screen.getByRole('button', { name: 'Save tariff' });

it('saves a first band that crosses midnight and a second that fills the gap', async () => {
  const { saveAndReadTariff } = await openCustomEditor();

  await editBand('Add band', {
    Start: '2330',
    End: '5:30',
    'Import price': '0',
    'Export price': '15',
  });
  await editBand('Add band', { 'Import price': '28,5' });

  expect((await saveAndReadTariff())?.bands).toEqual([
    {
      start: '05:30',
      end: '23:30',
      importP: 28.5,
      exportP: 15,
      timeBasis: 'local',
    },
    {
      start: '23:30',
      end: '05:30',
      importP: 0,
      exportP: 15,
      timeBasis: 'local',
    },
  ]);
});

it('makes a price negative without a minus key', async () => {
  const { saveAndReadTariff } = await openCustomEditor(TWO_BANDS);

  await pressButton(/^00:30–05:30/);
  await pressButton('Import price: change sign');
  await pressButton('Done');

  expect((await saveAndReadTariff())?.bands[0]?.importP).toBe(-9.4);
});

it.each([
  ['04:00', 'No price from 04:00 to 05:30.'],
  ['07:00', 'Bands overlap from 05:30 to 07:00.'],
])(
  'blocks Save when a band ends at %s, and marks both bands',
  async (end, message) => {
    await openCustomEditor(TWO_BANDS);

    await editBand(/^00:30–05:30/, { End: end });

    expect(
      screen.getAllByRole('button', { name: new RegExp(message) }),
    ).toHaveLength(2);
    expect(getSaveButton()).toBeDisabled();
  },
);

it('blocks Save for a time that is not on the half hour', async () => {
  await openCustomEditor(TWO_BANDS);

  await editBand(/^00:30–05:30/, { End: '05:15' });

  expect(
    screen.getByText('End must be on the hour or half hour.'),
  ).toBeVisible();
  expect(getSaveButton()).toBeDisabled();
});

it('trims the other bands around a new one', async () => {
  const { saveAndReadTariff } = await openCustomEditor(TWO_BANDS);
  await pressButton('Add band');
  await fillFields({ Start: '16', End: '19', 'Import price': '40' });

  await pressButton('Trim the other bands to fit');
  await pressButton('Done');

  expect(
    (await saveAndReadTariff())?.bands.map(band => [band.start, band.importP]),
  ).toEqual([
    ['00:30', 9.4],
    ['05:30', 34.53],
    ['16:00', 40],
    ['19:00', 34.53],
  ]);
});

it('drops a new band in which nothing was typed', async () => {
  await openCustomEditor(TWO_BANDS);

  await editBand('Add band', {});

  expect(getSaveButton()).toBeEnabled();
});

it('leaves a gap where a band is removed', async () => {
  await openCustomEditor(TWO_BANDS);

  await pressButton(/^00:30–05:30/);
  await pressButton('Remove');

  expect(
    screen.getByRole('button', { name: /No price from 00:30 to 05:30/ }),
  ).toBeVisible();
});

it('saves every band in GMT', async () => {
  const { saveAndReadTariff } = await openCustomEditor(TWO_BANDS);

  await pressControl('radio', 'GMT');

  expect(
    (await saveAndReadTariff())?.bands.map(band => band.timeBasis),
  ).toEqual(['utc', 'utc']);
});

it('disables Add band at 48 bands', async () => {
  await openCustomEditor(
    Array.from({ length: 48 }, (_, index) => ({
      start: toClockTime(index * 30),
      end: toClockTime(index * 30 + 30),
      importP: index,
      exportP: 12,
      timeBasis: 'local',
    })),
  );

  expect(
    await screen.findByRole('button', { name: 'Add band' }),
  ).toBeDisabled();
});

it('asks before it drops an edited band', async () => {
  await openCustomEditor(TWO_BANDS);
  await editBand(/^00:30–05:30/, { 'Import price': '8' });

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});
