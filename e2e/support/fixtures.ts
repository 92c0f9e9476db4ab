import type { Page } from '@playwright/test';
import { expect, test as base } from '@playwright/test';

import type { Scenario } from '@dev/applyScenario';
import type { TestHandle } from '@dev/startup/testHandle';

/** Runs inside the page, so it can use only its parameters. */
type PageTask<Result, Input> = (
  handle: TestHandle,
  input: Input,
) => Result | Promise<Result>;

interface OpenOptions<Input> extends Scenario {
  /** The bottom tab to open. */
  tab?: string;
  /** Runs after the scenario is applied, and before the first screen shows. */
  prepare?: PageTask<unknown, Input>;
  /** The second parameter of `prepare`. */
  input?: Input;
}

export interface AppDriver {
  open<Input>(options?: OpenOptions<Input>): Promise<void>;
  openTab(name: string): Promise<void>;
  run<Result, Input = undefined>(
    task: PageTask<Result, Input>,
    input?: Input,
  ): Promise<Result>;
}

declare global {
  var sunslot: { handle: TestHandle; start: () => void } | undefined;
}

const DEFAULT_SOC = 78;

/** Runs in the page. Only the first load waits, so that a reload just starts. */
function interceptStart(): void {
  globalThis.onSunslotStart = handle =>
    new Promise(start => {
      globalThis.sunslot = { handle, start };
      if (sessionStorage.getItem('hasStarted')) {
        start();
      }
      sessionStorage.setItem('hasStarted', 'true');
    });
}

function createAppDriver(page: Page): AppDriver {
  const run: AppDriver['run'] = async (task, input) => {
    const handle = await page.waitForFunction(() => globalThis.sunslot?.handle);
    // Playwright's types cannot unbox a generic `Input`.
    return handle.evaluate(task as PageTask<never, unknown> as never, input);
  };

  const openTab = (name: string): Promise<void> =>
    page.getByRole('tab', { name }).click();

  return {
    run,
    openTab,
    open: async ({ tab, prepare, input, ...scenario } = {}) => {
      await page.addInitScript(interceptStart);
      await page.goto('/', { timeout: 0 });
      await run(
        async ({ services, fakes, operations }, { scenario, soc }) => {
          fakes.cloud.setState({ latencyMs: 0, confirmationTimeoutMs: 900 });
          await operations.applyScenario(services, fakes, scenario);
          for (const { id } of fakes.cloud.getState().plants) {
            fakes.cloud.setSoc(id, soc);
          }
        },
        { scenario, soc: DEFAULT_SOC },
      );
      if (prepare) {
        await run(prepare, input);
      }
      await page.evaluate(() => globalThis.sunslot?.start());
      if (tab) {
        await openTab(tab);
      }
    },
  };
}

export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page }, use) => {
    const pageErrors: string[] = [];
    page.on('pageerror', error => pageErrors.push(String(error.stack)));
    // React reports to the console what an error boundary catches.
    page.on('console', message => {
      if (message.type() === 'error') {
        pageErrors.push(message.text());
      }
    });
    await use(createAppDriver(page));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
