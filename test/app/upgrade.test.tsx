import { act, screen, waitFor, within } from '@testing-library/react-native';

import { reviewRepository } from '@/database/reviewRepository';
import { hasPro } from '@/operations/pro/requirePro';
import type { PurchaseOutcome } from '@dev/fakes/fakeBilling';

import { NOW } from '../support/builders';
import type { RenderedApp } from '../support/renderApp';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

function renderUpgradeSheet(outcome: PurchaseOutcome = 'succeed') {
  return renderApp({
    tab: 'Automation',
    prepareFakes: fakes => fakes.billing.setState({ outcome }),
  });
}

it('acceptance 8: a free owner who opens Automation sees the upgrade sheet', async () => {
  await renderApp({ tab: 'Automation' });

  expect(
    await screen.findByRole('button', { name: 'Upgrade to Pro' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Sunslot Pro')).toBeOnTheScreen();
});

it('leads with the tapped feature and lists the others', async () => {
  await renderApp();

  await pressButton('Alerts');

  const sheet = within(await screen.findByLabelText('Sunslot Pro'));
  expect(sheet.getByText('Know when it needs you')).toBeOnTheScreen();
  expect(
    sheet.getByText('Charges and sells at the best prices'),
  ).toBeOnTheScreen();
  expect(sheet.queryByText('Low battery, high load and faults')).toBeNull();
});

it('shows a locked screen with a way back, and does not mount the feature', async () => {
  await renderApp();
  await pressButton('Alerts');

  await pressButton('Close');

  expect(await screen.findByText('Unlock with Pro')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  expect(screen.queryByText('Send a test alert')).toBeNull();
});

it('opens the sheet again from the locked screen', async () => {
  await renderUpgradeSheet();
  await pressButton('Close');

  await pressButton('Unlock with Pro');

  expect(await screen.findByText('Also in Pro')).toBeOnTheScreen();
});

describe('while a purchase is pending', () => {
  let app: RenderedApp;

  beforeEach(async () => {
    app = await renderUpgradeSheet('hang');
    await pressButton('Upgrade to Pro');
  });

  // React Query keeps a timer for a pending mutation, so Jest would not exit.
  afterEach(() =>
    act(async () => app.fakes.billing.setState({ outcome: 'succeed' })),
  );

  it('blocks a second request', async () => {
    expect(
      await screen.findByRole('button', { name: 'Waiting for the store…' }),
    ).toBeDisabled();
    expect(
      screen.getByRole('button', { name: 'Restore purchase' }),
    ).toBeDisabled();
  });

  it('still shows it when the sheet is opened again', async () => {
    await pressButton('Close');

    await pressButton('Unlock with Pro');

    expect(await screen.findByText('Waiting for the store…')).toBeOnTheScreen();
  });

  it('reports its failure after the sheet was closed', async () => {
    await pressButton('Close');

    app.fakes.billing.setState({ outcome: 'fail' });

    expect(await screen.findByText(/didn’t go through/)).toBeOnTheScreen();
  });
});

it('continues to the tapped feature after a purchase', async () => {
  await renderApp();
  await pressButton('Alerts');
  await pressButton('Upgrade to Pro');

  await pressButton('Continue to Alerts');

  expect(await screen.findByText('Send a test alert')).toBeOnTheScreen();
  expect(screen.queryByText('Welcome to Pro')).toBeNull();
});

it.each(['Continue to Automation', 'Close'])(
  'asks a new Pro owner for notification permission on "%s"',
  async buttonName => {
    const { fakes } = await renderUpgradeSheet();
    await pressButton('Upgrade to Pro');
    await screen.findByText('Welcome to Pro');

    await pressButton(buttonName);

    await waitFor(() =>
      expect(fakes.notifier.getState().permissionRequestCount).toBe(1),
    );
  },
);

it.each([
  ['cancel', 'Purchase cancelled. You haven’t been charged.'],
  ['fail', 'The purchase didn’t go through. You’re still on the free plan.'],
  ['unavailable', /^Purchases aren’t available in this version/],
  ['unreachable', 'No connection. Check your Wi-Fi or mobile data.'],
] as const)(
  'leaves the owner on free with a message for the outcome %s',
  async (outcome, message) => {
    const { services } = await renderUpgradeSheet(outcome);

    await pressButton('Upgrade to Pro');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await hasPro(services)).toBe(false);
  },
);

it('postpones the review prompt after a failed operation', async () => {
  const { services } = await renderUpgradeSheet('fail');

  await pressButton('Upgrade to Pro');

  await waitFor(async () =>
    expect(await reviewRepository.get(services.database)).toMatchObject({
      lastErrorAt: NOW,
    }),
  );
});

it('says when there is nothing to restore', async () => {
  await renderUpgradeSheet();

  await pressButton('Restore purchase');

  expect(await screen.findByText(/^Nothing to restore/)).toBeOnTheScreen();
});

it('welcomes an owner who restores a purchase', async () => {
  const { fakes } = await renderUpgradeSheet();
  fakes.billing.setState({ hasPurchaseToRestore: true });

  await pressButton('Restore purchase');

  expect(await screen.findByText('Welcome to Pro')).toBeOnTheScreen();
});

it('disables the purchase while offline, and says why', async () => {
  const { fakes } = await renderUpgradeSheet();

  act(() => fakes.network.setOnline(false));

  expect(
    await screen.findByText('You’re offline. Purchases need a connection.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Upgrade to Pro' })).toBeDisabled();
});
