import { z } from 'zod';

import { calendarDateSchema } from '../dates/calendarDate';
import { MAX_BATCH_ITEM_COUNT } from '../debts/debtRequestSchemas';
import { balanceSchema } from '../money/balances';
import { amountMinorSchema, currencySchema } from '../money/currencies';

export const MAX_IMPORT_ROW_COUNT = MAX_BATCH_ITEM_COUNT;
export const MAX_IMPORT_FILE_BYTES = 5 * 1024 * 1024;

/** What a column can hold. A row's amount is its `outstanding`, or else `amount` minus `paid`. */
export const IMPORT_FIELDS = [
  'debtorName',
  'firstName',
  'email',
  'phone',
  'title',
  'amount',
  'paid',
  'outstanding',
  'currency',
  'loanDate',
  'startDate',
  'dueDate',
  'status',
  'notes',
] as const;
const importFieldSchema = z.enum(IMPORT_FIELDS);
export type ImportField = z.infer<typeof importFieldSchema>;

/** The field of each column, in file order. Null ignores the column. */
export type ColumnFields = (ImportField | null)[];

/** Returns the value of the `columns` answer. */
export function formatColumnFields(fields: ColumnFields): string {
  return fields.map((field) => field ?? '').join(',');
}

const columnFieldsSchema = z
  .string()
  .transform((text) => text.split(',').map((field) => field || null))
  .pipe(z.array(importFieldSchema.nullable()))
  .refine((fields) => fields.every((field, index) => !field || fields.indexOf(field) === index), {
    error: 'must not assign a field to two columns',
  });

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const DECIMAL_SEPARATORS = ['.', ','] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

export const importAnswersSchema = z
  .object({
    sheet: z.string().describe("The name of the workbook's sheet to read"),
    columns: columnFieldsSchema.describe("Each column's field, comma-separated. Blank ignores it."),
    dateOrder: z.enum(DATE_ORDERS),
    decimalSeparator: z.enum(DECIMAL_SEPARATORS),
    currency: currencySchema.describe('The currency that a symbol such as $ denotes'),
    lenderName: z.string().describe("The lender's column of a Splitwise export"),
  })
  .partial();
export type ImportAnswers = z.infer<typeof importAnswersSchema>;

const importQuestionSchema = z.object({
  field: importAnswersSchema.keyof().describe('The answer to send'),
  options: z.array(z.string()).describe('For columns: the required fields that have no column'),
  sample: z.string().optional().describe('An ambiguous value of the file'),
});
export type ImportQuestion = z.infer<typeof importQuestionSchema>;

const importRowSchema = z.object({
  rowNumber: z.int().describe('Starts at 1. The rows of a Splitwise export share numbers.'),
  debtorName: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  title: z.string().nullable(),
  amountMinor: amountMinorSchema,
  currency: currencySchema,
  loanDate: calendarDateSchema.nullable(),
  startDate: calendarDateSchema.nullable().describe('Set only if it is in the future'),
  dueDate: calendarDateSchema.nullable(),
  notes: z.string().nullable(),
});
export type ImportRow = z.infer<typeof importRowSchema>;

const IMPORT_PROBLEM_CODES = [
  'already_paid',
  'cancelled',
  'too_many_cells',
  'name_missing',
  'name_too_long',
  'amount_missing',
  'amount_not_positive',
  'amount_too_large',
  'too_many_decimals',
  'invalid_amount',
  'unknown_currency',
  'ambiguous_currency',
  'currency_mismatch',
  'invalid_date',
  'due_date_too_early',
  'unbalanced_expense',
  'member_owes_nothing',
] as const;
export type ImportProblemCode = (typeof IMPORT_PROBLEM_CODES)[number];

const importProblemSchema = z.object({
  rowNumber: z.int(),
  code: z.enum(IMPORT_PROBLEM_CODES),
  message: z.string(),
  value: z.string().describe('The text that code refers to, shortened. It can be empty.'),
});
export type ImportProblem = z.infer<typeof importProblemSchema>;

const IMPORT_WARNING_CODES = [
  'invalid_email',
  'invalid_phone',
  'title_truncated',
  'notes_truncated',
  'amount_rounded',
  'total_mismatch',
] as const;
export type ImportWarningCode = (typeof IMPORT_WARNING_CODES)[number];

const importWarningSchema = importProblemSchema.extend({ code: z.enum(IMPORT_WARNING_CODES) });
export type ImportWarning = z.infer<typeof importWarningSchema>;

const importColumnSchema = z.object({
  header: z.string().nullable(),
  samples: z.array(z.string()).describe('Its first values that are not blank'),
  field: importFieldSchema.nullable(),
});
export type ImportColumn = z.infer<typeof importColumnSchema>;

export const importPreviewSchema = z.object({
  format: z.enum(['table', 'dueleaf', 'splitwise']),
  questions: z.array(importQuestionSchema).describe('rows is empty until all are answered'),
  rows: z.array(importRowSchema),
  problems: z.array(importProblemSchema).describe('The rows that are left out'),
  warnings: z.array(importWarningSchema).describe('Values that are changed or not used'),
  ignoredRowNumbers: z.array(z.int()).describe('Title, header and total rows'),
  columns: z.array(importColumnSchema).describe('Empty for a Splitwise export'),
  sheets: z.array(z.string()).describe('The values that the answer sheet accepts'),
  sheet: z.string().nullable().describe('The sheet that was read'),
  isEncodingGuessed: z.boolean().describe('Letters outside ASCII may be wrong'),
  netBalances: z
    .array(balanceSchema.extend({ name: z.string() }))
    .describe('Splitwise: positive for a member who is owed money'),
  isProposal: z.boolean().describe('Splitwise: the file does not determine who pays whom'),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const EMPTY_IMPORT_PREVIEW: ImportPreview = {
  format: 'table',
  questions: [],
  rows: [],
  problems: [],
  warnings: [],
  ignoredRowNumbers: [],
  columns: [],
  sheets: [],
  sheet: null,
  isEncodingGuessed: false,
  netBalances: [],
  isProposal: false,
};
