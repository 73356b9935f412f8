import { appendKey, evaluateExpression } from '../expression';

describe('appendKey', () => {
  it.each([
    ['', '+', ''],
    ['', '.', '0.'],
    ['1.5', '.', '1.5'],
    ['1.5+2', '.', '1.5+2.'],
    ['8+', '×', '8×'],
  ])('turns %j and %j into %j', (expression, key, expected) => {
    expect(appendKey(expression, key)).toBe(expected);
  });
});

describe('evaluateExpression', () => {
  it.each([
    ['0.1+0.2', 'EUR', 30],
    ['1.005', 'EUR', 101],
    ['2+3×4', 'EUR', 1400],
    ['100÷3', 'EUR', 3333],
    ['100÷3×3', 'EUR', 10000],
    ['10−2−3', 'EUR', 500],
    ['75×', 'EUR', 7500],
    ['75−', 'EUR', 7500],
    ['5÷2', 'JPY', 3],
  ])('evaluates %s in %s as %i', (expression, currency, expected) => {
    expect(evaluateExpression(expression, currency)).toBe(expected);
  });

  it.each(['', '5÷0', '2−3', '10000000+1'])('returns null for %j', (expression) => {
    expect(evaluateExpression(expression, 'EUR')).toBeNull();
  });
});

it('rounds to three decimals in KWD', () => {
  expect(evaluateExpression('1.250÷3', 'KWD')).toBe(417);
});
