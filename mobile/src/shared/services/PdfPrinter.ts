import type { LocalFile } from './files';

export interface PdfPrinter {
  /** Prints self-contained `html` to a temporary file. `baseName` has no extension. */
  printToFile(html: string, baseName: string): Promise<Omit<LocalFile, 'sizeBytes'>>;
}
