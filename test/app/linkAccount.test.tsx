import { fireEvent, screen } from '@testing-library/react-native';

import { accountRepository } from '@/database/accountRepository';
import { correctionRepository } from '@/database/correctionRepository';
import { listPlants } from '@/database/plantRepository';
import { TEST_LOGIN } from '@dev/testLogins';

import { PLANT_ID } from '../support/builders';
import { findTab, renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

async function submitLogin(changes = {}) {
  const { username, password } = { ...TEST_LOGIN, ...changes };
  fireEvent.changeText(
    await screen.findByLabelText('Sunsynk Connect email'),
    username,
  );
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Link account' }));
}

it('acceptance 1: valid credentials lead to the list of plants', async () => {
  await renderApp({ isLinked: false });

  await submitLogin();

  expect(await screen.findByText('Maple Cottage')).toBeOnTheScreen();
  expect(screen.getByText('Orchard Farm')).toBeOnTheScreen();
});

it('acceptance 2: a wrong password shows an error and stores nothing', async () => {
  const { services } = await renderApp({ isLinked: false });

  await submitLogin({ password: 'wrong' });

  expect(await screen.findByText(/password isn’t right/)).toBeOnTheScreen();
  expect(await accountRepository.get(services.database)).toBeUndefined();
  expect(await listPlants(services.database)).toEqual([]);
  expect(await services.secureStorage.getItem('accessToken')).toBeNull();
});

it('accepts a username with a trailing space', async () => {
  await renderApp({ isLinked: false });

  await submitLogin({ username: `${TEST_LOGIN.username} ` });

  expect(await screen.findByText('Choose a plant')).toBeOnTheScreen();
});

it('names an empty field', async () => {
  await renderApp({ isLinked: false });

  await submitLogin({ password: '' });

  expect(await screen.findByText('Password is needed.')).toBeOnTheScreen();
});

it.each([
  ['serverError', /service is having problems/],
  ['verificationRequired', /verification code/],
] as const)('names the cause %s', async (connectionFault, message) => {
  const { fakes } = await renderApp({ isLinked: false });
  fakes.cloud.setState({ connectionFault });

  await submitLogin();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('disables the Link button while offline', async () => {
  await renderApp({
    isLinked: false,
    prepare: ({ fakes }) => fakes.network.setOnline(false),
  });

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Link account' })).toBeDisabled();
});

it('reveals the password on request', async () => {
  await renderApp({ isLinked: false });

  await pressButton('Show password');

  expect(screen.getByLabelText('Password').props.secureTextEntry).toBe(false);
});

it('returns to Link account when the session is rejected', async () => {
  await renderApp({ prepare: ({ fakes }) => fakes.cloud.revokeSession() });

  expect(await screen.findByText(/session has ended/)).toBeOnTheScreen();
});

it('keeps the records when the same account is linked again', async () => {
  const { services } = await renderApp({
    prepare: async ({ services, fakes }) => {
      await correctionRepository.set(services.database, PLANT_ID, { lat: 50 });
      fakes.cloud.revokeSession();
    },
  });

  await submitLogin();

  await findTab('Dashboard');
  expect(await correctionRepository.get(services.database, PLANT_ID)).toEqual({
    lat: 50,
  });
});

describe('the plant picker', () => {
  it('opens the dashboard of the tapped plant', async () => {
    await renderApp({ plantId: null });

    fireEvent.press(await screen.findByText('Orchard Farm'));

    expect(
      await screen.findByText('2 inverters in parallel'),
    ).toBeOnTheScreen();
  });

  it('says that a plant has no inverters', async () => {
    await renderApp({ plantId: null });

    const plant = await screen.findByRole('button', { name: /Mill Lane/ });

    expect(plant).toHaveTextContent(/No inverters on this plant/);
  });

  it('switches plants from the dashboard title', async () => {
    await renderApp();
    fireEvent.press(await screen.findByText('Maple Cottage'));

    fireEvent.press(await screen.findByText('Orchard Farm'));

    expect(
      await screen.findByText('2 inverters in parallel'),
    ).toBeOnTheScreen();
  });
});
