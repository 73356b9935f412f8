import type { PdfPrinter } from '../../../mobile/src/shared/services/PdfPrinter';

/** A page cannot create a PDF, so the file holds the HTML, which the browser can print. */
export const browserPdfPrinter: PdfPrinter = {
  printToFile(html, baseName) {
    const mimeType = 'text/html';
    const uri = URL.createObjectURL(new Blob([html], { type: mimeType }));
    return Promise.resolve({ uri, fileName: `${baseName}.html`, mimeType });
  },
};
