import { screen, waitFor } from '@testing-library/react-native';

import { addAlertEvents } from '@/database/alertEventRepository';
import { DAY_MS, sleep } from '@/utils/duration';

import { createAlertEvent, grantNotifications } from '../support/alerts';
import type { TestContext } from '../support/createTestServices';
import { findTab, openTab, renderApp } from '../support/renderApp';
import { returnToForeground } from '../support/returnToForeground';
import { pressButton } from '../support/userActions';

/** Makes the cached entitlement the slowest read of the launch. */
function delayEntitlementRead({ services }: TestContext) {
  const { sql } = services.database;
  const { getAllAsync } = sql;
  sql.getAllAsync = async (statement, params) => {
    await sleep(params.includes('entitlement') ? 200 : 0);
    return getAllAsync(statement, params);
  };
}

describe('the ad', () => {
  it.each([
    ['is', false, 1],
    ['is not', true, 0],
  ])(
    '%s in the dashboard’s first paint when isPro is %s',
    async (_, isPro, expectedCount) => {
      await renderApp({ isPro, prepare: delayEntitlementRead });

      await findTab('Dashboard');

      expect(screen.queryAllByTestId('ad-slot')).toHaveLength(expectedCount);
    },
  );

  it('shows while offline', async () => {
    await renderApp({ prepare: ({ fakes }) => fakes.network.setOnline(false) });

    expect(await screen.findByTestId('ad-slot')).toBeOnTheScreen();
  });

  it('goes when Pro starts', async () => {
    const { fakes } = await renderApp();
    await screen.findByTestId('ad-slot');

    fakes.billing.setPro(true);
    await returnToForeground();

    await waitFor(() =>
      expect(screen.queryByTestId('ad-slot')).not.toBeOnTheScreen(),
    );
  });

  it('returns when Pro ends', async () => {
    const { fakes } = await renderApp({ isPro: true });
    await findTab('Dashboard');

    fakes.billing.setPro(false);
    await returnToForeground();

    expect(await screen.findByTestId('ad-slot')).toBeOnTheScreen();
  });
});

describe('when Pro ends', () => {
  async function endProOnAlertsScreen() {
    const { fakes } = await renderApp({
      isPro: true,
      prepareFakes: grantNotifications,
      prepare: ({ services }) =>
        addAlertEvents(services.database, [createAlertEvent()]),
    });
    await pressButton(/^Alerts/);
    await screen.findByText('Send a test alert');
    fakes.billing.setPro(false);
    await returnToForeground();
  }

  it('the open Pro screen locks', async () => {
    await endProOnAlertsScreen();

    expect(await screen.findByText('Also in Pro')).toBeOnTheScreen();
    expect(screen.queryByText('Send a test alert')).toBeNull();
  });

  it('the history is kept for the next upgrade', async () => {
    await endProOnAlertsScreen();

    await pressButton('Upgrade to Pro');
    await pressButton('Continue to Alerts');

    expect(
      await screen.findByText('Low battery at Maple Cottage'),
    ).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('shows the renewal date and the grace period', async () => {
    await renderApp({ isPro: true, tab: 'Settings' });

    expect(
      await screen.findByText(/^Renews on 17 July 2026\..* 7 more days\.$/),
    ).toBeOnTheScreen();
  });

  it('shows when Pro ends if a renewal stays unconfirmed', async () => {
    await renderApp({
      isPro: true,
      tab: 'Settings',
      prepare: ({ fakes }) => {
        fakes.billing.setState({ isRefreshFailing: true });
        fakes.clock.advance(31 * DAY_MS);
      },
    });

    expect(
      await screen.findByText(/Pro stays on until 24 July 2026\.$/),
    ).toBeOnTheScreen();
  });

  it('upgrades, and continues to Automation', async () => {
    await renderApp({ tab: 'Settings' });

    await pressButton('Upgrade');
    await pressButton('Upgrade to Pro');
    await pressButton('Continue to Automation');

    expect(await findTab('Automation', { selected: true })).toBeOnTheScreen();
  });

  it('restores a purchase', async () => {
    const { fakes } = await renderApp();
    fakes.billing.setState({ hasPurchaseToRestore: true });
    await openTab('Settings');

    await pressButton('Restore');

    expect(await screen.findByText(/^Renews on/)).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await renderApp({ tab: 'Settings' });

    await pressButton('Restore');

    expect(await screen.findByText(/^Nothing to restore/)).toBeOnTheScreen();
    expect(screen.getByText('Free plan')).toBeOnTheScreen();
  });
});
