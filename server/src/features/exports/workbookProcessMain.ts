import writeExcelFile, { type Cell } from 'write-excel-file/node';

import type { CellType } from './exportColumns';
import type { WorkbookSheet } from './workbookSheets';

const MIN_COLUMN_WIDTH = 18;

function buildCell(text: string, type: CellType = 'text'): Cell {
  switch (type) {
    case 'text':
      // The format "@" keeps a value such as "=1+1" text after the cell is edited.
      return { type: String, value: text, format: '@' };
    case 'date':
      return { type: Date, value: new Date(text), format: 'yyyy-mm-dd' };
    case 'amount': {
      const fractionFormat = text.replace(/^\d+/, '').replace(/\d/g, '0');
      return { type: Number, value: Number(text), format: `#,##0${fractionFormat}` };
    }
  }
}

function writeWorkbook(sheets: WorkbookSheet[]): Promise<Buffer> {
  return writeExcelFile(
    sheets.map(({ name, headers, cellTypes, rows }) => ({
      sheet: name,
      stickyRowsCount: 1,
      columns: headers.map((header) => ({ width: Math.max(header.length, MIN_COLUMN_WIDTH) })),
      data: [
        headers.map((header): Cell => ({ value: header, fontWeight: 'bold' })),
        ...rows.map((row) =>
          row.map((text, index) => (text === null ? null : buildCell(text, cellTypes[index]))),
        ),
      ],
    })),
  ).toBuffer();
}

process.on('message', (sheets: WorkbookSheet[]) => {
  void writeWorkbook(sheets).then((workbook) => process.send?.(workbook));
});
