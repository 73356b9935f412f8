import { pipeline, Readable } from 'node:stream';

import type { Page, PageQuery } from '@dueleaf/domain';
import { stringify } from 'csv-stringify';

/** Maps each column's header to the function that reads its value. */
export type CsvColumns<Item> = Record<string, (item: Item) => string | null>;

const PAGE_SIZE = 500;

/** Calls `listItems` as the client reads. No database connection is held between pages. */
export function createCsvStream<Item>(
  columns: CsvColumns<Item>,
  listItems: (pageQuery: PageQuery) => Promise<Page<Item>>,
): Readable {
  async function* generateRows(): AsyncGenerator<(string | null)[]> {
    let cursor: string | undefined;
    do {
      const { items, nextCursor } = await listItems({ cursor, limit: PAGE_SIZE });
      yield* items.map((item) => Object.values(columns).map((getValue) => getValue(item)));
      cursor = nextCursor ?? undefined;
    } while (cursor);
  }

  const stringifier = stringify({
    header: true,
    columns: Object.keys(columns),
    // Without a BOM, Excel reads UTF-8 as the system's code page.
    bom: true,
    escape_formulas: true,
    // Quoting every field keeps text in one cell where a spreadsheet also splits at ";" or a tab.
    quoted_string: true,
    record_delimiter: 'windows',
  });
  // A failure destroys the returned stream with the error, which Fastify then handles.
  return pipeline(Readable.from(generateRows()), stringifier, () => {});
}
