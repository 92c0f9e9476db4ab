import { notifyManager } from '@tanstack/react-query';
import {
  act,
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { EmptyAdSlot } from '@dev/fakes/EmptyAdSlot';

import type { TestContext, TestServicesOptions } from './createTestServices';
import { createTestServices } from './createTestServices';
import { runWithTimers } from './runWithTimers';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

// In fake time, and longer than the delay of the first periodic check.
configure({ asyncUtilTimeout: 15_000 });
// React Query notifies on a timer, which can fire between a test's steps.
notifyManager.setNotifyFunction(notify => act(notify));

// Unmounting starts timers, which must not be real ones that outlive the test.
afterEach(() => {
  cleanup();
  jest.useRealTimers();
});

interface RenderAppOptions extends TestServicesOptions {
  /** The bottom tab to open. */
  tab?: string;
  /** Runs after the scenario is applied, and before the app is rendered. */
  prepare?: (context: TestContext) => unknown;
}

export interface RenderedApp extends TestContext {
  /** Unmounts the app, and renders it again as a new process. */
  restartApp(tab?: string): Promise<RenderedApp>;
}

/** Runs an operation that may wait on timers, as the rendered app would. */
export async function runOperation(
  operation: () => Promise<unknown>,
): Promise<void> {
  await act(() => runWithTimers(operation()));
}

export function findTab(name: string, state: { selected?: boolean } = {}) {
  return waitFor(() =>
    within(screen.getByTestId('tab-bar')).getByRole('button', {
      name,
      ...state,
    }),
  );
}

export async function openTab(name: string): Promise<void> {
  fireEvent.press(await findTab(name));
}

async function mountApp(
  context: TestContext,
  tab?: string,
): Promise<RenderedApp> {
  const onReady = jest.fn();
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App
        servicesPromise={Promise.resolve(context.services)}
        AdSlot={EmptyAdSlot}
        SystemBars={() => null}
        onReady={onReady}
      />
    </SafeAreaProvider>,
  );
  await waitFor(() => expect(onReady).toHaveBeenCalled());
  if (tab) {
    await openTab(tab);
  }
  return {
    ...context,
    restartApp: async nextTab => {
      screen.unmount();
      return mountApp(await context.restart(), nextTab);
    },
  };
}

/**
 * Renders under fake timers, which advance only while a test waits. So no timer
 * fires outside `act`, and no result depends on the speed of the machine.
 */
export async function renderApp({
  tab,
  prepare,
  ...options
}: RenderAppOptions = {}): Promise<RenderedApp> {
  const context = await createTestServices(options);
  await prepare?.(context);
  jest.useFakeTimers();
  return mountApp(context, tab);
}
