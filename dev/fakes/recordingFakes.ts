import type {
  Haptics,
  PdfDocument,
  PdfExporter,
  ReviewPrompt,
  Widget,
} from '@/types/adapters';
import type { WidgetData } from '@/types/widget';

import type { FakeStore } from './createFakeStore';
import { createFakeStore } from './createFakeStore';
import type { TapSource } from './createTapSource';
import { createTapSource } from './createTapSource';

interface FakePdfExporterState {
  documents: PdfDocument[];
  isFailing: boolean;
}

interface FakeWidgetState {
  /** The latest update. */
  data: WidgetData | null;
  updateCount: number;
}

export type FakePdfExporter = PdfExporter & FakeStore<FakePdfExporterState>;
export type FakeWidget = Widget &
  FakeStore<FakeWidgetState> &
  TapSource<string>;
export type FakeReviewPrompt = ReviewPrompt &
  FakeStore<{ requestCount: number }>;
export type FakeHaptics = Haptics & FakeStore<{ selectionCount: number }>;

export function createFakePdfExporter(): FakePdfExporter {
  const store = createFakeStore<FakePdfExporterState>({
    documents: [],
    isFailing: false,
  });
  return {
    ...store,
    sharePdf: async document => {
      const { documents, isFailing } = store.getState();
      if (isFailing) {
        throw new Error(`isFailing is true for fileName ${document.fileName}`);
      }
      store.setState({ documents: [...documents, document] });
    },
  };
}

export function createFakeWidget(): FakeWidget {
  const store = createFakeStore<FakeWidgetState>({
    data: null,
    updateCount: 0,
  });
  return {
    ...store,
    ...createTapSource<string>(),
    update: async data =>
      store.setState({ data, updateCount: store.getState().updateCount + 1 }),
  };
}

export function createFakeReviewPrompt(): FakeReviewPrompt {
  const store = createFakeStore({ requestCount: 0 });
  return {
    ...store,
    requestReview: async () =>
      store.setState({ requestCount: store.getState().requestCount + 1 }),
  };
}

export function createFakeHaptics(): FakeHaptics {
  const store = createFakeStore({ selectionCount: 0 });
  return {
    ...store,
    playSelection: () =>
      store.setState({ selectionCount: store.getState().selectionCount + 1 }),
  };
}
