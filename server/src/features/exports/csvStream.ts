import { pipeline, Readable } from 'node:stream';

import { stringify } from 'csv-stringify';

import type { ExportTable } from './exportTables';

export function createCsvStream({ headers, rows }: Omit<ExportTable, 'cellTypes'>): Readable {
  const stringifier = stringify({
    header: true,
    columns: headers,
    // Without a BOM, Excel reads UTF-8 as the system's code page.
    bom: true,
    escape_formulas: true,
    // Quoting every field keeps text in one cell where a spreadsheet also splits at ";" or a tab.
    quoted_string: true,
    record_delimiter: 'windows',
  });
  // A failure destroys the returned stream with the error, which Fastify then handles.
  return pipeline(Readable.from(rows), stringifier, () => {});
}
