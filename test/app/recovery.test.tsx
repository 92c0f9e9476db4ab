import { fireEvent, screen } from '@testing-library/react-native';

import { snapshotRepository } from '@/database/snapshotRepository';

import { openTab, renderApp } from '../support/renderApp';

async function renderFailingDashboard() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const read = jest
    .spyOn(snapshotRepository, 'get')
    .mockRejectedValue(new Error('disk I/O error'));
  await renderApp();
  await screen.findByText('Something went wrong');
  return read;
}

afterEach(() => jest.restoreAllMocks());

it('keeps the other tabs usable when one throws', async () => {
  await renderFailingDashboard();

  await openTab('Settings');

  expect(await screen.findByText('Plant details')).toBeOnTheScreen();
});

it('shows the screen again after a successful retry', async () => {
  const read = await renderFailingDashboard();
  read.mockRestore();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Solar')).toBeOnTheScreen();
});
