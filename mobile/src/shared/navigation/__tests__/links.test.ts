import { parseLink } from '../links';

const DEBT_ID = '0b9d6c1e-6f0a-4c57-9d55-3f1f4a7e2b10';

it.each(['dueleaf://activity', 'dueleaf:///activity/', 'dueleaf://activity?source=widget'])(
  'reads %s as Activity',
  (url) => {
    expect(parseLink(url)).toEqual({ screen: 'Activity' });
  },
);

it('reads a debt id in any case', () => {
  expect(parseLink(`dueleaf://debts/${DEBT_ID.toUpperCase()}`)).toEqual({
    screen: 'DebtDetail',
    debtId: DEBT_ID,
  });
});

it.each([
  'dueleaf://',
  'dueleaf://debts/constructor',
  `dueleaf://debts/${DEBT_ID}/delete`,
  'dueleaf://activity-log',
  'fb1234://authorize',
])('ignores %s', (url) => {
  expect(parseLink(url)).toBeNull();
});
