import type { ImportQuestion } from '@dueleaf/domain';

import { type Cell, formatSample } from '../files/sheet';

export interface Resolution<Value> {
  /** Undefined if no cell needs a value, or while `questions` is not empty. */
  value?: Value;
  questions: ImportQuestion[];
}

/**
 * Determines how to read the `cells` for which `listOptions` returns several options. If all cells
 * with one option agree, that option applies. Otherwise `answer` applies, or is asked for.
 */
export function resolveNotation<Option extends string>(
  field: ImportQuestion['field'],
  cells: Cell[],
  listOptions: (cell: Cell) => Option[],
  answer: Option | undefined,
): Resolution<Option> {
  const candidates = [...new Set(cells)].map((cell) => ({ cell, options: listOptions(cell) }));
  const ambiguous = candidates.find(({ options }) => options.length > 1);
  if (!ambiguous) {
    return { questions: [] };
  }

  const requiredOptions = new Set(
    candidates.flatMap(({ options }) => (options.length === 1 ? options : [])),
  );
  const value = requiredOptions.size === 1 ? [...requiredOptions][0] : answer;
  const question = { field, options: ambiguous.options, sample: formatSample(ambiguous.cell) };
  return { value, questions: value ? [] : [question] };
}
