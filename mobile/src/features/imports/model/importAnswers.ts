import {
  formatColumnFields,
  type ImportColumn,
  type ImportField,
  type ImportQuestion,
} from '@dueleaf/domain';

/** The answers as the form fields of `POST /imports/preview`. */
export type AnswerTexts = Partial<Record<ImportQuestion['field'], string>>;

/** A question whose `options` are absent from the `ImportPreview` once it is answered. */
export interface ChoiceQuestion extends ImportQuestion {
  field: Exclude<ImportQuestion['field'], 'sheet' | 'columns'>;
}

/** A new `sheet` drops the other answers, which describe the previous sheet. */
export function mergeAnswers(answers: AnswerTexts, newAnswers: AnswerTexts): AnswerTexts {
  return newAnswers.sheet === undefined ? { ...answers, ...newAnswers } : newAnswers;
}

/** Returns the `columns` answer that moves `field` to the column at `columnIndex`. */
export function assignColumn(
  columns: readonly ImportColumn[],
  columnIndex: number,
  field: ImportField | null,
): string {
  const fields = columns.map((column) => (column.field === field ? null : column.field));
  fields[columnIndex] = field;
  return formatColumnFields(fields);
}

function isChoiceQuestion(question: ImportQuestion): question is ChoiceQuestion {
  return question.field !== 'sheet' && question.field !== 'columns';
}

/** Keeps the answered questions, which a preview omits, so that an answer can be changed. */
export function mergeQuestions(
  shownQuestions: readonly ChoiceQuestion[],
  openQuestions: readonly ImportQuestion[],
  answers: AnswerTexts,
): ChoiceQuestion[] {
  const newQuestions = openQuestions.filter(isChoiceQuestion);
  const keptQuestions = shownQuestions.filter(
    ({ field }) => field in answers || newQuestions.some((question) => question.field === field),
  );
  const questions = [...keptQuestions, ...newQuestions];
  return [...new Map(questions.map((question) => [question.field, question])).values()];
}
