import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PdfExporter } from '@/types/adapters';

const A4_SIZE_POINTS = { width: 595, height: 842 };

export const pdfExporter: PdfExporter = {
  async sharePdf({ html, fileName }) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS });
    // expo-print names the file with a UUID, which the recipient would see.
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  },
};
