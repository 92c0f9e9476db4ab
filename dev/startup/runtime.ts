import { Platform } from 'react-native';

import { haptics } from '@/adapters/haptics';
import { createNotifier } from '@/adapters/notifier/createNotifier';
import { pdfExporter } from '@/adapters/pdfExporter';
import { secureStorage } from '@/adapters/secureStorage';
import { systemClock } from '@/adapters/systemClock';
import type { Adapters, PdfDocument } from '@/types/adapters';
import type { FakeAdapters } from '@dev/fakes/createFakeAdapters';

import { acquireTabLock } from './tabLock';

/** What differs between Expo Go and the browser preview. */
interface Runtime {
  waitForDatabaseAccess(): Promise<void>;
  /** Returns the adapters that replace fakes. */
  createAdapters(fakes: FakeAdapters): Partial<Adapters>;
}

/** The browser's print dialogue can save the page as the same PDF. */
function openInNewTab({ html, fileName }: PdfDocument): void {
  const url = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
  if (!window.open(url)) {
    throw new Error(`The browser blocked the tab for fileName ${fileName}`);
  }
}

const phoneRuntime: Runtime = {
  waitForDatabaseAccess: async () => {},
  createAdapters: () => ({
    haptics,
    pdfExporter,
    secureStorage,
    notifier: createNotifier(systemClock),
  }),
};

const browserRuntime: Runtime = {
  waitForDatabaseAccess: acquireTabLock,
  createAdapters: fakes => ({
    pdfExporter: {
      sharePdf: async document => {
        await fakes.pdfExporter.sharePdf(document);
        openInNewTab(document);
      },
    },
  }),
};

export const runtime = Platform.select({
  native: phoneRuntime,
  default: browserRuntime,
});
