import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '@/utils/duration';

import { listFiredTitles } from '../support/alerts';
import { NOW } from '../support/builders';
import { renderAlertsScreen } from '../support/renderAlertsScreen';
import { renderApp } from '../support/renderApp';
import { returnToForeground } from '../support/returnToForeground';
import { pressButton } from '../support/userActions';

const PROMPT_TITLE = 'Notifications are off';

it('does not ask at launch, and crosses out the bell instead', async () => {
  const { fakes } = await renderApp({ isPro: true });

  await screen.findByLabelText('Alerts, notifications off');

  expect(fakes.notifier.getState().permissionRequestCount).toBe(0);
});

it('asks from the inline prompt, which then goes', async () => {
  await renderAlertsScreen({ permission: 'undetermined' });

  await pressButton(/Allow notifications/);

  await waitFor(() =>
    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen(),
  );
});

it('asks when the owner saves a threshold', async () => {
  const { fakes } = await renderAlertsScreen({ permission: 'undetermined' });
  await pressButton(/Below 20%/);

  await pressButton('Save');

  await waitFor(() =>
    expect(fakes.notifier.getState().permissionRequestCount).toBe(1),
  );
});

it('asks before it sends a test alert', async () => {
  const app = await renderAlertsScreen({ permission: 'undetermined' });

  await pressButton(/Send a test alert/);

  await waitFor(() => expect(listFiredTitles(app)).toEqual(['Test alert']));
});

it('links to the system settings after a denial', async () => {
  const { fakes } = await renderAlertsScreen({ permission: 'undetermined' });
  fakes.notifier.setState({ permissionAnswer: 'denied' });
  await pressButton(/Allow notifications/);

  await pressButton(/Open phone settings/);

  await waitFor(() =>
    expect(fakes.notifier.getState().settingsOpenCount).toBe(1),
  );
});

it('notices on return that permission was granted in the system settings', async () => {
  const { fakes } = await renderAlertsScreen({ permission: 'denied' });
  await screen.findByText(PROMPT_TITLE);

  fakes.notifier.setState({ permission: 'granted' });
  await returnToForeground();

  await waitFor(() =>
    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen(),
  );
});

it('asks a free owner at the first toggle-off, and schedules its reminder', async () => {
  const { fakes } = await renderApp();

  fireEvent.press(
    await screen.findByRole('switch', { name: /Export/, disabled: false }),
  );

  await waitFor(() =>
    expect(fakes.notifier.getState()).toMatchObject({
      permissionRequestCount: 1,
      scheduled: [
        { title: 'Export is still off at Maple Cottage', at: NOW + DAY_MS },
      ],
    }),
  );
});
