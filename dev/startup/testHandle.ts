import type { AppServices } from '@/createServices';
import { addAlertEvents } from '@/database/alertEventRepository';
import {
  createAppRepository,
  createPlantRepository,
} from '@/database/createRepository';
import { startAutomation } from '@/operations/automation/changeAutomation';
import { replan } from '@/operations/automation/replan';
import { runPeriodicCheck } from '@/operations/checks/runPeriodicCheck';
import { refreshControls } from '@/operations/control/refreshControls';
import { setOverride } from '@/operations/control/setOverride';
import { refreshPlants } from '@/operations/plants/refreshPlants';
import { refreshSnapshot } from '@/operations/plants/refreshSnapshot';
import { applyScenario } from '@dev/applyScenario';
import type { FakeAdapters } from '@dev/fakes/createFakeAdapters';

/** What a browser test can call inside the page to set up a state. */
export const operations = {
  addAlertEvents,
  applyScenario,
  createAppRepository,
  createPlantRepository,
  refreshControls,
  refreshPlants,
  refreshSnapshot,
  replan,
  runPeriodicCheck,
  setOverride,
  startAutomation,
};

export interface TestHandle {
  services: AppServices;
  fakes: FakeAdapters;
  operations: typeof operations;
}

declare global {
  /** Defined by a browser test. The first screen waits for its promise. */
  var onSunslotStart: ((handle: TestHandle) => Promise<void>) | undefined;
}
