import { screen } from '@testing-library/react-native';

import { tariffRepository } from '@/database/tariffRepository';
import type { Band } from '@/types/tariff';

import { PLANT_ID } from './builders';
import type { TestServicesOptions } from './createTestServices';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';

interface OpenTariffOptions extends TestServicesOptions {
  /** The bands of a stored custom tariff. */
  customBands?: Band[];
}

/** Opens the editor of the tariff whose row matches `name`, as a Pro owner. */
export async function openTariffEditor(
  name: RegExp,
  { customBands, ...options }: OpenTariffOptions = {},
) {
  const app = await renderApp({
    ...options,
    isPro: true,
    tab: 'Settings',
    prepare: ({ services }) =>
      customBands &&
      tariffRepository.set(services.database, PLANT_ID, {
        id: 'custom',
        kind: 'custom',
        bands: customBands,
      }),
  });
  await pressButton(/^Tariff/);
  await pressButton(name);
  const saveAndReadTariff = async (label = 'Save tariff') => {
    await pressButton(label);
    await screen.findByRole('button', { name: 'Edit prices' });
    return tariffRepository.get(app.services.database, PLANT_ID);
  };
  return { ...app, saveAndReadTariff };
}
