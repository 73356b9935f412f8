/** A statement with more parameters holds a list of varying length, and is rarely repeated. */
const MAX_PARAMETER_COUNT = 30;

/** Bounds the memory of each PostgreSQL connection. */
const MAX_STATEMENT_COUNT = 500;

const statementNames = new Map<string, string>();

/**
 * Returns the name under which pg prepares `text`, or undefined to leave it unprepared. Kysely sends
 * unnamed statements, and planning one of ours takes longer than executing it.
 */
export function getStatementName(text: string, parameterCount: number): string | undefined {
  const isReusable = parameterCount > 0 && parameterCount <= MAX_PARAMETER_COUNT;
  if (isReusable && !statementNames.has(text) && statementNames.size < MAX_STATEMENT_COUNT) {
    statementNames.set(text, `dueleaf_${statementNames.size}`);
  }
  return statementNames.get(text);
}
