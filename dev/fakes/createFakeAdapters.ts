import type { Adapters } from '@/types/adapters';

import type { FakeCloud } from './cloud/fakeCloud';
import { createFakeCloud } from './cloud/fakeCloud';
import type { FakeBilling } from './fakeBilling';
import { createFakeBilling } from './fakeBilling';
import type { FakeClock } from './fakeClock';
import { createFakeClock } from './fakeClock';
import type { FakeForecastSource } from './fakeForecastSource';
import { createFakeForecastSource } from './fakeForecastSource';
import type { FakeNetwork } from './fakeNetwork';
import { createFakeNetwork } from './fakeNetwork';
import type { FakeNotifier } from './fakeNotifier';
import { createFakeNotifier } from './fakeNotifier';
import type { FakeStorage } from './fakeStorage';
import { createFakeStorage } from './fakeStorage';
import type { FakeTariffFeed } from './fakeTariffFeed';
import { createFakeTariffFeed } from './fakeTariffFeed';
import type {
  FakeHaptics,
  FakePdfExporter,
  FakeReviewPrompt,
  FakeWidget,
} from './recordingFakes';
import {
  createFakeHaptics,
  createFakePdfExporter,
  createFakeReviewPrompt,
  createFakeWidget,
} from './recordingFakes';

/** Each fake also has `getState` and `setState`. */
export interface FakeAdapters extends Adapters {
  billing: FakeBilling;
  clock: FakeClock;
  cloud: FakeCloud;
  forecastSource: FakeForecastSource;
  haptics: FakeHaptics;
  network: FakeNetwork;
  notifier: FakeNotifier;
  pdfExporter: FakePdfExporter;
  preferenceStorage: FakeStorage;
  reviewPrompt: FakeReviewPrompt;
  secureStorage: FakeStorage;
  tariffFeed: FakeTariffFeed;
  widget: FakeWidget;
}

export function createFakeAdapters(): FakeAdapters {
  const clock = createFakeClock();
  return {
    billing: createFakeBilling(clock),
    clock,
    cloud: createFakeCloud(clock),
    forecastSource: createFakeForecastSource(),
    haptics: createFakeHaptics(),
    network: createFakeNetwork(),
    notifier: createFakeNotifier(clock),
    pdfExporter: createFakePdfExporter(),
    preferenceStorage: createFakeStorage(),
    reviewPrompt: createFakeReviewPrompt(),
    secureStorage: createFakeStorage(),
    tariffFeed: createFakeTariffFeed(),
    widget: createFakeWidget(),
  };
}
