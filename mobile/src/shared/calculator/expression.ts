import { type Currency, getMaxAmountMinor, getMinorDigits } from '@dueleaf/domain';

const OPERATOR_PATTERN = /[+−×÷]/;
const SIGNED_TERM_PATTERN = /[+−]?[^+−]+/g;
const FACTOR_PATTERN = /÷?[\d.]+/g;
const MAX_EXPRESSION_LENGTH = 60;

interface Fraction {
  numerator: bigint;
  denominator: bigint;
}

export function isOperator(key: string): boolean {
  return OPERATOR_PATTERN.test(key);
}

/** Returns `expression` after a press of `key`, which is a digit, a point or an operator. */
export function appendKey(expression: string, key: string): string {
  const lastNumber = expression.split(OPERATOR_PATTERN).at(-1) ?? '';

  if (expression.length >= MAX_EXPRESSION_LENGTH || (key === '.' && lastNumber.includes('.'))) {
    return expression;
  }
  // An operator replaces the operator before it, and cannot start the expression.
  if (isOperator(key) && lastNumber === '') {
    return expression === '' ? '' : expression.slice(0, -1) + key;
  }
  return key === '.' && lastNumber === '' ? `${expression}0.` : expression + key;
}

function parseDecimal(text: string): Fraction {
  const [integer = '', fraction = ''] = text.split('.');
  return {
    numerator: BigInt(integer + fraction),
    denominator: BigInt(`1${'0'.repeat(fraction.length)}`),
  };
}

/** Evaluates a signed product, such as `−2×3÷4`. */
function evaluateTerm(term: string): Fraction {
  const product = { numerator: term.startsWith('−') ? -1n : 1n, denominator: 1n };
  for (const factorText of term.match(FACTOR_PATTERN) ?? []) {
    const isDivisor = factorText.startsWith('÷');
    const { numerator, denominator } = parseDecimal(factorText.replace('÷', ''));
    product.numerator *= isDivisor ? denominator : numerator;
    product.denominator *= isDivisor ? numerator : denominator;
  }
  return product;
}

function addFractions(left: Fraction, right: Fraction): Fraction {
  return {
    numerator: left.numerator * right.denominator + right.numerator * left.denominator,
    denominator: left.denominator * right.denominator,
  };
}

function divideRoundingHalfUp(dividend: bigint, divisor: bigint): bigint {
  return (2n * dividend + divisor) / (2n * divisor);
}

/**
 * Evaluates `expression` exactly, multiplying before adding, and rounds half up once, to minor
 * units. Returns null for a division by zero, or a result that is not a valid amount.
 */
export function evaluateExpression(expression: string, currency: Currency): number | null {
  const terms = expression.match(SIGNED_TERM_PATTERN) ?? [];
  const { numerator, denominator } = terms
    .map(evaluateTerm)
    .reduce(addFractions, { numerator: 0n, denominator: 1n });
  if (denominator === 0n) {
    return null;
  }

  const minorPerMajor = BigInt(10 ** getMinorDigits(currency));
  const amountMinor = Number(divideRoundingHalfUp(numerator * minorPerMajor, denominator));
  return amountMinor > 0 && amountMinor <= getMaxAmountMinor(currency) ? amountMinor : null;
}
