import type { CalendarDate, Currency, ImportAnswers } from '@dueleaf/domain';

/** All inputs of a preview other than the file. */
export interface ImportContext {
  answers: ImportAnswers;
  homeCurrency: Currency;
  /** The ISO 3166-1 region of phone numbers that have no calling code. */
  regionCode: string | null;
  /** The lender's local date. */
  today: CalendarDate;
}
