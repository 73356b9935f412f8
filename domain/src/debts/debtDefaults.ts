/** The days from `startDate` to `dueDate`, unless the lender chooses a date. */
export const DEFAULT_TERM_DAYS = 14;

export const DEFAULT_REMINDER_INTERVAL_DAYS = 7;
