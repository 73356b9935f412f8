import type { ColumnFields, ImportColumn, ImportPreview } from '@dueleaf/domain';

import { assignColumns, type Column, listColumns, listMissingFields } from './assignColumns';
import { isCancelledRecord, isPaidRecord } from './closedRows';
import { findTable } from './findTable';
import { isDebtExport, removeFormulaEscapes } from './knownExports';
import { listCurrencyQuestions } from './readCurrency';
import { readRecord } from './readRecord';
import { listRecords, type TableRecord } from './tableRecords';
import { checkRowCount } from '../files/fileLimits';
import { formatSample, type Sheet } from '../files/sheet';
import type { ImportContext } from '../importContext';
import { buildRowReport, RowError } from '../rowReports';
import { listDecimalSeparators } from '../values/amounts';
import { listDateOrders } from '../values/dates';
import { resolveNotation } from '../values/resolveNotation';

type RecordResults = Pick<ImportPreview, 'rows' | 'problems' | 'warnings'>;

const RESPONSE_SAMPLE_COUNT = 3;

function buildImportColumns(columns: Column[], fields: ColumnFields): ImportColumn[] {
  return columns.map(({ header, samples }, index) => ({
    header: formatSample(header) || null,
    samples: samples.slice(0, RESPONSE_SAMPLE_COUNT).map(formatSample),
    field: fields[index] ?? null,
  }));
}

function readRecords(records: TableRecord[], context: ImportContext): RecordResults {
  const results: RecordResults = { rows: [], problems: [], warnings: [] };
  for (const record of records) {
    try {
      const { row, warnings } = readRecord(record, context);
      results.rows.push(row);
      results.warnings.push(...warnings);
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      results.problems.push(buildRowReport(record.rowNumber, error.code, error.cell));
    }
  }
  return results;
}

/** Returns either all open questions or the rows. */
function previewRecords(records: TableRecord[], context: ImportContext): Partial<ImportPreview> {
  const { answers } = context;
  const dateOrder = resolveNotation(
    'dateOrder',
    records.flatMap(({ loanDate, startDate, dueDate }) => [loanDate, startDate, dueDate]),
    listDateOrders,
    answers.dateOrder,
  );
  const separator = resolveNotation(
    'decimalSeparator',
    records.flatMap(({ amount, paid, outstanding }) => [amount, paid, outstanding]),
    listDecimalSeparators,
    answers.decimalSeparator,
  );

  const questions = [
    ...dateOrder.questions,
    ...separator.questions,
    ...listCurrencyQuestions(records, context),
  ];
  if (questions.length > 0) {
    return { questions };
  }
  return readRecords(records, {
    ...context,
    answers: { ...answers, dateOrder: dateOrder.value, decimalSeparator: separator.value },
  });
}

/** Reads a sheet with one debt per row. */
export function previewTable(sheet: Sheet, context: ImportContext): Partial<ImportPreview> {
  const format = isDebtExport(sheet) ? 'dueleaf' : 'table';
  const table = findTable(format === 'dueleaf' ? removeFormulaEscapes(sheet) : sheet);
  const columns = listColumns(table);
  const fields =
    context.answers.columns?.slice(0, columns.length) ?? assignColumns(columns, context.today);

  const records = listRecords(table, fields);
  const openRecords = records.filter(
    (record) => !isPaidRecord(record) && !isCancelledRecord(record),
  );
  checkRowCount(openRecords.length);

  const recordRowNumbers = new Set(records.map(({ rowNumber }) => rowNumber));
  const missingFields = listMissingFields(fields);
  return {
    format,
    columns: buildImportColumns(columns, fields),
    ignoredRowNumbers: sheet.rows
      .map(({ rowNumber }) => rowNumber)
      .filter((rowNumber) => !recordRowNumbers.has(rowNumber)),
    ...(missingFields.length > 0
      ? { questions: [{ field: 'columns', options: missingFields }] }
      : previewRecords(records, context)),
  };
}
