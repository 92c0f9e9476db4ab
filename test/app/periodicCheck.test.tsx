import { act, waitFor } from '@testing-library/react-native';

import { lastCheckRepository } from '@/database/lastCheckRepository';
import { MINUTE_MS } from '@/utils/duration';

import { NOW } from '../support/builders';
import { renderApp, runOperation } from '../support/renderApp';
import { returnToForeground } from '../support/returnToForeground';

async function renderCheckedApp() {
  const { services, fakes } = await renderApp();
  const waitForCheckAt = (at: number) =>
    waitFor(async () =>
      expect(await lastCheckRepository.get(services.database)).toBe(at),
    );
  await waitForCheckAt(NOW);
  // Lets the rest of the first check finish.
  await runOperation(() =>
    services.runExclusive('periodicCheck', async () => {}),
  );
  return { fakes, waitForCheckAt };
}

it('checks after launch, and again on return to the foreground', async () => {
  const { fakes, waitForCheckAt } = await renderCheckedApp();
  fakes.clock.advance(MINUTE_MS);

  await returnToForeground();

  await waitForCheckAt(NOW + MINUTE_MS);
});

it('checks when the network returns', async () => {
  const { fakes, waitForCheckAt } = await renderCheckedApp();
  await act(async () => fakes.network.setOnline(false));
  fakes.clock.advance(MINUTE_MS);

  await act(async () => fakes.network.setOnline(true));

  await waitForCheckAt(NOW + MINUTE_MS);
});
