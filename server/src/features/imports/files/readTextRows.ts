import { isUtf8 } from 'node:buffer';

import { ApiError } from '@dueleaf/domain';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

/** The comma is last, because names and amounts can also contain one in every row. */
const SEPARATORS = ['\t', ';', '|', ','];

const SEPARATOR_DECLARATION_PATTERN = /^"?sep=(.).*/i;
const QUOTED_TEXT_PATTERN = /"[^"]*"/g;
const SAMPLE_LINE_COUNT = 50;

/** Binary data, or the start of PDF, RTF, JSON, HTML or XML. */
const OTHER_FORMAT_PATTERN = /\0|^\s*(%PDF-|\{\\rtf|(\[\s*)?\{\s*"|<(\?xml|!doctype|html|table))/i;

function decodeText(file: Buffer): string {
  // chardet reports ISO-8859-1 for some UTF-8 files that have few non-ASCII characters.
  const encoding = isUtf8(file) ? 'UTF-8' : String(chardet.detect(file));
  const text = iconv.encodingExists(encoding) ? iconv.decode(file, encoding) : null;
  if (text === null || OTHER_FORMAT_PATTERN.test(text)) {
    throw new ApiError('unsupported_media_type', 'file is neither CSV text nor an .xlsx workbook');
  }
  return text.replace(/\r\n?/g, '\n');
}

/** Returns the separator that all rows contain, apart from title rows, which contain none. */
function findCommonSeparator(text: string): string | undefined {
  const lines = text
    .replace(QUOTED_TEXT_PATTERN, '')
    .split('\n', SAMPLE_LINE_COUNT)
    .filter((line) => SEPARATORS.some((separator) => line.includes(separator)));
  return SEPARATORS.find((separator) => lines.every((line) => line.includes(separator)));
}

/** Parses CSV, or rows that were copied from a spreadsheet. */
export function readTextRows(file: Buffer): string[][] {
  const text = decodeText(file);

  const { data, errors } = Papa.parse<string[]>(text.replace(SEPARATOR_DECLARATION_PATTERN, ''), {
    delimiter: SEPARATOR_DECLARATION_PATTERN.exec(text)?.[1] ?? findCommonSeparator(text),
    delimitersToGuess: SEPARATORS,
  });

  // An unmatched quote joins the following rows into one cell.
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    const rowNumber = (quoteError.row ?? 0) + 1;
    throw new ApiError('import_unmatched_quote', `file has an unmatched quote in row ${rowNumber}`);
  }
  return data;
}
