import {
  type CalendarDate,
  calendarDateSchema,
  DATE_ORDERS,
  type DateOrder,
  normalizeDigits,
  normalizeSearchText,
} from '@dueleaf/domain';

import { type Cell, formatSample } from '../files/sheet';

/** English, Spanish and German, without accents. A prefix of three letters or more also matches. */
const MONTH_NAMES = [
  ['january', 'enero', 'januar', 'janner'],
  ['february', 'febrero', 'februar'],
  ['march', 'marzo', 'marz', 'mrz'],
  ['april', 'abril'],
  ['may', 'mayo', 'mai'],
  ['june', 'junio', 'juni'],
  ['july', 'julio', 'juli'],
  ['august', 'agosto'],
  ['september', 'septiembre', 'setiembre'],
  ['october', 'octubre', 'oktober'],
  ['november', 'noviembre'],
  ['december', 'diciembre', 'dezember'],
];

const TIME_SUFFIX_PATTERN = /(t|,? )\d{1,2}:\d\d.*$/;
const WEEKDAY_PREFIX_PATTERN = /^[a-z]+\.?, /;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST_PATTERN = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)$/;
const DAY_AND_MONTH_NAME_PATTERN =
  /^(?<day>\d\d?)(st|nd|rd|th)?[-/. ]*(de |of )?(?<month>[a-z]{3,})[-/., ]*(del? )?(?<year>\d{4}|\d\d)$/;
const MONTH_NAME_AND_DAY_PATTERN =
  /^(?<month>[a-z]{3,})[-/. ]+(?<day>\d\d?)(st|nd|rd|th)?[-/, ]+(?<year>\d{4}|\d\d)$/;

/** Two-digit years below it are in the 2000s, as in POSIX. */
const CENTURY_PIVOT_YEAR = 69;

function buildDate(year = '', month = '', day = ''): CalendarDate | null {
  const century = Number(year) < CENTURY_PIVOT_YEAR ? '20' : '19';
  const date = `${year.padStart(4, century)}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return calendarDateSchema.safeParse(date).data ?? null;
}

function parseDateWithMonthName(text: string): CalendarDate | null {
  const match = DAY_AND_MONTH_NAME_PATTERN.exec(text) ?? MONTH_NAME_AND_DAY_PATTERN.exec(text);
  const { year, month, day } = match?.groups ?? {};
  if (!month) {
    return null;
  }
  const monthIndex = MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(month)));
  return buildDate(year, String(monthIndex + 1), day);
}

/** `order` applies only to a numeric date that ends with its year. A time of day is ignored. */
function parseDateInOrder(cell: Cell, order: DateOrder): CalendarDate | null {
  const text = normalizeSearchText(normalizeDigits(formatSample(cell).normalize('NFKC')))
    .replace(TIME_SUFFIX_PATTERN, '')
    .replace(WEEKDAY_PREFIX_PATTERN, '');

  const yearFirstMatch = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirstMatch) {
    const [, year, month, day] = yearFirstMatch;
    return buildDate(year, month, day);
  }

  const yearLastMatch = YEAR_LAST_PATTERN.exec(text);
  if (yearLastMatch) {
    const [, first, second, year] = yearLastMatch;
    return order === 'dmy' ? buildDate(year, second, first) : buildDate(year, first, second);
  }
  return parseDateWithMonthName(text);
}

/** `preferredOrder` applies if `cell` is a valid date in both orders. */
export function parseDate(cell: Cell, preferredOrder: DateOrder = 'dmy'): CalendarDate | null {
  const otherOrder = preferredOrder === 'dmy' ? 'mdy' : 'dmy';
  return parseDateInOrder(cell, preferredOrder) ?? parseDateInOrder(cell, otherOrder);
}

/** Lists the orders in which `cell` is valid. The list is empty if the order has no effect. */
export function listDateOrders(cell: Cell): DateOrder[] {
  const dates = { dmy: parseDateInOrder(cell, 'dmy'), mdy: parseDateInOrder(cell, 'mdy') };
  return dates.dmy === dates.mdy ? [] : DATE_ORDERS.filter((order) => dates[order]);
}
