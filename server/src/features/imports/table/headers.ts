import {
  IMPORT_FIELDS,
  type ImportField,
  listMarkerCurrencies,
  normalizeSearchText,
} from '@dueleaf/domain';

import { HEADER_NAMES } from './headerNames';
import { type Cell, formatSample } from '../files/sheet';

interface HeaderMatch {
  field: ImportField;
  /** The header's index in `HEADER_NAMES[field]`. */
  rank: number;
}

const STOP_WORDS = ['in', 'of', 'the', 'en', 'de', 'del', 'el'];

/** Currency codes and names that in a header are more likely to be ordinary words. */
const COMMON_WORD_PATTERN = /^(sum|all|top|try|cup|pen|won|real|le|\p{L})$/iu;

/** Marks even a common word as a currency: `Amount (R)`, `Amount in won`, `Amount TRY`. */
const UNIT_PATTERN = /(?:\(| [ie]n |\p{Ll}[ _](?=[A-Z]{3}$))(\p{L}+)\)?$/u;

/** Keys have no spaces, so that `dueDate` and `E-Mail` match too. */
const MATCHES_BY_KEY = new Map<string, HeaderMatch>(
  IMPORT_FIELDS.flatMap((field) =>
    HEADER_NAMES[field].map((name, rank) => [name.replaceAll(' ', ''), { field, rank }] as const),
  ),
);

function splitWords(cell: Cell): string[] {
  return formatSample(cell).match(/[\p{L}\p{M}\p{Sc}\d]+/gu) ?? [];
}

/** Removes case, accents, punctuation and stop words. */
export function normalizeHeader(cell: Cell): string {
  return splitWords(cell)
    .map(normalizeSearchText)
    .filter((word) => !STOP_WORDS.includes(word))
    .join(' ');
}

function matchWholeHeader(cell: Cell): HeaderMatch | undefined {
  return MATCHES_BY_KEY.get(normalizeHeader(cell).replaceAll(' ', ''));
}

/** Returns the `€` of `Betrag in €`. */
export function findHeaderMarker(cell: Cell): string | undefined {
  const unit = UNIT_PATTERN.exec(formatSample(cell))?.[1];
  return splitWords(cell)
    .filter((word) => word === unit || !COMMON_WORD_PATTERN.test(word))
    .findLast((word) => listMarkerCurrencies(word).length > 0);
}

/** Matches a known header, which may also name a currency. */
export function matchHeader(cell: Cell): HeaderMatch | undefined {
  return (
    matchWholeHeader(cell) ??
    matchWholeHeader(String(cell).replace(findHeaderMarker(cell) ?? '', ''))
  );
}

/** Lists the fields that single words of an unknown header name, such as `Parent's phone`. */
export function listMentionedFields(cell: Cell): ImportField[] {
  return splitWords(cell).flatMap((word) => matchWholeHeader(word)?.field ?? []);
}
