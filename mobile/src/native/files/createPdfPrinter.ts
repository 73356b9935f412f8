import { randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PdfPrinter } from '../../shared/services/PdfPrinter';

// All lengths are in points of 1/72 inch.
const A4_SIZE = { width: 595, height: 842 };
const LETTER_SIZE = { width: 612, height: 792 };
const LETTER_REGION_CODES = ['US', 'CA', 'MX'];

/** Only iOS reads this option. Android uses the document's `@page` rule. */
const MARGINS = { top: 45, right: 45, bottom: 51, left: 45 };

/** `regionCode` (ISO 3166-1) selects the paper size. */
export function createPdfPrinter(regionCode: string | null): PdfPrinter {
  const size = LETTER_REGION_CODES.includes(regionCode ?? '') ? LETTER_SIZE : A4_SIZE;

  return {
    async printToFile(html, baseName) {
      const { uri } = await printToFileAsync({ html, ...size, margins: MARGINS });
      const printedFile = new File(uri);

      // A separate directory keeps a later file from replacing one that another app still reads.
      const directory = new Directory(printedFile.parentDirectory, randomUUID());
      directory.create();

      const fileName = `${baseName}.pdf`;
      const namedFile = new File(directory, fileName);
      await printedFile.move(namedFile);
      return { uri: namedFile.uri, fileName, mimeType: 'application/pdf' };
    },
  };
}
