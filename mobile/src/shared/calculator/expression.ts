import { type Currency, getMaxAmountMinor, getMinorDigits } from '@dueleaf/domain';

const OPERATOR_PATTERN = /[+−×÷]/;
const MAX_EXPRESSION_LENGTH = 60;

interface Fraction {
  numerator: bigint;
  denominator: bigint;
}

/** Returns `expression` after a press of `key`, which is a digit, a point or an operator. */
export function appendKey(expression: string, key: string): string {
  const lastNumber = expression.split(OPERATOR_PATTERN).at(-1) ?? '';

  if (expression.length >= MAX_EXPRESSION_LENGTH || (key === '.' && lastNumber.includes('.'))) {
    return expression;
  }
  if (OPERATOR_PATTERN.test(key) && lastNumber === '') {
    return expression && expression.slice(0, -1) + key;
  }
  return key === '.' && lastNumber === '' ? `${expression}0.` : expression + key;
}

function parseDecimal(text: string): Fraction {
  const [integer = '', fraction = ''] = text.split('.');
  return {
    numerator: BigInt(integer + fraction),
    denominator: BigInt('1'.padEnd(fraction.length + 1, '0')),
  };
}

/** Evaluates a signed product, such as `−2×3÷4`. */
function evaluateTerm(term: string): Fraction {
  const product = { numerator: term.startsWith('−') ? -1n : 1n, denominator: 1n };
  for (const factorText of term.match(/÷?[\d.]+/g) ?? []) {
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

/**
 * Evaluates `expression` exactly, multiplying before adding, and rounds half up once, to minor
 * units. Returns null for a division by zero, or a result that is not a valid amount.
 */
export function evaluateExpression(expression: string, currency: Currency): number | null {
  const { numerator, denominator } = (expression.match(/[+−]?[^+−]+/g) ?? [])
    .map(evaluateTerm)
    .reduce(addFractions, { numerator: 0n, denominator: 1n });
  if (denominator === 0n) {
    return null;
  }

  const minorPerMajor = BigInt(10 ** getMinorDigits(currency));
  const amountMinor = Number((2n * numerator * minorPerMajor + denominator) / (2n * denominator));
  return amountMinor > 0 && amountMinor <= getMaxAmountMinor(currency) ? amountMinor : null;
}
